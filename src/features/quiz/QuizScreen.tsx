import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../hooks/useOpenTab';
import { useServices } from '../../services/services';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { generateQuiz } from './model/generateQuiz';
import type { QuizQuestion } from './model/question';
import { QuizRound } from './QuizRound';

export function QuizScreen(): ReactNode {
  const { t } = useTranslation();
  const { device, snapshot } = useServices();
  const openTab = useOpenTab();

  function createRound(): { roundId: string; questions: QuizQuestion[] | null } {
    return { roundId: device.createUuid(), questions: generateQuiz(snapshot, Math.random) };
  }
  const [{ roundId, questions }, setRound] = useState(createRound);

  if (!questions) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={CircleQuestionMark}
          title={t('quiz.unavailable')}
          action={{ label: t('library.explore'), onPress: () => openTab('Explore') }}
        />
      </ScrollScreen>
    );
  }
  return (
    <QuizRound
      key={roundId}
      roundId={roundId}
      questions={questions}
      onRestart={() => setRound(createRound())}
    />
  );
}
