import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayAllButton } from '../../components/audio/PlayAllButton';
import { listFeaturedWorksByPlace } from '../../domain/catalogue/bundledWorks';
import type { Place } from '../../domain/catalogue/place';
import type { WorkSummary } from '../../domain/catalogue/work';
import { buildWorkPlaylist } from '../../domain/playlist';
import type { ResultPage } from '../../domain/search/workQuery';
import { useServices } from '../../services/services';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { WorkPreview } from './WorkPreview';

/** Plays the guides of the featured works that `place` holds. */
function HighlightsGuide({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const workIds = listFeaturedWorksByPlace(useServices().snapshot, place).map(({ id }) => id);
  if (workIds.length === 0) return null;

  return (
    <View style={[styles.guide, { backgroundColor: palette.surface }]}>
      <View accessible>
        <Text variant="caption" colour="textSecondary">
          {t('place.audioGuide')}
        </Text>
        <Text variant="heading">{t('place.highlightCount', { count: workIds.length })}</Text>
      </View>
      <PlayAllButton playlist={buildWorkPlaylist(place.name, workIds)} />
    </View>
  );
}

interface CollectionSectionProps {
  place: Place;
  works: ResultPage<WorkSummary>;
}

/** The works that a museum holds. */
export function CollectionSection({ place, works }: CollectionSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (works.totalCount === 0) return null;

  return (
    <Section title={t('place.collection')} footnote={t('place.collectionNote')}>
      <WorkPreview
        works={works.items}
        totalCount={works.totalCount}
        onShowAll={() => navigation.navigate('PlaceCollection', { placeId: place.id })}
      />
      <HighlightsGuide place={place} />
    </Section>
  );
}

const styles = StyleSheet.create({
  guide: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    padding: spacing.sm,
  },
});
