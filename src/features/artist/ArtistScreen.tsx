import type { StaticScreenProps } from '@react-navigation/native';
import Frame from 'lucide-react-native/icons/frame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import { WorkGrid } from '../../components/work/WorkGrid';
import type { Artist } from '../../domain/catalogue/artist';
import { useArtistQuery } from '../../queries/artists';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useLeadingWorkIds } from '../../queries/images/offlineOrder';
import { useWorkSearchQuery } from '../../queries/works';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Section } from '../../ui/layout/Section';
import { ArtistProfile } from './ArtistProfile';

function ArtistContent({ artist }: { artist: Artist }): ReactNode {
  const { t } = useTranslation();
  const leadingWorkIds = useLeadingWorkIds();
  const worksQuery = useWorkSearchQuery({
    text: '',
    filters: { artistId: artist.id },
    leadingWorkIds,
  });
  return (
    <QueryContent query={worksQuery}>
      {({ items, totalCount }) => (
        <WorkGrid
          data={items}
          onEndReached={() => loadNextPage(worksQuery)}
          ListHeaderComponent={
            <>
              <ArtistProfile artist={artist} />
              {totalCount > 0 && <Section title={t('common.workCount', { count: totalCount })} />}
            </>
          }
          ListEmptyComponent={<EmptyState icon={Frame} title={t('artist.noWorks')} />}
        />
      )}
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
