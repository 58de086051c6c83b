import { type } from 'arktype';

import { isCantonCode } from '../catalogue/canton';
import {
  createPlace,
  type Place,
  PLACE_CATEGORIES,
  type PlaceCategory,
  type PlaceSourceId,
} from '../catalogue/place';
import { SWITZERLAND_BOUNDS } from '../map/bounds';
import { mapInTimeSlices } from '../time/mapInTimeSlices';
import { isIsoDate, type IsoDate } from '../time/zurichTime';

/** An inventory entry before validation. */
export interface PlaceRecord {
  id: string;
  /** Null when the inventory's types imply no category. Only curation makes it a place. */
  category: PlaceCategory | null;
  name: string;
  municipality?: string;
  canton: string;
  lat: number;
  lon: number;
  isApproximate?: boolean;
  description?: string;
}

export interface PlaceInventory {
  records: PlaceRecord[];
  /** The date of the inventory file. */
  date: IsoDate;
}

/** The project's own name and category of a place, which replace the inventory's. */
export type PlaceOverride = Pick<Place, 'id' | 'name' | 'category' | 'curation'>;

interface InvalidRecord {
  id: string;
  reason: string;
}

/** A publisher's typing error must not block a whole inventory. More errors mean a faulty export. */
const MAX_INVALID_RECORD_RATIO = 0.01;

/** The schema is built on demand, so that its compilation does not delay the app's launch. */
function createRecordValidator(
  sourceId: PlaceSourceId,
): (record: PlaceRecord & { updatedAt: IsoDate }) => Place | InvalidRecord {
  const [west, south, east, north] = SWITZERLAND_BOUNDS;
  const placeSchema = type({
    id: new RegExp(`^${sourceId}-\\d{1,12}$`),
    category: type.enumerated(...PLACE_CATEGORIES),
    name: '0 < string <= 500',
    municipality: 'string <= 200',
    // A union of the 26 codes takes several frames to compile.
    canton: type.string.narrow(isCantonCode),
    lat: type.number.atLeast(south).atMost(north),
    lon: type.number.atLeast(west).atMost(east),
    isApproximate: 'boolean',
    description: 'string <= 5000',
    updatedAt: type.string.narrow(isIsoDate),
  });

  return (record) => {
    const result = placeSchema({
      municipality: '',
      isApproximate: false,
      description: '',
      ...record,
    });
    return result instanceof type.errors
      ? { id: record.id, reason: result.summary }
      : createPlace(result);
  };
}

/**
 * Applies `overrides`, drops the records that still have no category and validates the others.
 * Rejects when more than 1% of them are invalid or an id is repeated.
 */
export async function convertInventoryToPlaces(
  sourceId: PlaceSourceId,
  { records, date }: PlaceInventory,
  overrides: readonly PlaceOverride[],
): Promise<{ places: Place[]; invalidRecords: InvalidRecord[] }> {
  const validateRecord = createRecordValidator(sourceId);
  const overridesById = new Map(
    overrides.map(({ id, name, category, curation }) => [id, { name, category, curation }]),
  );
  const results = await mapInTimeSlices(
    records.filter((record) => record.category !== null || overridesById.has(record.id)),
    (record) => validateRecord({ ...record, ...overridesById.get(record.id), updatedAt: date }),
  );
  const places = results.filter((result) => 'name' in result);
  const invalidRecords = results.filter((result) => 'reason' in result);

  const [firstInvalidRecord] = invalidRecords;
  if (firstInvalidRecord && invalidRecords.length > results.length * MAX_INVALID_RECORD_RATIO) {
    const { id, reason } = firstInvalidRecord;
    throw new Error(
      `Invalid place record ${id}: ${reason} (${invalidRecords.length} of ${results.length} are invalid)`,
    );
  }

  const duplicateCount = places.length - new Set(places.map((place) => place.id)).size;
  if (duplicateCount > 0) {
    throw new Error(`Inventory ${sourceId} has ${duplicateCount} duplicate place ids`);
  }
  return { places, invalidRecords };
}
