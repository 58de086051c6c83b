import type { StaticScreenProps } from '@react-navigation/native';
import Frame from 'lucide-react-native/icons/frame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import type { Artist } from '../../domain/catalogue/artist';
import { formatArtistName, formatLifeDates } from '../../i18n/workLabels';
import { useArtistQuery } from '../../queries/artists';
import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { getArtistOverview } from '../../storage/catalogue/artistOverview';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { ArtistProfile } from './ArtistProfile';
import { ArtistWithWorks } from './ArtistWithWorks';

function ArtistWithoutWorks({ artist }: { artist: Artist }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <ScreenTitle
        variant="title"
        title={formatArtistName(artist.name, t)}
        subtitle={formatLifeDates(artist, t)}
      />
      <ArtistProfile artist={artist} />
      <EmptyState icon={Frame} title={t('artist.noWorks')} />
    </ScrollScreen>
  );
}

function ArtistContent({ artist }: { artist: Artist }): ReactNode {
  const overviewQuery = useCatalogueQuery(['artistOverview', artist.id], (catalogue) =>
    getArtistOverview(catalogue, artist.id),
  );
  return (
    <QueryContent query={overviewQuery}>
      {(overview) =>
        overview.workCount > 0 ? (
          <ArtistWithWorks artist={artist} overview={overview} />
        ) : (
          <ArtistWithoutWorks artist={artist} />
        )
      }
    </QueryContent>
  );
}

export function ArtistScreen({ route }: StaticScreenProps<{ artistId: string }>): ReactNode {
  const artistQuery = useArtistQuery(route.params.artistId);
  return (
    <QueryContent query={artistQuery}>
      {(artist) => <ArtistContent key={artist.id} artist={artist} />}
    </QueryContent>
  );
}
