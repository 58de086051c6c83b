import FileInput from 'lucide-react-native/icons/file-input';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BACKUP_MEGABYTES } from '../../domain/library/limits';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { Notice } from '../../ui/feedback/Notice';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { getExportErrorMessage, getImportErrorMessage } from './backupMessages';
import { useExportBackupMutation, useImportBackupMutation } from './backupMutations';
import { BackupProgressBar } from './BackupProgressBar';
import { ImportReport } from './ImportReport';

function ExportSection(): ReactNode {
  const { t } = useTranslation();
  const {
    data: fileName,
    error,
    isPending,
    mutate,
    progress,
    variables: target,
  } = useExportBackupMutation();
  return (
    <Section title={t('backup.export.title')} footnote={t('backup.export.note')}>
      <Text>{t('backup.export.description')}</Text>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            label={t('backup.export.save')}
            icon={FolderDown}
            variant="primary"
            isDisabled={isPending}
            isBusy={isPending && target === 'directory'}
            onPress={() => mutate('directory')}
          />
          <Button
            label={t('backup.export.share')}
            icon={Share}
            isDisabled={isPending}
            isBusy={isPending && target === 'shareSheet'}
            onPress={() => mutate('shareSheet')}
          />
        </ButtonRow>
      </View>
      {progress !== null && (
        <BackupProgressBar label={t('backup.export.progress')} fraction={progress} />
      )}
      {fileName ? <Notice message={t('backup.export.saved', { fileName })} /> : null}
      {error && <Notice isError message={getExportErrorMessage(error, t)} />}
    </Section>
  );
}

function ImportSection(): ReactNode {
  const { t } = useTranslation();
  const { data: changes, error, isPending, mutate, progress } = useImportBackupMutation();
  return (
    <Section
      title={t('backup.import.title')}
      footnote={t('backup.import.note', { maxMegabytes: MAX_BACKUP_MEGABYTES })}
    >
      <Text>{t('backup.import.description')}</Text>
      {/* Below the button, the result would be off screen on a small phone. */}
      {progress !== null && (
        <BackupProgressBar label={t('backup.import.progress')} fraction={progress} />
      )}
      {changes && <ImportReport changes={changes} />}
      {error && <Notice isError message={getImportErrorMessage(error, t)} />}
      <Button
        label={t('backup.import.pick')}
        icon={FileInput}
        isBusy={isPending}
        onPress={mutate}
        style={styles.actions}
      />
    </Section>
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <ScreenTitle title={t('settings.screens.Backup')} subtitle={t('backup.subtitle')} />
      <ExportSection />
      <ImportSection />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: spacing.xxs, marginTop: spacing.sm },
});
