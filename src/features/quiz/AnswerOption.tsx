import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

const APPEARANCES = {
  unanswered: { fill: 'background', border: 'controlBorder', content: 'textPrimary', icon: null },
  correct: { fill: 'textPrimary', border: 'textPrimary', content: 'background', icon: Check },
  incorrect: { fill: 'background', border: 'accent', content: 'accent', icon: X },
  unselected: { fill: 'background', border: 'separator', content: 'textSecondary', icon: null },
} as const;

export type OptionState = keyof typeof APPEARANCES;

interface AnswerOptionProps {
  label: string;
  state: OptionState;
  onPress: () => void;
}

/** The same element renders every state, so that a screen reader keeps its focus on an answer. */
export function AnswerOption({ label, state, onPress }: AnswerOptionProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fill, border, content, icon } = APPEARANCES[state];
  const isAnswered = state !== 'unanswered';
  const isMarked = state === 'correct' || state === 'incorrect';

  return (
    <Touchable
      testID="answer-option"
      aria-label={isMarked ? t(`quiz.option.${state}`, { label }) : label}
      // `disabled` would also dim the correct option.
      aria-disabled={isAnswered}
      onPress={isAnswered ? undefined : onPress}
      style={[styles.option, { backgroundColor: palette[fill], borderColor: palette[border] }]}
    >
      <Text colour={content} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon icon={icon} colour={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
