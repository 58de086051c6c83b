import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StepProgress } from '../../ui/feedback/StepProgress';
import { spacing } from '../../ui/tokens';

export function BackupProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const { t } = useTranslation();
  const percentage = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.bar}
    >
      <StepProgress
        label={label}
        stepCount={1}
        stepIndex={0}
        stepFraction={fraction}
        detail={t('backup.percentage', { percentage })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.md },
});
