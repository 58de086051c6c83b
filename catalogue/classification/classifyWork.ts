import type { Gazetteer } from './gazetteer';
import { isCantonCode } from '../../src/domain/canton';
import type { Place } from '../../src/domain/place';
import type { Work } from '../../src/domain/work';

export interface ClassifiableRecord extends Pick<
  Work,
  'id' | 'source' | 'title' | 'catalogueText' | 'shelfMark'
> {
  /** The record's own place field, or an empty string. */
  depictedLocation: string;
}

export type Classification = Pick<Work, 'canton' | 'themes' | 'placeId'>;

export function createWorkClassifier(
  gazetteer: Gazetteer,
  places: Place[],
): (record: ClassifiableRecord) => Classification {
  return (record) => {
    const code = /^GS-GRAF-ANSI-([A-Z]{2})-/.exec(record.shelfMark)?.[1] ?? '';
    return { canton: isCantonCode(code) ? code : null, themes: [], placeId: null };
  };
}
