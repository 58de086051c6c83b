import type { ParseKeys } from 'i18next';

import type { HoldingCollectionId, Work } from './work';

/** An institution that publishes records. It holds a work whose `institutionId` equals its `id`. */
export interface Publisher {
  id: string;
  nameKey: ParseKeys;
  /** The phrase in the guide's sentence "The original is kept …". */
  locationKey?: ParseKeys;
  buildRecordUrl(work: Work): string;
}

export interface HoldingCollection extends Pick<Publisher, 'nameKey' | 'locationKey'> {
  publisher: Publisher;
  /** The terms of the records, where the publisher states any. */
  terms?: { nameKey: ParseKeys; url: string };
  searchAlias?: string;
}

export const NATIONAL_LIBRARY: Publisher = {
  id: 'nb',
  nameKey: 'vocabulary.institutions.nationalLibrary',
  locationKey: 'audioGuide.script.locations.nationalLibrary',
  buildRecordUrl: ({ id }) =>
    `https://www.helveticarchives.ch/detail.aspx?ID=${encodeURIComponent(id.replace(/^nb-/, ''))}`,
};

const OPEN_USE_TERMS: HoldingCollection['terms'] = {
  nameKey: 'work.openTerms',
  url: 'https://opendata.swiss/terms-of-use#terms_open',
};

export const HOLDING_COLLECTIONS: Record<HoldingCollectionId, HoldingCollection> = {
  gugelmann: {
    publisher: NATIONAL_LIBRARY,
    nameKey: 'vocabulary.holdingCollections.gugelmann',
    locationKey: 'audioGuide.script.locations.gugelmann',
    terms: OPEN_USE_TERMS,
    searchAlias: 'Gugelmann',
  },
  swissViews: {
    publisher: NATIONAL_LIBRARY,
    nameKey: 'vocabulary.holdingCollections.swissViews',
    locationKey: 'audioGuide.script.locations.swissViews',
  },
  vanBerchem: {
    publisher: NATIONAL_LIBRARY,
    nameKey: 'vocabulary.holdingCollections.vanBerchem',
    locationKey: 'audioGuide.script.locations.vanBerchem',
    terms: OPEN_USE_TERMS,
    searchAlias: 'Max van Berchem',
  },
  spelterini: {
    publisher: NATIONAL_LIBRARY,
    nameKey: 'vocabulary.holdingCollections.spelterini',
    locationKey: 'audioGuide.script.locations.spelterini',
    terms: OPEN_USE_TERMS,
    searchAlias: 'Eduard Spelterini',
  },
  schwarzenbach: {
    publisher: NATIONAL_LIBRARY,
    nameKey: 'vocabulary.holdingCollections.schwarzenbach',
    locationKey: 'audioGuide.script.locations.schwarzenbach',
    terms: OPEN_USE_TERMS,
    searchAlias: 'Annemarie Schwarzenbach',
  },
};
