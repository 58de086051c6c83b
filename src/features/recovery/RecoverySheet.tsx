import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLibraryMutation, useLibraryQuery } from '../../queries/libraryQuery';
import {
  deleteRecoveryReport,
  getRecoveryReport,
} from '../../storage/library/opening/recoveryReport';
import { Button } from '../../ui/controls/Button';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Sheet } from '../../ui/layout/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** Lists what was recovered from a corrupt library, at each launch until the user closes it. */
export function RecoverySheet(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: report } = useLibraryQuery(['settings', 'record', 'recovery'], getRecoveryReport);
  const dismissal = useLibraryMutation('settings', deleteRecoveryReport, {
    suppressesErrorAlert: true,
  });
  if (!report) return null;

  function closeSheet(): void {
    dismissal.mutate();
  }

  function openBackup(): void {
    closeSheet();
    navigation.navigate('Backup');
  }

  return (
    <Sheet title={t('recovery.title')} isOpen={dismissal.isIdle} onClose={closeSheet}>
      <ScrollScreen>
        <View style={styles.content}>
          <Text>{t(report.length > 0 ? 'recovery.recovered' : 'recovery.nothingRecovered')}</Text>
          {report.length > 0 && (
            <View style={styles.group}>
              {report.map(({ section, count }) => (
                <Text key={section} variant="heading">
                  {t(`backup.counts.${section}`, { count })}
                </Text>
              ))}
            </View>
          )}
          <Text>{t('recovery.advice')}</Text>
          <View style={styles.group}>
            <Button label={t('recovery.importBackup')} variant="primary" onPress={openBackup} />
            <Button label={t('recovery.continue')} onPress={closeSheet} />
          </View>
          <Text variant="caption" colour="textSecondary">
            {t('recovery.fileKept')}
          </Text>
        </View>
      </ScrollScreen>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  group: { gap: spacing.xs },
});
