import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../tokens';
import { usePalette } from '../usePalette';

interface SectionProps {
  title: string;
  /** A caption below the content, such as an attribution. */
  footnote?: string;
  /** Pass false in a list whose rows provide the spacing. */
  hasTopMargin?: boolean;
  children?: ReactNode;
}

/** A top border, a heading and its content. */
export function Section({
  title,
  footnote,
  hasTopMargin = true,
  children,
}: SectionProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.section,
        hasTopMargin && styles.topMargin,
        { borderColor: palette.textPrimary },
      ]}
    >
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
      {footnote ? (
        <Text variant="caption" colour="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderTopWidth: 2 },
  topMargin: { marginTop: spacing.lg },
  title: { paddingVertical: spacing.xs },
  footnote: { marginTop: spacing.xs },
});
