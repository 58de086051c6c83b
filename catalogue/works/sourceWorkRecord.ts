import type { Work } from '../../src/domain/catalogue/work';

type ImageField = 'colour' | 'thumbHash' | 'bundled' | 'hasCaption';
type DerivedField = 'artistIds' | 'canton' | 'placeId' | 'themes' | ImageField;

/** The result of each source's reader: a work before artists are resolved and fields derived. */
export interface SourceWorkRecord extends Omit<Work, DerivedField> {
  /** As the source spells them. The principal artist is first. */
  artistNames: string[];
  commonsFileName: string;
  depictedLocation: string;
  isBlackAndWhite: boolean;
}
