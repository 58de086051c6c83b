import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from './QueryContent';
import { WorkRow } from './WorkRow';
import { loadNextPage } from '../queries/catalogueQuery';
import { useWorkSearchQuery } from '../queries/works';
import { ContentColumn } from '../ui/ContentColumn';
import { List } from '../ui/List';
import { ResultSummary } from '../ui/ResultSummary';
import { SearchField } from '../ui/SearchField';

export function WorkSearchList({ onSelect }: { onSelect: (workId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchQuery = useWorkSearchQuery({ text, filters: {} });

  return (
    <>
      <ContentColumn>
        <SearchField placeholder={t('explore.searchWorks')} value={text} onChangeText={setText} />
      </ContentColumn>
      <QueryContent query={searchQuery}>
        {({ items, totalCount, correctedText }) => (
          <List
            key={text}
            data={items}
            keyExtractor={(work) => work.id}
            renderItem={({ item }) => <WorkRow work={item} onPress={() => onSelect(item.id)} />}
            onEndReached={() => loadNextPage(searchQuery)}
            ListHeaderComponent={
              <ResultSummary
                countLabel={t('common.workCount', { count: totalCount })}
                correctedText={correctedText}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
}
