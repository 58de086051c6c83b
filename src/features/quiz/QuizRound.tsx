import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWriteGuard } from '../../hooks/useWriteGuard';
import { Button } from '../../ui/controls/Button';
import { PressGuard } from '../../ui/controls/PressGuard';
import { StepProgress } from '../../ui/feedback/StepProgress';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { calculateScore, type QuizQuestion } from './model/question';
import { QuestionView } from './QuestionView';
import { useSaveResultMutation } from './quizQueries';
import { ResultView } from './ResultView';
import { useLeaveConfirmation } from './useLeaveConfirmation';

interface QuizRoundProps {
  /** The id of the stored result, which makes a repeated save idempotent. */
  roundId: string;
  questions: QuizQuestion[];
  onRestart: () => void;
}

export function QuizRound({ roundId, questions, onRestart }: QuizRoundProps): ReactNode {
  const { t } = useTranslation();
  const saveMutation = useSaveResultMutation();
  const guardWrite = useWriteGuard();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const question = questions[questionIndex];
  const selectedIndex = selectedIndexes[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;
  const position = t('quiz.position', { position: questionIndex + 1, total: questions.length });
  useLeaveConfirmation(question !== undefined && selectedIndexes.length > 0);
  useAnnouncement(question && `${position}. ${t(`quiz.questions.${question.type}`)}`);

  function saveResult(indexes: number[]): Promise<unknown> {
    return saveMutation.mutateAsync({ id: roundId, score: calculateScore(questions, indexes) });
  }

  async function selectOption(optionIndex: number): Promise<void> {
    const nextIndexes = [...selectedIndexes, optionIndex];
    setSelectedIndexes(nextIndexes);
    // Saving now keeps the result of a user who leaves without opening it.
    if (isLastQuestion) await saveResult(nextIndexes);
  }

  if (!question) {
    return (
      <PressGuard>
        <ResultView
          questions={questions}
          selectedIndexes={selectedIndexes}
          saveMutation={saveMutation}
          onRetrySave={() => guardWrite(() => saveResult(selectedIndexes))}
          onRestart={onRestart}
        />
      </PressGuard>
    );
  }
  return (
    <>
      <ContentColumn>
        <StepProgress
          label={position}
          stepCount={questions.length}
          stepIndex={questionIndex}
          detail={t('quiz.points', { count: calculateScore(questions, selectedIndexes) })}
        />
      </ContentColumn>
      <QuestionView
        key={questionIndex}
        question={question}
        selectedIndex={selectedIndex}
        onSelect={(optionIndex) => guardWrite(() => selectOption(optionIndex))}
      />
      <ContentColumn style={styles.footer}>
        <Button
          label={t(isLastQuestion ? 'quiz.showResult' : 'quiz.next')}
          variant="primary"
          isDisabled={selectedIndex === undefined}
          onPress={() => setQuestionIndex(questionIndex + 1)}
        />
      </ContentColumn>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.sm },
});
