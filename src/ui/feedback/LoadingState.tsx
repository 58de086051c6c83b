import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '../tokens';
import { usePalette } from '../usePalette';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={palette.textSecondary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: spacing.xxl },
});
