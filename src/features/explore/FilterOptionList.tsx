import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import type { WorkQuery } from '../../domain/search/workQuery';
import { formatNumber, sortByLabel } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { SearchField } from '../../ui/controls/SearchField';
import { Notice } from '../../ui/feedback/Notice';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { List } from '../../ui/lists/List';
import { OptionRow } from '../../ui/lists/OptionRow';
import { ColourCoverageNotice } from './ColourCoverageNotice';
import { ColourSwatch } from './ColourSwatch';
import { formatFilterOption, type FilterName, type FilterOption } from './filterOption';
import { useFilterOptionsQuery, type CountedOption } from './useFilterOptionsQuery';

interface LabelledOption extends CountedOption {
  label: string;
}

interface FilterOptionListProps {
  name: FilterName;
  query: WorkQuery;
  onSelect: (option: FilterOption) => void;
}

export function FilterOptionList({ name, query, onSelect }: FilterOptionListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [artistText, setArtistText] = useState('');
  const optionsQuery = useFilterOptionsQuery(query, name, artistText);

  function buildRows(options: CountedOption[]): LabelledOption[] {
    const rows = options.map((counted) => ({
      ...counted,
      label: formatFilterOption(counted.option, t),
    }));
    return name === 'canton' || name === 'theme' ? sortByLabel(rows, language) : rows;
  }

  return (
    <>
      <ContentColumn>
        {name === 'artistId' && (
          <SearchField
            placeholder={t('explore.searchArtists')}
            value={artistText}
            onChangeText={setArtistText}
          />
        )}
        {name === 'century' && <Notice message={t('explore.periodNote')} />}
        {name === 'colour' && <ColourCoverageNotice kind={query.kind} />}
      </ContentColumn>
      <QueryContent query={optionsQuery}>
        {({ options, correctedText }) => (
          <List
            data={buildRows(options)}
            keyExtractor={({ option }) => String(option.value)}
            ListHeaderComponent={
              correctedText ? (
                <Notice message={t('common.showingResultsFor', { text: correctedText })} />
              ) : null
            }
            ListEmptyComponent={<Notice message={t('explore.noArtists')} />}
            renderItem={({ item: { option, label, workCount } }) => (
              <OptionRow
                title={label}
                detail={formatNumber(workCount, language)}
                aria-label={`${label}, ${t('common.workCount', { count: workCount })}`}
                leading={option.name === 'colour' && <ColourSwatch colour={option.value} />}
                isChecked={query.filters[name] === option.value}
                disabled={workCount === 0}
                onPress={() => onSelect(option)}
              />
            )}
          />
        )}
      </QueryContent>
    </>
  );
}
