import type { TFunction } from 'i18next';

import type { CountryCode } from '../../domain/catalogue/annotations/country';
import type { JourneyId } from '../../domain/catalogue/annotations/journey';
import type { CantonCode } from '../../domain/catalogue/canton';
import type { ColourId } from '../../domain/catalogue/colour';
import { HOLDING_COLLECTIONS } from '../../domain/catalogue/holdingCollection';
import type { Institution } from '../../domain/catalogue/institution';
import type { ThemeId } from '../../domain/catalogue/theme';
import type { HoldingCollectionId, WorkKind } from '../../domain/catalogue/work';
import type { WorkFilters } from '../../domain/search/workQuery';
import { formatInstitutionName } from '../../i18n/paintingLabels';
import { formatArtistName, formatDecade } from '../../i18n/workLabels';

export type FilterName = FilterOption['name'];

export const FILTER_NAMES: Record<WorkKind, FilterName[]> = {
  artwork: ['holderId', 'canton', 'theme', 'century', 'artistId', 'colour'],
  photo: [
    'journey',
    'country',
    'decade',
    'canton',
    'theme',
    'century',
    'artistId',
    'holderId',
    'colour',
  ],
};

export type FilterOption =
  | { name: 'artistId'; value: string; artistName: string }
  | { name: 'century'; value: number }
  | { name: 'decade'; value: number }
  | { name: 'country'; value: CountryCode }
  | { name: 'journey'; value: JourneyId }
  | { name: 'holderId'; value: string; institution: Institution }
  | { name: 'holderId'; value: HoldingCollectionId; institution: null }
  | { name: 'canton'; value: CantonCode }
  | { name: 'colour'; value: ColourId }
  | { name: 'theme'; value: ThemeId };

export function formatFilterOption(option: FilterOption, t: TFunction): string {
  switch (option.name) {
    case 'artistId':
      return formatArtistName(option.artistName, t);
    case 'century':
      return `${option.value * 100 - 100}–${option.value * 100 - 1}`;
    case 'decade':
      return formatDecade(option.value);
    case 'country':
      return t(`vocabulary.countries.${option.value}`);
    case 'journey':
      return t(`vocabulary.journeys.${option.value}`);
    case 'holderId':
      return option.institution
        ? formatInstitutionName(option.institution, t)
        : t(HOLDING_COLLECTIONS[option.value].nameKey);
    case 'canton':
      return t(`vocabulary.cantons.${option.value}`);
    case 'colour':
      return t(`vocabulary.colours.${option.value}`);
    case 'theme':
      return t(`vocabulary.themes.${option.value}`);
  }
}

/** Omits the options of the filters that `kind` does not offer. */
export function buildWorkFilters(
  selectedOptions: readonly FilterOption[],
  kind: WorkKind,
): WorkFilters {
  const options = selectedOptions.filter(({ name }) => FILTER_NAMES[kind].includes(name));
  return Object.fromEntries(options.map(({ name, value }) => [name, value]));
}
