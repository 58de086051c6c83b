export type RegionLanguage = 'de' | 'fr' | 'it';

const FRENCH_SPEAKING_CANTONS = ['FR', 'GE', 'JU', 'NE', 'VD'];
/** The language boundary crosses the Rhône valley between Sierre and Salgesch. */
const VALAIS_LANGUAGE_BOUNDARY_LON = 7.56;

/** Returns the main language of `canton` at longitude `lon`. Without `lon`, Valais is German. */
export function getRegionLanguage(canton: string, lon?: number): RegionLanguage {
  if (canton === 'TI') return 'it';
  if (canton === 'VS' && lon !== undefined && lon < VALAIS_LANGUAGE_BOUNDARY_LON) return 'fr';
  return FRENCH_SPEAKING_CANTONS.includes(canton) ? 'fr' : 'de';
}
