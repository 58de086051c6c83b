import { HOLDING_COLLECTIONS, type HoldingCollection, type Publisher } from './holdingCollection';
import type { HoldingCollectionId, Work, WorkSourceId } from './work';

/** Only a source that is a holding collection has a `nameKey` and a `locationKey`. */
interface WorkSource extends Partial<HoldingCollection> {
  publisher: Publisher;
}

const WIKIDATA: Publisher = {
  id: 'wikidata',
  nameKey: 'vocabulary.institutions.wikidata',
  buildRecordUrl: ({ id }) => `https://www.wikidata.org/wiki/${id.replace(/^wd-/, '')}`,
};

const FEDERAL_ART_COLLECTIONS: Publisher = {
  id: 'kdb',
  nameKey: 'vocabulary.institutions.federalArt',
  buildRecordUrl: ({ recordUrl = 'https://kdb.e-pics.ethz.ch' }) => recordUrl,
};

const WIKIMEDIA_COMMONS: Publisher = {
  id: 'commons',
  nameKey: 'vocabulary.institutions.commons',
  buildRecordUrl: ({ recordUrl = 'https://commons.wikimedia.org' }) => recordUrl,
};

export const WORK_SOURCES: Record<WorkSourceId, WorkSource> = {
  ...HOLDING_COLLECTIONS,
  wikidata: { publisher: WIKIDATA },
  federalArt: { publisher: FEDERAL_ART_COLLECTIONS },
  commons: { publisher: WIKIMEDIA_COMMONS },
};

/** Returns the URL of the publisher's page about `work`. */
export function getRecordUrl(work: Work): string {
  return WORK_SOURCES[work.source].publisher.buildRecordUrl(work);
}

export function isHoldingCollectionId(id: string): id is HoldingCollectionId {
  return Object.hasOwn(HOLDING_COLLECTIONS, id);
}

/** Returns the holder's term for `work.shelfMark`. */
export function getShelfMarkField({ source }: Work): 'shelfMark' | 'inventoryNumber' {
  return isHoldingCollectionId(source) ? 'shelfMark' : 'inventoryNumber';
}
