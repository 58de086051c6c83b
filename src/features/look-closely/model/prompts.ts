import type { TFunction } from 'i18next';

import type { ThemeId } from '../../../domain/catalogue/theme';
import type { Work } from '../../../domain/catalogue/work';

/** Every set leads from the whole picture to a detail, and back out to the viewer. */
const PROMPT_STEPS = ['overview', 'composition', 'detail', 'light', 'reflection'] as const;

/** On a tie, the earlier subject is selected. */
const SUBJECTS = ['people', 'town', 'landscape'] as const;

type Subject = (typeof SUBJECTS)[number];

const SUBJECT_THEMES: Record<Subject, ThemeId[]> = {
  people: ['costume', 'portraits', 'streetLife'],
  town: ['towns', 'castles', 'churches', 'monasteries', 'inns'],
  landscape: ['lakes', 'mountains', 'glaciers', 'waterfalls', 'rivers', 'gorges', 'deserts'],
};

/** Returns the subject that most themes of `work` belong to. `general` presumes no subject. */
function selectPromptSet(work: Pick<Work, 'kind' | 'themes'>): Subject | 'photograph' | 'general' {
  if (work.kind === 'photo') return 'photograph';
  const countThemes = (subject: Subject): number =>
    work.themes.filter((theme) => SUBJECT_THEMES[subject].includes(theme)).length;
  const [mainSubject] = SUBJECTS.filter((subject) => countThemes(subject) > 0).sort(
    (first, second) => countThemes(second) - countThemes(first),
  );
  return mainSubject ?? 'general';
}

/** `detailPrompt` is a daily work's own prompt, which replaces the set's prompt on a detail. */
export function listPrompts(work: Work, detailPrompt: string | undefined, t: TFunction): string[] {
  const promptSet = selectPromptSet(work);
  return PROMPT_STEPS.map((step) =>
    step === 'detail' && detailPrompt
      ? detailPrompt
      : t(`lookClosely.prompts.${promptSet}.${step}`),
  );
}
