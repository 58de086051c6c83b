import { readCuratedContent } from '../curated/curatedContent';
import { CONTENT_DIRECTORY } from '../directories';
import { buildStories } from './buildStories';

const TEXT = { de: 'Eis', en: 'Ice', fr: 'Glace', it: 'Ghiaccio' };

function buildStoryContent(workIds) {
  const works = workIds.map((workId) => ({ workId, text: TEXT }));
  return { id: 'ice', title: TEXT, intro: TEXT, works };
}

describe('buildStories', () => {
  it('converts the paragraphs of one language into work notes', () => {
    const stories = buildStories([buildStoryContent(['nb-1'])], ['nb-1']);

    expect(stories.fr).toEqual([
      {
        id: 'ice',
        title: 'Glace',
        intro: 'Glace',
        workIds: ['nb-1'],
        workNotes: [{ workId: 'nb-1', note: 'Glace' }],
      },
    ]);
  });

  it.each([
    [['nb-1', 'nb-2'], 'Story ice has the work nb-2, which is not bundled'],
    [['nb-1', 'nb-1'], 'Story ice repeats the work nb-1'],
  ])('rejects the works %j', (workIds, expectedMessage) => {
    expect(() => buildStories([buildStoryContent(workIds)], ['nb-1'])).toThrow(expectedMessage);
  });
});

describe('the curated stories', () => {
  const { stories, dailyWorks, featuredWorks } = readCuratedContent(CONTENT_DIRECTORY);

  it('consist of bundled works', () => {
    const bundledWorkIds = [...dailyWorks, ...featuredWorks].map((work) => work.id);

    expect(buildStories(stories, bundledWorkIds).de).toHaveLength(stories.length);
  });

  it('use Swiss spelling', () => {
    expect(JSON.stringify(stories)).not.toContain('ß');
  });
});
