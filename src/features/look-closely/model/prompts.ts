import type { TFunction } from 'i18next';

import type { ThemeId } from '../../../domain/catalogue/theme';
import type { Work } from '../../../domain/catalogue/work';

/** The translation keys of every prompt set, in display order. */
const PROMPT_STEPS = ['overview', 'composition', 'detail', 'light', 'reflection'] as const;

/** On a tie, the earlier subject is selected. */
const SUBJECTS = ['people', 'town', 'landscape'] as const;

type Subject = (typeof SUBJECTS)[number];

const SUBJECT_THEMES: Record<Subject, ThemeId[]> = {
  people: ['costume', 'portraits', 'streetLife', 'history', 'religion', 'mythology'],
  town: ['towns', 'castles', 'churches', 'monasteries', 'inns'],
  landscape: [
    'lakes',
    'mountains',
    'glaciers',
    'waterfalls',
    'rivers',
    'gorges',
    'deserts',
    'landscapes',
    'sea',
    'gardens',
  ],
};

/** Returns the subject that most themes of `work` belong to, or `general` when none matches. */
function selectPromptSet(work: Pick<Work, 'kind' | 'themes'>): Subject | 'photograph' | 'general' {
  if (work.kind === 'photo') return 'photograph';
  const countThemes = (subject: Subject): number =>
    work.themes.filter((theme) => SUBJECT_THEMES[subject].includes(theme)).length;
  const [mainSubject] = SUBJECTS.filter((subject) => countThemes(subject) > 0).sort(
    (first, second) => countThemes(second) - countThemes(first),
  );
  return mainSubject ?? 'general';
}

/** `detailPrompt` is specific to `work`, and replaces the `detail` step of the prompt set. */
export function listPrompts(work: Work, detailPrompt: string | undefined, t: TFunction): string[] {
  const promptSet = selectPromptSet(work);
  return PROMPT_STEPS.map((step) =>
    step === 'detail' && detailPrompt
      ? detailPrompt
      : t(`lookClosely.prompts.${promptSet}.${step}`),
  );
}
