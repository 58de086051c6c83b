import type { Place } from '../place';
import { normalizeText } from './normalizeText';

/** The values of the three columns of a full-text index, from the highest rank to the lowest. */
export interface SearchText {
  searchName: string;
  searchAliases: string;
  searchContext: string;
}

export function buildPlaceSearchText(place: Place): SearchText {
  return {
    searchName: normalizeText(place.name),
    searchAliases: '',
    searchContext: normalizeText(place.municipality),
  };
}
