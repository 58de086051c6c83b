type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Skips a value of another type, which the validation then rejects. */
function listObjects(list: unknown): JsonObject[] {
  return Array.isArray(list) ? list.filter(isJsonObject) : [];
}

function upgradeToVersion2(library: JsonObject): void {
  for (const exhibition of listObjects(library.exhibitions)) exhibition.workNotes = [];
  for (const plan of listObjects(library.dayPlans)) {
    for (const stop of listObjects(plan.stops))
      Object.assign(stop, { kind: 'place', title: '', note: '' });
    Object.assign(plan, {
      origin: null,
      destination: null,
      legDurations: [],
      tourId: null,
      // Version 1 does not record whether the plan was exported.
      eventSearchDates: [plan.date],
    });
  }
}

/** The function at index n converts version n + 1 to the next. Never edit a released one. */
const UPGRADES = [upgradeToVersion2];

export const BACKUP_VERSION = UPGRADES.length + 1;

/**
 * Converts the unvalidated `library` of a file with the given `version` to `BACKUP_VERSION`. It
 * mutates `library`, because a copy of a file at the size limit would exhaust the heap.
 */
export function upgradeBackup(library: unknown, version: number): void {
  if (!isJsonObject(library)) return;
  for (const upgradeLibrary of UPGRADES.slice(version - 1)) upgradeLibrary(library);
}
