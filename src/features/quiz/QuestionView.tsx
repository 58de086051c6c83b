import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { AnswerFeedback } from './AnswerFeedback';
import { AnswerOption, type OptionState } from './AnswerOption';
import type { QuizQuestion } from './model/question';
import { listOptionLabels } from './optionLabels';
import { QuestionSubject } from './QuestionSubject';

interface QuestionViewProps {
  question: QuizQuestion;
  /** Undefined until the question is answered. */
  selectedIndex: number | undefined;
  onSelect: (optionIndex: number) => void;
}

export function QuestionView({ question, selectedIndex, onSelect }: QuestionViewProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const isAnswered = selectedIndex !== undefined;

  function getOptionState(optionIndex: number): OptionState {
    if (!isAnswered) return 'unanswered';
    if (optionIndex === question.correctIndex) return 'correct';
    return optionIndex === selectedIndex ? 'incorrect' : 'unselected';
  }

  function scrollToFeedback(): void {
    if (isAnswered) scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  return (
    <ScrollView ref={scrollRef} onContentSizeChange={scrollToFeedback}>
      <ContentColumn style={styles.content}>
        <QuestionSubject question={question} />
        <Text variant="title" role="heading">
          {t(`quiz.questions.${question.type}`)}
        </Text>
        <View style={styles.options}>
          {listOptionLabels(question, t).map((label, index) => (
            <AnswerOption
              key={label}
              label={label}
              state={getOptionState(index)}
              onPress={() => onSelect(index)}
            />
          ))}
        </View>
        {isAnswered && <AnswerFeedback question={question} selectedIndex={selectedIndex} />}
      </ContentColumn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  options: { gap: spacing.xs },
});
