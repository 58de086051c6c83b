import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import { useSavedImageCount } from '../../queries/savedImages';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/feedback/Notice';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useCatalogueCountsQuery } from './useCatalogueCountsQuery';

const COUNT_NAMES = ['artworkCount', 'photoCount', 'artistCount', 'placeCount'] as const;

export function OfflineDataSection(): ReactNode {
  const { t } = useTranslation();
  const { dialogs, imageStore, snapshot } = useServices();
  const countsQuery = useCatalogueCountsQuery();
  const imageCount = Object.keys(snapshot.images).length + useSavedImageCount();
  const clearCacheMutation = useMutation({
    mutationFn: () => imageStore.clearCache(),
    onSuccess: () => dialogs.showToast(t('settings.cacheCleared')),
  });

  return (
    <Section title={t('settings.offlineData')} footnote={t('settings.cacheNote')}>
      {snapshot.manifest.missingSources.length > 0 && (
        <Notice message={t('settings.incompleteCatalogue')} />
      )}
      <QueryContent query={countsQuery}>
        {(counts) => (
          <View>
            {COUNT_NAMES.map((name) => (
              <Text key={name}>{t(`settings.${name}`, { count: counts[name] })}</Text>
            ))}
            <Text>{t('settings.imageCount', { count: imageCount })}</Text>
          </View>
        )}
      </QueryContent>
      <Button
        label={t('settings.clearCache')}
        isBusy={clearCacheMutation.isPending}
        onPress={clearCacheMutation.mutate}
        style={styles.button}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
