import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { CountryCode } from '../../domain/catalogue/annotations/country';
import { JOURNEY_IDS } from '../../domain/catalogue/annotations/journey';
import { CANTON_CODES } from '../../domain/catalogue/canton';
import { COLOUR_IDS } from '../../domain/catalogue/colour';
import type { Institution } from '../../domain/catalogue/institution';
import { THEME_IDS } from '../../domain/catalogue/theme';
import { isHoldingCollectionId } from '../../domain/catalogue/workSource';
import type { WorkQuery } from '../../domain/search/workQuery';
import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { useServices } from '../../services/services';
import {
  countFilterOptions,
  listArtistFilterOptions,
  listCenturies,
} from '../../storage/catalogue/search/filterCounts';
import { searchHolders } from '../../storage/catalogue/search/searchHolders';
import type { Database } from '../../storage/database';
import type { FilterName, FilterOption } from './filterOption';

export interface CountedOption {
  option: FilterOption;
  /** The number of results if the option were selected. */
  workCount: number;
}

interface FilterOptions {
  options: CountedOption[];
  /** The correction of the text that was typed in the artist or holder filter. */
  correctedText: string | null;
}

interface OptionContext {
  catalogue: Database;
  institutions: Institution[];
}

/** Lists a short fixed vocabulary in full, and otherwise only the options in `workCounts`. */
async function listOptions(
  { catalogue, institutions }: OptionContext,
  name: Exclude<FilterName, 'artistId'>,
  workCounts: Record<string, number>,
): Promise<FilterOption[]> {
  const countedValues = Object.keys(workCounts);
  switch (name) {
    case 'century':
      return (await listCenturies(catalogue)).map((value) => ({ name, value }));
    case 'canton':
      return CANTON_CODES.map((value) => ({ name, value }));
    case 'colour':
      return COLOUR_IDS.map((value) => ({ name, value }));
    case 'theme':
      return THEME_IDS.map((value) => ({ name, value }));
    case 'journey':
      return JOURNEY_IDS.map((value) => ({ name, value }));
    case 'decade':
      return countedValues.map((value) => ({ name, value: Number(value) }));
    case 'country':
      return countedValues.map((value) => ({ name, value: value as CountryCode }));
    case 'holderId':
      return [
        ...institutions
          .filter(({ id }) => id in workCounts)
          .map((institution) => ({ name, value: institution.id, institution })),
        ...countedValues
          .filter(isHoldingCollectionId)
          .map((value) => ({ name, value, institution: null })),
      ];
  }
}

async function listCountedOptions(
  context: OptionContext,
  query: WorkQuery,
  name: FilterName,
  optionText: string,
): Promise<FilterOptions> {
  const { catalogue } = context;
  if (name === 'artistId') {
    const { rows, correctedText } = await listArtistFilterOptions(catalogue, query, optionText);
    const options = rows.map((artist) => ({
      option: { name, value: artist.id, artistName: artist.name },
      workCount: artist.workCount,
    }));
    return { options, correctedText };
  }
  const workCounts = await countFilterOptions(catalogue, query, name);
  const options = (await listOptions(context, name, workCounts)).map((option) => ({
    option,
    workCount: workCounts[option.value] ?? 0,
  }));
  if (name !== 'holderId') return { options, correctedText: null };

  const { rows, correctedText } = await searchHolders(catalogue, optionText);
  const holderIds = new Set<FilterOption['value']>(rows.map((holder) => holder.id));
  return { options: options.filter(({ option }) => holderIds.has(option.value)), correctedText };
}

export function useFilterOptionsQuery(
  query: WorkQuery,
  name: FilterName,
  optionText = '',
): UseQueryResult<FilterOptions> {
  const { institutions } = useServices().snapshot;
  return useCatalogueQuery<FilterOptions>(
    ['filterOptions', name, query, optionText],
    (catalogue) => listCountedOptions({ catalogue, institutions }, query, name, optionText),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
