import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../ui/controls/Touchable';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface CaptionLinkProps {
  label: string;
  onPress: () => void;
}

/** A credit that opens its source. The text is at the top of its target, beside what it credits. */
export function CaptionLink({ label, onPress }: CaptionLinkProps): ReactNode {
  return (
    <Touchable role="link" onPress={() => onPress()} style={styles.link}>
      <Text variant="caption" colour="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingBottom: spacing.md,
    paddingTop: spacing.xs,
  },
  label: { textDecorationLine: 'underline' },
});
