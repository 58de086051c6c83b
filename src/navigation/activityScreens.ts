import { CompareScreen } from '../features/compare/CompareScreen';
import { LookCloselyScreen } from '../features/look-closely/LookCloselyScreen';
import { QuizScreen } from '../features/quiz/QuizScreen';
import { galleryScreenConfig } from './galleryScreenConfig';

export const activityScreens = {
  LookClosely: {
    screen: LookCloselyScreen,
    linking: 'work/:workId/look-closely',
    ...galleryScreenConfig,
  },
  Compare: { screen: CompareScreen, linking: 'work/:workId/compare' },
  Quiz: { screen: QuizScreen, linking: 'quiz' },
};
