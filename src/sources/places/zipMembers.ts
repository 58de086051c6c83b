import { type UnzipFileInfo, unzipSync, ZipPassThrough } from 'fflate';

export interface ZipMember extends Pick<UnzipFileInfo, 'name' | 'originalSize'> {
  /** The CRC-32 of the inflated content, as a signed integer. */
  checksum: number;
}

const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const SIGNATURE_FIRST_BYTE = 0x50;
const CENTRAL_HEADER_BYTES = 46;
const CHECKSUM_OFFSET = 16;

/** Returns the offset of the last central directory header that ends before `endOffset`. */
function findCentralHeader(archive: Uint8Array, view: DataView, endOffset: number): number {
  let offset = endOffset - CENTRAL_HEADER_BYTES;
  while (offset > 0) {
    if (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) return offset;
    offset = archive.lastIndexOf(SIGNATURE_FIRST_BYTE, offset - 1);
  }
  throw new Error(`Archive has no central directory header before offset ${endOffset}`);
}

/** Reads the central directory, and inflates nothing. */
export function listZipMembers(archive: Uint8Array): ZipMember[] {
  const files: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(file) {
      files.push(file);
      return false;
    },
  });

  // fflate neither verifies nor returns checksums. The headers end the archive, in the same order.
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const members: ZipMember[] = [];
  let headerOffset = archive.length;
  for (const { name, originalSize } of files.reverse()) {
    headerOffset = findCentralHeader(archive, view, headerOffset);
    const checksum = view.getInt32(headerOffset + CHECKSUM_OFFSET, true);
    members.push({ name, originalSize, checksum });
  }
  return members.reverse();
}

/** Returns a function that takes a member's inflated chunks, and throws on a mismatch. */
export function createChecksumVerifier({
  name,
  checksum,
}: ZipMember): (chunk: Uint8Array, isFinal: boolean) => void {
  // This stream is the only public interface to fflate's CRC-32.
  const stream = new ZipPassThrough(name);
  stream.ondata = (_error, _chunk, isFinal) => {
    if (isFinal && stream.crc !== checksum) {
      throw new Error(`CRC-32 mismatch for ${name}: expected ${checksum}, got ${stream.crc}`);
    }
  };
  return (chunk, isFinal) => stream.push(chunk, isFinal);
}
