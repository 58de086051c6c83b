import { Unzip, type UnzipFile, UnzipInflate } from 'fflate';

import { mapInTimeSlices } from '../../domain/time/mapInTimeSlices';
import type { IsoDate } from '../../domain/time/zurichTime';
import { createXmlRecordParser, type RecordHandlers } from './xmlRecordParser';
import { createChecksumVerifier, listZipMembers, type ZipMember } from './zipMembers';

export const MAX_INFLATED_BYTES = 200_000_000;

/** The inventories compress about 17:1, so one chunk is about 17 kB of XML. */
const CHUNK_BYTES = 1024;
const DATA_MEMBER_PATTERN = /(\d{4})(\d{2})(\d{2})[^/]*\.xtf$/;
const CATALOGUE_MEMBER_PATTERN = /Catalogues[^/]*\.xml$/;

function isInventoryMember(memberName: string): boolean {
  return DATA_MEMBER_PATTERN.test(memberName) || CATALOGUE_MEMBER_PATTERN.test(memberName);
}

function assertInflatedSize(byteCount: number): void {
  if (byteCount > MAX_INFLATED_BYTES) {
    throw new Error(`Inflated archive exceeds the limit of ${MAX_INFLATED_BYTES} bytes`);
  }
}

/** Reads only the central directory, so a truncated or oversized archive is rejected early. */
function listInventoryMembers(archive: Uint8Array): ZipMember[] {
  const members = listZipMembers(archive).filter(({ name }) => isInventoryMember(name));
  assertInflatedSize(members.reduce((byteCount, member) => byteCount + member.originalSize, 0));
  return members;
}

function getInventoryDate(memberNames: string[]): IsoDate {
  for (const memberName of memberNames) {
    const match = DATA_MEMBER_PATTERN.exec(memberName);
    if (match) return match.slice(1).join('-');
  }
  throw new Error(`Archive has no member that matches ${DATA_MEMBER_PATTERN}`);
}

function* splitIntoChunks(archive: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    yield archive.subarray(offset, offset + CHUNK_BYTES);
  }
}

/**
 * Passes each record in an inventory's ZIP archive to `handlers`, and returns the date in the data
 * member's name. Inflates and parses in chunks, yielding to the event loop between them.
 */
export async function readInventoryArchive(
  archive: Uint8Array,
  handlers: RecordHandlers,
): Promise<IsoDate> {
  const unreadMembers = new Map(
    listInventoryMembers(archive).map((member) => [member.name, member]),
  );
  const date = getInventoryDate([...unreadMembers.keys()]);
  let inflatedByteCount = 0;

  function readMember(file: UnzipFile): void {
    const member = unreadMembers.get(file.name);
    if (!member) return;
    const verifyChunk = createChecksumVerifier(member);
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const parser = createXmlRecordParser(handlers);
    file.ondata = (error, bytes, isFinal) => {
      if (error) throw error;
      // The sizes in the central directory can be false.
      inflatedByteCount += bytes.length;
      assertInflatedSize(inflatedByteCount);
      verifyChunk(bytes, isFinal);
      parser.writeChunk(decoder.decode(bytes, { stream: !isFinal }));
      if (!isFinal) return;
      parser.endDocument();
      unreadMembers.delete(member.name);
    };
    file.start();
  }

  const unzip = new Unzip(readMember);
  unzip.register(UnzipInflate);
  await mapInTimeSlices(splitIntoChunks(archive), (chunk) => unzip.push(chunk));

  if (unreadMembers.size > 0) {
    throw new Error(`Archive has incomplete members: ${[...unreadMembers.keys()].join(', ')}`);
  }
  return date;
}
