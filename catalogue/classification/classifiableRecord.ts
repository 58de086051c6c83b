import type { Work } from '../../src/domain/catalogue/work';

export interface ClassifiableRecord extends Pick<
  Work,
  'id' | 'source' | 'title' | 'catalogueText' | 'shelfMark'
> {
  /** The record's own place field, or an empty string. */
  depictedLocation: string;
}
