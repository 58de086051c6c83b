import { createPlace, type Place } from '../../src/domain/catalogue/place';
import { SOURCE_FILE_NAMES, type SourceFiles } from '../sources/sourceFiles';
import { evaluateOpeningHours } from './evaluateOpeningHours';
import { EXTRACT_DATE, type ExtractRow, parseExtract } from './extract';
import { type CurrentTags, OVERPASS_FILE_NAME, parseOverpassResponse } from './overpass';
import { parsePhotograph, parseSummary, parseWebsite } from './visitorFields';

function convertRow(row: ExtractRow, currentTags: CurrentTags | undefined): Place {
  const isMuseum = row.r === 'museen';
  // Hours that were removed from OpenStreetMap are outdated, so the extract's do not replace them.
  const { date, hours } = currentTags ?? { date: EXTRACT_DATE, hours: row.hours };
  return {
    ...createPlace({
      id: `osm-${row.id}`,
      category: isMuseum ? 'museum' : 'castle',
      name: row.name,
      municipality: row.ort ?? '',
      canton: row.kt,
      lat: row.lat,
      lon: row.lng,
      isApproximate: false,
      description: '',
      updatedAt: date,
    }),
    website: parseWebsite(currentTags?.website) ?? parseWebsite(row.web),
    openingHours: hours
      ? evaluateOpeningHours(hours, { canton: row.kt, dataDate: date, isMuseum })
      : null,
    hasFee: row.fee ?? null,
    isWheelchairAccessible: row.wheel ?? null,
    photograph: parsePhotograph(row.img),
    summary: parseSummary(row.text, row.wiki),
  };
}

/** Returns one place for each museum and castle of the extract, and none without the extract. */
export function readOpenStreetMapPlaces(files: SourceFiles): Place[] {
  const extract = files.get(SOURCE_FILE_NAMES.openStreetMap);
  if (!extract) return [];
  const overpassResponse = files.get(OVERPASS_FILE_NAME);
  const tagsById = overpassResponse && parseOverpassResponse(overpassResponse);
  return parseExtract(extract).map((row) => convertRow(row, tagsById?.get(row.id)));
}
