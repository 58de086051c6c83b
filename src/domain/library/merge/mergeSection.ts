import { mapInTimeSlices } from '../../time/mapInTimeSlices';
import type { Resolution } from './resolution';

/** A record that the user should look at after the import. */
export interface MergeConflict<LibraryRecord> {
  record: LibraryRecord;
  hasJoinedTexts: boolean;
  /** True for a new record that holds what exceeded the limits of another one. */
  isOverflow: boolean;
  droppedNames: string[];
}

export interface SectionChanges<LibraryRecord> {
  added: LibraryRecord[];
  updated: LibraryRecord[];
  conflicts: MergeConflict<LibraryRecord>[];
}

export interface MergedSection<LibraryRecord, Overflow> {
  changes: SectionChanges<LibraryRecord>;
  /** The whole section, with `changes` applied. */
  records: LibraryRecord[];
  overflows: Overflow[];
}

export async function mergeSection<LibraryRecord, Overflow>(
  localRecords: LibraryRecord[],
  importedRecords: Iterable<LibraryRecord>,
  getKey: (record: LibraryRecord) => string,
  mergeRecord: (
    local: LibraryRecord,
    imported: LibraryRecord,
  ) => Resolution<LibraryRecord, Overflow>,
): Promise<MergedSection<LibraryRecord, Overflow>> {
  const recordsByKey = new Map(localRecords.map((record) => [getKey(record), record]));
  const changes: SectionChanges<LibraryRecord> = { added: [], updated: [], conflicts: [] };
  const overflows: Overflow[] = [];

  function importRecord(imported: LibraryRecord): LibraryRecord {
    const local = recordsByKey.get(getKey(imported));
    if (local === undefined) {
      changes.added.push(imported);
      return imported;
    }
    const {
      record,
      overflow,
      hasJoinedTexts = false,
      droppedNames = [],
    } = mergeRecord(local, imported);
    // An unchanged `record` is a copy of `local`, so its keys have the same order.
    if (JSON.stringify(record) !== JSON.stringify(local)) changes.updated.push(record);
    if (hasJoinedTexts || droppedNames.length > 0) {
      changes.conflicts.push({ record, hasJoinedTexts, isOverflow: false, droppedNames });
    }
    if (overflow) overflows.push(overflow);
    return record;
  }

  await mapInTimeSlices(importedRecords, (record) =>
    recordsByKey.set(getKey(record), importRecord(record)),
  );
  return { changes, records: [...recordsByKey.values()], overflows };
}

/** The overflow records of `id` have the ids `id~2`, `id~3` and so on. */
function getOriginalId(id: string): string {
  return id.replace(/~\d+$/, '');
}

function getUnusedOverflowId(originalId: string, relatedRecords: { id: string }[]): string {
  const usedIds = new Set(relatedRecords.map(({ id }) => id));
  let number = 2;
  while (usedIds.has(`${originalId}~${number}`)) number += 1;
  return `${originalId}~${number}`;
}

/**
 * Returns `changes` with a new record for each overflow. `subtractRecord` removes what the original
 * record and its earlier overflow records hold, so that a second import adds nothing.
 */
export function addOverflowRecords<LibraryRecord extends { id: string }>(
  { changes, records, overflows }: MergedSection<LibraryRecord, LibraryRecord>,
  subtractRecord: (overflow: LibraryRecord, other: LibraryRecord) => LibraryRecord | null,
): SectionChanges<LibraryRecord> {
  const recordsByOriginalId = new Map<string, LibraryRecord[]>(
    overflows.map(({ id }) => [getOriginalId(id), []]),
  );
  for (const record of records) recordsByOriginalId.get(getOriginalId(record.id))?.push(record);

  const conflicts: MergeConflict<LibraryRecord>[] = [];
  for (const overflow of overflows) {
    const originalId = getOriginalId(overflow.id);
    const relatedRecords = recordsByOriginalId.get(originalId) ?? [];
    let remainder: LibraryRecord | null = overflow;
    for (const related of relatedRecords) remainder &&= subtractRecord(remainder, related);
    if (!remainder) continue;
    const record = { ...remainder, id: getUnusedOverflowId(originalId, relatedRecords) };
    relatedRecords.push(record);
    conflicts.push({ record, hasJoinedTexts: false, isOverflow: true, droppedNames: [] });
  }
  return {
    added: [...changes.added, ...conflicts.map(({ record }) => record)],
    updated: changes.updated,
    conflicts: [...changes.conflicts, ...conflicts],
  };
}
