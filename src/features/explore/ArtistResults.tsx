import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import type { ArtistSummary } from '../../domain/catalogue/artist';
import { useResultListRef } from '../../hooks/useResultListRef';
import { useArtistSearchQuery } from '../../queries/artists';
import { loadNextPage } from '../../queries/catalogueQuery';
import { List } from '../../ui/lists/List';
import { ResultSummary } from '../../ui/lists/ResultSummary';
import { ArtistRow } from './ArtistRow';
import { NameMatchRows } from './NameMatchRows';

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
            <>
              <ResultSummary
                countLabel={t('explore.artistCount', { count: totalCount })}
                correctedText={correctedText}
              />
              <NameMatchRows text={text} correctedText={correctedText} omitsArtists />
            </>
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
