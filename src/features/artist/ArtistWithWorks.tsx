import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LARGE_LIST_WORK_COUNT } from '../../components/work/list/workHeadings';
import { WorkList, type WorkListProps } from '../../components/work/list/WorkList';
import type { JourneyId } from '../../domain/catalogue/annotations/journey';
import type { Artist } from '../../domain/catalogue/artist';
import { formatArtistName, formatLifeDates } from '../../i18n/workLabels';
import type { ArtistOverview } from '../../storage/catalogue/artistOverview';
import { Chip } from '../../ui/controls/Chip';
import { HorizontalScroll } from '../../ui/layout/HorizontalScroll';
import { Section } from '../../ui/layout/Section';
import { spacing } from '../../ui/tokens';
import { ArtistHighlights } from './ArtistHighlights';
import { ArtistProfile } from './ArtistProfile';
import { HolderPlaces } from './HolderPlaces';

interface ArtistWithWorksProps {
  artist: Artist;
  overview: ArtistOverview;
}

export function ArtistWithWorks({ artist, overview }: ArtistWithWorksProps): ReactNode {
  const { t } = useTranslation();
  const [selectedJourney, setSelectedJourney] = useState<JourneyId>();
  const { workCount, holderPlaces, journeys } = overview;
  const isLarge = workCount >= LARGE_LIST_WORK_COUNT;

  function listOrders(): WorkListProps['orders'] {
    if (journeys.length > 0) return ['journey', 'oldest', 'newest'];
    return isLarge ? ['oldest', 'newest', 'relevance'] : ['relevance', 'oldest', 'newest'];
  }

  return (
    <WorkList
      title={formatArtistName(artist.name, t)}
      subtitle={formatLifeDates(artist, t)}
      filters={{ artistId: artist.id, journey: selectedJourney }}
      orders={listOrders()}
      isSearchable={isLarge}
      omittedArtistName={artist.name}
    >
      <View style={isLarge && styles.belowSearch}>
        {isLarge && <ArtistHighlights artistId={artist.id} />}
        <ArtistProfile artist={artist} />
      </View>
      <HolderPlaces places={holderPlaces} />
      <Section title={t('artist.works')}>
        {journeys.length > 1 && (
          <HorizontalScroll>
            {journeys.map((journey) => (
              <Chip
                key={journey}
                label={t(`vocabulary.journeys.${journey}`)}
                isSelected={journey === selectedJourney}
                onPress={() =>
                  setSelectedJourney(journey === selectedJourney ? undefined : journey)
                }
              />
            ))}
          </HorizontalScroll>
        )}
      </Section>
    </WorkList>
  );
}

const styles = StyleSheet.create({
  belowSearch: { gap: spacing.sm, paddingTop: spacing.md },
});
