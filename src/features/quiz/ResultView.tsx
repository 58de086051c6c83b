import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkRow } from '../../components/work/WorkRow';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useOpenWork } from '../../hooks/useOpenWork';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { Notice } from '../../ui/feedback/Notice';
import { Icon } from '../../ui/Icon';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Section } from '../../ui/layout/Section';
import { calculateScore, type QuizQuestion } from './model/question';
import { formatFeedback } from './optionLabels';
import type { SaveResultMutation } from './quizQueries';
import { ScoreSummary } from './ScoreSummary';

interface ResultViewProps {
  questions: QuizQuestion[];
  selectedIndexes: number[];
  saveMutation: Pick<SaveResultMutation, 'data' | 'isError'>;
  onRetrySave: () => void;
  onRestart: () => void;
}

export function ResultView({
  questions,
  selectedIndexes,
  saveMutation,
  onRetrySave,
  onRestart,
}: ResultViewProps): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  const closeScreen = useCloseScreen();

  return (
    <ScrollScreen>
      <ScoreSummary
        score={calculateScore(questions, selectedIndexes)}
        isNewBestScore={saveMutation.data?.isNewBestScore ?? false}
      />
      {saveMutation.isError && (
        <Notice
          isError
          message={t('quiz.notSaved')}
          action={{ label: t('quiz.retrySave'), onPress: onRetrySave }}
        />
      )}
      <ButtonRow>
        <Button label={t('quiz.playAgain')} variant="primary" onPress={onRestart} />
        <Button label={t('common.done')} onPress={closeScreen} />
      </ButtonRow>
      <Section title={t('quiz.works')}>
        {questions.map((question, index) => (
          <WorkRow
            key={question.work.id}
            work={question.work}
            subtitle={formatFeedback(question, selectedIndexes[index], t)}
            indicator={
              selectedIndexes[index] === question.correctIndex ? (
                <Icon icon={Check} />
              ) : (
                <Icon icon={X} colour="accent" />
              )
            }
            onPress={() => openWork(question.work.id)}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}
