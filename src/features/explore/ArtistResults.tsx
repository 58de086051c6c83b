import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useResultListRef } from './useResultListRef';
import { QueryContent } from '../../components/QueryContent';
import type { ArtistSummary } from '../../domain/artist';
import { formatLifeDates } from '../../i18n/workLabels';
import { useArtistSearchQuery } from '../../queries/artists';
import { loadNextPage } from '../../queries/catalogueQuery';
import type { Action } from '../../ui/action';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { ResultSummary } from '../../ui/ResultSummary';

function ArtistRow({ artist }: { artist: ArtistSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workCountLabel = artist.workCount > 0 && t('common.workCount', { count: artist.workCount });
  return (
    <ListRow
      title={artist.name}
      subtitle={[formatLifeDates(artist, t), workCountLabel].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
    />
  );
}

interface ArtistResultsProps {
  text: string;
  /** Offered when nothing matches. */
  resetAction?: Action;
}

export function ArtistResults({ text, resetAction }: ArtistResultsProps): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useArtistSearchQuery(text);
  const listRef = useResultListRef<ArtistSummary>(text);

  return (
    <QueryContent query={searchQuery}>
      {({ items, totalCount, correctedText }) => (
        <List
          ref={listRef}
          data={items}
          keyExtractor={(artist) => artist.id}
          renderItem={({ item }) => <ArtistRow artist={item} />}
          onEndReached={() => loadNextPage(searchQuery)}
          ListHeaderComponent={
            <ResultSummary
              countLabel={t('explore.artistCount', { count: totalCount })}
              correctedText={correctedText}
            />
          }
          ListEmptyComponent={
            <EmptyState icon={SearchX} title={t('explore.noArtists')} action={resetAction} />
          }
        />
      )}
    </QueryContent>
  );
}
