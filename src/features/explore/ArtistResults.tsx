import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import type { ArtistSummary } from '../../domain/catalogue/artist';
import { useResultListRef } from '../../hooks/useResultListRef';
import { formatLifeDates } from '../../i18n/workLabels';
import { useArtistSearchQuery } from '../../queries/artists';
import { loadNextPage } from '../../queries/catalogueQuery';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { ResultSummary } from '../../ui/lists/ResultSummary';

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
  emptyState: ReactElement;
}

export function ArtistResults({ text, emptyState }: ArtistResultsProps): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useArtistSearchQuery(text);
  const listRef = useResultListRef<ArtistSummary>(text);

  return (
    <QueryContent query={searchQuery}>
      {({ items, totalCount, correctedText }) => (
        <List
          ref={listRef}
          style={styles.list}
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
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  // As wide as the grid of the other segments.
  list: { width: '100%' },
});
