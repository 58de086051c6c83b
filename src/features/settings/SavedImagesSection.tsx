import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';
import { formatByteCount } from '../../i18n/formatByteCount';
import { estimateDownloadBytes } from '../../queries/images/downloadSize';
import { useImageRuntime } from '../../queries/images/imageRuntime';
import { useSavedImageTotals, useSkippedImageCount } from '../../queries/images/savedImages';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function SavedImagesSection(): ReactNode {
  const { t } = useTranslation();
  const { dialogs, imageStore } = useServices();
  const { savedImageSync } = useImageRuntime();
  const requestConfirmation = useDestructiveConfirmation();
  const { imageCount, byteCount } = useSavedImageTotals();
  const skippedCount = useSkippedImageCount();
  const skippedSize = formatByteCount(estimateDownloadBytes(skippedCount), t);
  const downloadMutation = useMutation({ mutationFn: savedImageSync.clearSkippedIds });
  const deleteMutation = useMutation({ mutationFn: savedImageSync.deleteAllImages });
  const clearCacheMutation = useMutation({
    mutationFn: () => imageStore.clearCache(),
    onSuccess: () => dialogs.showToast(t('settings.cacheCleared')),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('images.removeTitle'),
      message: t('images.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <Section title={t('images.savedImages')} footnote={t('images.savedImagesNote')}>
      <Text>
        {t('images.savedCount', { count: imageCount, size: formatByteCount(byteCount, t) })}
      </Text>
      {skippedCount > 0 && (
        <Text>{t('images.skippedCount', { count: skippedCount, size: skippedSize })}</Text>
      )}
      <View style={styles.buttons}>
        {skippedCount > 0 && (
          <Button
            label={t('images.downloadMissing')}
            isBusy={downloadMutation.isPending}
            onPress={downloadMutation.mutate}
          />
        )}
        {imageCount > 0 && (
          <Button
            label={t('images.remove')}
            isBusy={deleteMutation.isPending}
            onPress={() => void confirmDeletion()}
          />
        )}
        <Button
          label={t('settings.clearCache')}
          isBusy={clearCacheMutation.isPending}
          onPress={clearCacheMutation.mutate}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
