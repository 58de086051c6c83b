import '../../../test/mocks/mockTimeSlices';

import fc from 'fast-check';

import { LATER_TIME } from '../../../test/builders/libraryBuilders';
import {
  LIBRARY_EDITS,
  NEARLY_FULL_LIBRARY,
  TEXT_EDIT_MODES,
} from '../../../test/builders/libraryEdits';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { buildPickedBackup, buildPickedFile } from '../../../test/fakes/fakeBackupFiles';
import { CapacityError, TextLengthError } from '../../domain/library/errors';
import type { Database } from '../database';
import { exportBackup, importBackup, readLibraryContent } from './backup';

const RUN_COUNT = Number(process.env.TRANSFER_RUN_COUNT ?? 20);

/** Each edit has its own clock, which can be years ahead or behind, or tie with another. */
const edit = fc.record({
  libraryIndex: fc.nat(1),
  editName: fc.constantFrom(...Object.keys(LIBRARY_EDITS)),
  textEditMode: fc.constantFrom(...TEXT_EDIT_MODES),
  year: fc.constantFrom('2020', '2027', '2028', '2040'),
});

const rounds = fc.array(
  fc.record({ edits: fc.array(edit, { maxLength: 40, size: 'max' }), sourceIndex: fc.nat(1) }),
  { minLength: 1, maxLength: 4 },
);

function ignoreLimitError(error: unknown) {
  if (!(error instanceof CapacityError || error instanceof TextLengthError)) throw error;
}

async function openNearlyFullLibrary() {
  const database = await openTestLibrary();
  await importBackup(database, buildPickedBackup(NEARLY_FULL_LIBRARY));
  return database;
}

async function transferLibrary(source: Database, target: Database) {
  const { text } = await exportBackup(source, LATER_TIME);
  return Object.values(await importBackup(target, buildPickedFile(text)));
}

/** Lists the tokens that a user can see. A draft hides the text beneath it. */
async function listTokens(database: Database) {
  const content = await readLibraryContent(database);
  const journalEntries = content.journalEntries.map(({ text, draftText }) => draftText ?? text);
  return JSON.stringify({ ...content, journalEntries }).match(/<\d+>/g) ?? [];
}

/** Edits two copies of a library, and calls `checkTransfer` in a random direction after each round. */
function assertTransferProperty(
  seed: number,
  checkTransfer: (source: Database, target: Database) => Promise<void>,
) {
  const property = fc.asyncProperty(rounds, async (generatedRounds) => {
    const libraries = [await openNearlyFullLibrary(), await openNearlyFullLibrary()];
    let editCount = 0;
    for (const { edits, sourceIndex } of generatedRounds) {
      for (const { libraryIndex, editName, textEditMode, year } of edits) {
        editCount += 1;
        const context = {
          database: libraries[libraryIndex],
          now: new Date(year),
          token: `<${editCount}>`,
          textEditMode,
        };
        await LIBRARY_EDITS[editName](context).catch(ignoreLimitError);
      }
      await checkTransfer(libraries[sourceIndex], libraries[1 - sourceIndex]);
    }
  });
  return fc.assert(property, { seed, numRuns: RUN_COUNT, unbiased: true });
}

it('keeps every text, work and stop of both sides, and keeps or quotes every name', async () => {
  await assertTransferProperty(1, async (source, target) => {
    const expectedTokens = [...(await listTokens(source)), ...(await listTokens(target))];

    const changes = await transferLibrary(source, target);

    const droppedNames = changes.flatMap(({ conflicts }) =>
      conflicts.flatMap((conflict) => conflict.droppedNames),
    );
    const keptTokens = new Set([...(await listTokens(target)), ...droppedNames]);
    expect(expectedTokens.filter((token) => !keptTokens.has(token))).toEqual([]);
  });
});

it('changes nothing when a transfer is repeated', async () => {
  await assertTransferProperty(2, async (source, target) => {
    await transferLibrary(source, target);
    const expectedContent = await readLibraryContent(target);

    await transferLibrary(source, target);

    expect(await readLibraryContent(target)).toEqual(expectedContent);
  });
});

it('reaches a fixed point after three transfers in each direction', async () => {
  await assertTransferProperty(3, async (source, target) => {
    for (let count = 0; count < 3; count += 1) {
      await transferLibrary(source, target);
      await transferLibrary(target, source);
    }

    const changes = await transferLibrary(source, target);

    expect(changes.flatMap(({ added, updated }) => [...added, ...updated])).toEqual([]);
  });
});
