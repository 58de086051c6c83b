import type { TFunction } from 'i18next';

import type { CantonCode } from '../../domain/catalogue/canton';
import type { ColourId } from '../../domain/catalogue/colour';
import type { ThemeId } from '../../domain/catalogue/theme';
import type { WorkFilters } from '../../domain/search/workQuery';

export type FilterName = FilterOption['name'];

export const FILTER_NAMES: FilterName[] = ['canton', 'theme', 'century', 'artistId', 'colour'];

export type FilterOption =
  | { name: 'artistId'; value: string; artistName: string }
  | { name: 'century'; value: number }
  | { name: 'canton'; value: CantonCode }
  | { name: 'colour'; value: ColourId }
  | { name: 'theme'; value: ThemeId };

export function formatFilterOption(option: FilterOption, t: TFunction): string {
  switch (option.name) {
    case 'artistId':
      return option.artistName;
    case 'century':
      return `${option.value * 100 - 100}–${option.value * 100 - 1}`;
    case 'canton':
      return t(`vocabulary.cantons.${option.value}`);
    case 'colour':
      return t(`vocabulary.colours.${option.value}`);
    case 'theme':
      return t(`vocabulary.themes.${option.value}`);
  }
}

export function buildWorkFilters(selectedOptions: readonly FilterOption[]): WorkFilters {
  return Object.fromEntries(selectedOptions.map(({ name, value }) => [name, value]));
}
