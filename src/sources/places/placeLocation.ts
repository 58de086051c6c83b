import { fast as approximateProjection } from 'swissgrid';

import type { Coordinates } from '../../domain/map/coordinates';
import { findText, type XmlElement } from './xmlRecordParser';

/** Five decimals are about one metre. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

export function convertLv95Point(easting: number, northing: number): Coordinates {
  const [lon, lat] = approximateProjection.unproject([easting, northing]);
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/** Converts the LV95 point in `element`. A missing ordinate gives NaN, which fails validation. */
export function readCoordinates(element: XmlElement | undefined): Coordinates {
  const easting = Number.parseFloat(findText(element, 'C1'));
  const northing = Number.parseFloat(findText(element, 'C2'));
  if (![easting, northing].every(Number.isFinite)) return { lat: Number.NaN, lon: Number.NaN };
  return convertLv95Point(easting, northing);
}
