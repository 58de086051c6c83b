import type { Story } from '../../src/domain/catalogue/story';
import type { Language } from '../../src/domain/language';
import type { StoryContent } from '../curated/storyContent';
import { mapLanguages } from '../mapLanguages';

function validateStory({ id, works }: StoryContent, bundledWorkIds: string[]): void {
  const workIds = works.map((work) => work.workId);
  for (const [index, workId] of workIds.entries()) {
    if (!bundledWorkIds.includes(workId)) {
      throw new Error(`Story ${id} has the work ${workId}, which is not bundled`);
    }
    if (workIds.indexOf(workId) < index) throw new Error(`Story ${id} repeats the work ${workId}`);
  }
}

/** Throws when a story repeats a work, or has one that is not in `bundledWorkIds`. */
export function buildStories(
  stories: StoryContent[],
  bundledWorkIds: string[],
): Record<Language, Story[]> {
  for (const story of stories) validateStory(story, bundledWorkIds);

  return mapLanguages((language) =>
    stories.map(({ id, title, intro, works }) => ({
      id,
      title: title[language],
      intro: intro[language],
      workIds: works.map((work) => work.workId),
      workNotes: works.map(({ workId, text }) => ({ workId, note: text[language] })),
    })),
  );
}
