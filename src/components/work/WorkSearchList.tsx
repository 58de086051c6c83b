import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkSummary } from '../../domain/catalogue/work';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useWorkSearchQuery } from '../../queries/works';
import { SearchField } from '../../ui/controls/SearchField';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { List } from '../../ui/lists/List';
import { ResultSummary } from '../../ui/lists/ResultSummary';
import { QueryContent } from '../states/QueryContent';
import { WorkOptionRow } from './WorkOptionRow';
import { WorkRow } from './WorkRow';

interface WorkSearchListProps {
  /** When it is given, the rows are checkboxes. */
  checkedIds?: string[];
  onSelect: (workId: string) => void;
}

export function WorkSearchList({ checkedIds, onSelect }: WorkSearchListProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchQuery = useWorkSearchQuery({ text, filters: {} });

  function renderWork({ item: work }: { item: WorkSummary }): ReactElement {
    const selectWork = (): void => onSelect(work.id);
    if (!checkedIds) return <WorkRow work={work} onPress={selectWork} />;
    return (
      <WorkOptionRow work={work} isChecked={checkedIds.includes(work.id)} onPress={selectWork} />
    );
  }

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
            renderItem={renderWork}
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
