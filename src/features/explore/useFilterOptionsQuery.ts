import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { CANTON_CODES } from '../../domain/catalogue/canton';
import { COLOUR_IDS } from '../../domain/catalogue/colour';
import { THEME_IDS } from '../../domain/catalogue/theme';
import type { WorkQuery } from '../../domain/search/workQuery';
import { useCatalogueQuery } from '../../queries/catalogueQuery';
import {
  countFilterOptions,
  listArtistFilterOptions,
  listCenturies,
} from '../../storage/catalogue/search/filterCounts';
import type { Database } from '../../storage/database';
import type { FilterName, FilterOption } from './filterOption';

export interface CountedOption {
  option: FilterOption;
  /** The number of results if the option were selected. */
  workCount: number;
}

interface FilterOptions {
  options: CountedOption[];
  /** The correction of the text that was typed in the artist filter. */
  correctedText: string | null;
}

async function listOptions(
  catalogue: Database,
  name: Exclude<FilterName, 'artistId'>,
): Promise<FilterOption[]> {
  switch (name) {
    case 'century':
      return (await listCenturies(catalogue)).map((value) => ({ name, value }));
    case 'canton':
      return CANTON_CODES.map((value) => ({ name, value }));
    case 'colour':
      return COLOUR_IDS.map((value) => ({ name, value }));
    case 'theme':
      return THEME_IDS.map((value) => ({ name, value }));
  }
}

async function listCountedOptions(
  catalogue: Database,
  query: WorkQuery,
  name: FilterName,
  artistText: string,
): Promise<FilterOptions> {
  if (name === 'artistId') {
    const { rows, correctedText } = await listArtistFilterOptions(catalogue, query, artistText);
    const options = rows.map((artist) => ({
      option: { name, value: artist.id, artistName: artist.name },
      workCount: artist.workCount,
    }));
    return { options, correctedText };
  }
  const options = await listOptions(catalogue, name);
  const workCounts = await countFilterOptions(catalogue, query, name);
  return {
    options: options.map((option) => ({ option, workCount: workCounts[option.value] ?? 0 })),
    correctedText: null,
  };
}

export function useFilterOptionsQuery(
  query: WorkQuery,
  name: FilterName,
  artistText = '',
): UseQueryResult<FilterOptions> {
  return useCatalogueQuery<FilterOptions>(
    ['filterOptions', name, query, artistText],
    (catalogue) => listCountedOptions(catalogue, query, name, artistText),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
