import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import { findHostInstitution } from '../../domain/catalogue/institution';
import type { WorkQuery } from '../../domain/search/workQuery';
import { formatNumber } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/services';
import { SearchField } from '../../ui/controls/SearchField';
import { Notice } from '../../ui/feedback/Notice';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { List } from '../../ui/lists/List';
import { OptionRow } from '../../ui/lists/OptionRow';
import { ColourCoverageNotice } from './ColourCoverageNotice';
import { ColourSwatch } from './ColourSwatch';
import type { FilterName, FilterOption } from './filterOption';
import { buildOptionRows } from './optionRows';
import { useFilterOptionsQuery } from './useFilterOptionsQuery';

interface FilterOptionListProps {
  name: FilterName;
  query: WorkQuery;
  onSelect: (option: FilterOption) => void;
}

export function FilterOptionList({ name, query, onSelect }: FilterOptionListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const optionsQuery = useFilterOptionsQuery(query, name, text);
  const { institutions } = useServices().snapshot;

  function formatHost(option: FilterOption): string | undefined {
    if (option.name !== 'holderId' || !option.institution) return undefined;
    const host = findHostInstitution(option.institution, institutions);
    return host && t('explore.hostedBy', { museum: host.name });
  }

  return (
    <>
      <ContentColumn>
        {(name === 'artistId' || name === 'holderId') && (
          <SearchField
            placeholder={t(name === 'artistId' ? 'explore.searchArtists' : 'explore.searchHolders')}
            value={text}
            onChangeText={setText}
          />
        )}
        {name === 'century' && <Notice message={t('explore.periodNote')} />}
        {name === 'decade' && <Notice message={t('explore.decadeNote')} />}
        {name === 'journey' && <Notice message={t('explore.journeyNote')} />}
        {name === 'colour' && <ColourCoverageNotice kind={query.kind} />}
      </ContentColumn>
      <QueryContent query={optionsQuery}>
        {({ options, correctedText }) => (
          <List
            data={buildOptionRows(name, options, t, language)}
            keyExtractor={({ option }) => String(option.value)}
            ListHeaderComponent={
              correctedText ? (
                <Notice message={t('common.showingResultsFor', { text: correctedText })} />
              ) : null
            }
            ListEmptyComponent={
              <Notice
                message={t(name === 'artistId' ? 'explore.noArtists' : 'explore.noOptions')}
              />
            }
            renderItem={({ item: { option, label, workCount } }) => (
              <OptionRow
                title={label}
                subtitle={formatHost(option)}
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
