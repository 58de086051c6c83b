import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { usePalette } from '../../ui/usePalette';

const APPEARANCES = {
  correct: { fill: 'textPrimary', border: 'textPrimary', content: 'background', icon: Check },
  incorrect: { fill: 'background', border: 'accent', content: 'accent', icon: X },
  unselected: { fill: 'background', border: 'separator', content: 'textSecondary', icon: null },
} as const;

interface AnswerOptionProps {
  label: string;
  isAnswered: boolean;
  isCorrect: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A button until the question is answered, and then text that is marked right or wrong. */
export function AnswerOption({
  label,
  isAnswered,
  isCorrect,
  isSelected,
  onPress,
}: AnswerOptionProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  if (!isAnswered) {
    return (
      <Touchable
        testID="answer-option"
        aria-label={label}
        onPress={onPress}
        style={[styles.option, { borderColor: palette.controlBorder }]}
      >
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    );
  }

  const distractorState = isSelected ? 'incorrect' : 'unselected';
  const state = isCorrect ? 'correct' : distractorState;
  const { fill, border, content, icon } = APPEARANCES[state];
  return (
    <View
      accessible
      aria-label={state === 'unselected' ? label : t(`quiz.option.${state}`, { label })}
      style={[styles.option, { backgroundColor: palette[fill], borderColor: palette[border] }]}
    >
      <Text colour={content} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon icon={icon} colour={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: layout.minTouchSize,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
