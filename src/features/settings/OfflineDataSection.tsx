import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import { useSavedImageTotals } from '../../queries/images/savedImages';
import { useServices } from '../../services/services';
import { Notice } from '../../ui/feedback/Notice';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { useCatalogueCountsQuery } from './useCatalogueCountsQuery';

const COUNT_NAMES = ['artworkCount', 'photoCount', 'artistCount', 'placeCount'] as const;

export function OfflineDataSection(): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useServices();
  const countsQuery = useCatalogueCountsQuery();
  const imageCount = Object.keys(snapshot.images).length + useSavedImageTotals().imageCount;

  return (
    <Section title={t('settings.offlineData')}>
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
    </Section>
  );
}
