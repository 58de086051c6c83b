import { strToU8, Zip, ZipDeflate } from 'fflate';

import {
  buildArchive,
  buildKgsObjectXml,
  buildTransferXml,
  KGS_MEMBER_NAME,
} from '../../../test/builders/inventoryArchives';
import { MAX_INFLATED_BYTES, readInventoryArchive } from './inventoryArchive';
import { findText } from './xmlRecordParser';

const XML = buildTransferXml([buildKgsObjectXml({ rawDescription: 'Château' })]);
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const ORIGINAL_SIZE_OFFSET = 24;

async function readRawDescriptions(archive: Uint8Array) {
  const rawDescriptions: string[] = [];
  await readInventoryArchive(archive, {
    KGS_Objekt: (object) => rawDescriptions.push(findText(object, 'Beschreibung')),
  });
  return rawDescriptions;
}

describe('readInventoryArchive', () => {
  it('returns the date in the name of the data member', async () => {
    const archive = buildArchive({ 'data/ID65.1_KGS_V2_2__20270315.xtf': XML });

    expect(await readInventoryArchive(archive, {})).toBe('2027-03-15');
  });

  it('ignores other members', async () => {
    const archive = buildArchive({ 'model.ili': 'INTERLIS <2.3', [KGS_MEMBER_NAME]: XML });

    expect(await readRawDescriptions(archive)).toEqual(['Château']);
  });

  it('reads a member that starts with a byte order mark', async () => {
    const archive = buildArchive({ [KGS_MEMBER_NAME]: `\ufeff${XML}` });

    expect(await readRawDescriptions(archive)).toEqual(['Château']);
  });

  it('decodes characters that span two chunks', async () => {
    const rawDescription = '’'.repeat(1500);
    const xml = buildTransferXml([buildKgsObjectXml({ rawDescription })]);

    const rawDescriptions = await readRawDescriptions(
      buildArchive({ [KGS_MEMBER_NAME]: xml }, { level: 0 }),
    );

    expect(rawDescriptions).toEqual([rawDescription]);
  });

  it('rejects a member that is not UTF-8', async () => {
    const archive = buildArchive({
      [KGS_MEMBER_NAME]: Uint8Array.from(Buffer.from(XML, 'latin1')),
    });

    await expect(readRawDescriptions(archive)).rejects.toThrow('not valid');
  });

  it('rejects a corrupted member that is still well-formed', async () => {
    const archive = Buffer.from(buildArchive({ [KGS_MEMBER_NAME]: XML }, { level: 0 }));
    archive.write('2700000', archive.indexOf('2600000'));

    await expect(readRawDescriptions(archive)).rejects.toThrow(
      `CRC-32 mismatch for ${KGS_MEMBER_NAME}`,
    );
  });

  it('reads a streamed archive, whose local headers have no checksum', async () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    const member = new ZipDeflate(KGS_MEMBER_NAME);
    zip.add(member);
    member.push(strToU8(XML), true);
    zip.end();

    expect(await readRawDescriptions(Buffer.concat(chunks))).toEqual(['Château']);
  });

  it('rejects an archive without a data member', async () => {
    const archive = buildArchive({ 'readme.txt': 'Moved' });

    await expect(readRawDescriptions(archive)).rejects.toThrow(
      'Archive has no member that matches',
    );
  });

  it('rejects a declared size past the limit without inflating', async () => {
    const members = { [KGS_MEMBER_NAME]: XML };
    const archive = Buffer.from(buildArchive(members, { level: 0 }));
    const sizeOffset = archive.indexOf(CENTRAL_HEADER_SIGNATURE) + ORIGINAL_SIZE_OFFSET;
    archive.writeUInt32LE(MAX_INFLATED_BYTES + 1, sizeOffset);

    await expect(readRawDescriptions(archive)).rejects.toThrow(
      'Inflated archive exceeds the limit',
    );
  });
});
