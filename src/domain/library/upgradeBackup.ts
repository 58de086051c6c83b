type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns a value of another type unchanged, for the validation to reject. */
function mapObjects(list: unknown, mapObject: (object: JsonObject) => JsonObject): unknown {
  if (!Array.isArray(list)) return list;
  return list.map((item: unknown) => (isJsonObject(item) ? mapObject(item) : item));
}

function upgradeToVersion2(library: JsonObject): JsonObject {
  return {
    ...library,
    exhibitions: mapObjects(library.exhibitions, (exhibition) => ({
      ...exhibition,
      workNotes: [],
    })),
    dayPlans: mapObjects(library.dayPlans, (plan) => ({
      ...plan,
      stops: mapObjects(plan.stops, (stop) => ({ ...stop, kind: 'place', title: '', note: '' })),
      origin: null,
      destination: null,
      legDurations: [],
      tourId: null,
      // Version 1 does not record whether the plan was exported.
      eventSearchDates: [plan.date],
    })),
  };
}

/** The function at index n converts version n + 1 to the next. Never edit a released one. */
const UPGRADES = [upgradeToVersion2];

export const BACKUP_VERSION = UPGRADES.length + 1;

/** Converts the unvalidated `library` of a file with the given `version` to `BACKUP_VERSION`. */
export function upgradeBackup(library: unknown, version: number): unknown {
  if (!isJsonObject(library)) return library;
  return UPGRADES.slice(version - 1).reduce((content, upgrade) => upgrade(content), library);
}
