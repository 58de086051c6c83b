import '../../../test/mocks/mockTimeSlices';

import fc from 'fast-check';

import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { buildPickedFile } from '../../../test/fakes/fakeBackupFiles';
import { VERSION_2_BACKUP_TEXT } from '../../../test/fixtures/version-2/content';
import { BackupError } from '../../domain/library/errors';
import { validateContent } from '../../domain/library/validateContent';
import { importBackup, readLibraryContent } from './backup';

const MUTATION_COUNT = Number(process.env.MUTATION_COUNT ?? 300);
const RUN_TIMEOUT_MS = 10_000;

const originalText = JSON.stringify(JSON.parse(VERSION_2_BACKUP_TEXT));
const offset = fc.nat(originalText.length - 1);

function replaceRange(startIndex: number, length: number, replacement: string) {
  return originalText.slice(0, startIndex) + replacement + originalText.slice(startIndex + length);
}

const truncation = offset.map((length) => originalText.slice(0, length));

const bitFlip = fc.tuple(offset, fc.nat(7)).map(([byteIndex, bitIndex]) => {
  const bytes = Buffer.from(originalText);
  bytes[byteIndex] ^= 1 << bitIndex;
  return bytes.toString();
});

const rangeReplacement = fc
  .tuple(offset, fc.nat(40), fc.string({ unit: 'binary' }))
  .map((range) => replaceRange(...range));

// These mutations keep the JSON well-formed, so they reach the schema and the database.
const SCALAR_VALUE = /(?<=":)("[^"\\]*"|\w+)/g;
const INNERMOST_CONTAINER = /[[{][^[\]{}]*[\]}]/g;
const valueReplacement = fc
  .tuple(
    fc.constantFrom(
      ...originalText.matchAll(SCALAR_VALUE),
      ...originalText.matchAll(INNERMOST_CONTAINER),
    ),
    fc.oneof(fc.json(), fc.constantFrom('1e999', '-0', '""', '"\\ud800"', '"\\u0000"', '"nb-1"')),
  )
  .map(([match, json]) => replaceRange(match.index, match[0].length, json));

it('imports a mutated file as a valid library, or rejects it and changes nothing', async () => {
  const mutatedText = fc.oneof(truncation, bitFlip, rangeReplacement, valueReplacement);

  await fc.assert(
    fc.asyncProperty(mutatedText, async (text) => {
      const database = await openTestLibrary();
      await importBackup(database, buildPickedFile(originalText));
      const initialContent = await readLibraryContent(database);

      const [result] = await Promise.allSettled([importBackup(database, buildPickedFile(text))]);

      const content = await readLibraryContent(database);
      await database.close();
      if (result.status === 'rejected') {
        expect(result.reason).toBeInstanceOf(BackupError);
        expect(content).toEqual(initialContent);
      } else {
        expect(await validateContent(content)).toEqual(content);
      }
    }),
    { seed: 1, numRuns: MUTATION_COUNT, timeout: RUN_TIMEOUT_MS, unbiased: true },
  );
});
