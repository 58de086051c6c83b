import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../tokens';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress }: TextLinkProps): ReactNode {
  return (
    <Touchable role="link" onPress={() => onPress()} style={styles.link}>
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
