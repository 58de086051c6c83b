import { fast as approximateProjection } from 'swissgrid';

import type { Coordinates } from '../../domain/map/coordinates';
import { findText, type XmlElement } from './xmlRecordParser';

export type InventoryLanguage = 'de' | 'fr' | 'it';

const FRENCH_SPEAKING_CANTONS = ['FR', 'GE', 'JU', 'NE', 'VD'];
/** The language boundary crosses the Rhône valley between Sierre and Salgesch. */
const VALAIS_LANGUAGE_BOUNDARY_LON = 7.56;

/** Five decimals are about one metre. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

/** Converts the LV95 point in `element`. A missing ordinate gives NaN, which fails validation. */
export function readCoordinates(element: XmlElement | undefined): Coordinates {
  const easting = Number.parseFloat(findText(element, 'C1'));
  const northing = Number.parseFloat(findText(element, 'C2'));
  if (![easting, northing].every(Number.isFinite)) return { lat: Number.NaN, lon: Number.NaN };
  const [lon, lat] = approximateProjection.unproject([easting, northing]);
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/** Returns the main language of a place's region, which is the language of its type labels. */
export function getRegionLanguage(canton: string, { lon }: Coordinates): InventoryLanguage {
  if (canton === 'TI') return 'it';
  if (canton === 'VS') return lon < VALAIS_LANGUAGE_BOUNDARY_LON ? 'fr' : 'de';
  return FRENCH_SPEAKING_CANTONS.includes(canton) ? 'fr' : 'de';
}
