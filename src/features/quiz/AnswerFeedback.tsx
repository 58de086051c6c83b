import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatWorkByline, formatWorkTitle, formatWorkDate } from '../../i18n/workLabels';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { QuizQuestion } from './model/question';
import { formatFeedback } from './optionLabels';

interface AnswerFeedbackProps {
  question: QuizQuestion;
  selectedIndex: number;
}

/** The outcome of an answer, and the facts that the question withheld. */
export function AnswerFeedback({ question, selectedIndex }: AnswerFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const feedback = formatFeedback(question, selectedIndex, t);
  useAnnouncement(feedback);
  // The feedback on an artist question already names the artist.
  const details =
    question.type === 'artist'
      ? formatWorkDate(question.work.date, t)
      : formatWorkByline(question.work, t);

  return (
    <View accessible>
      <Text variant="heading">{feedback}</Text>
      {question.type === 'canton' && (
        <Text variant="caption">{formatWorkTitle(question.work, t)}</Text>
      )}
      <Text variant="caption" colour="textSecondary">
        {details}
      </Text>
    </View>
  );
}
