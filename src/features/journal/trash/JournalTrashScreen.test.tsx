import { screen, waitFor } from '@testing-library/react-native';

import { buildJournalEntry, EARLIER_TIME } from '../../../../test/builders/libraryBuilders';
import { renderWithLibrary } from '../../../../test/controls/libraryControls';
import { enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { listJournalEntries } from '../../../storage/library/journalRepository';
import { listTrashedEntries } from '../../../storage/library/journalTrashRepository';

async function openEntry() {
  const context = await renderWithLibrary('library/journal', {
    journalEntries: [buildJournalEntry()],
  });
  await pressControl('1 May 2026, Mist on the lake.');
  return context;
}

function deleteEntry() {
  return pressControl('Delete entry');
}

async function emptyEntry() {
  await enterText('Your notes', '');
  await pressControl('Done');
}

it.each([
  ['a deleted', deleteEntry],
  ['an emptied', emptyEntry],
])('restores %s entry', async (_, removeEntry) => {
  const { library } = await openEntry();
  await removeEntry();
  await pressControl('Recently deleted, 1');

  await pressControl('Restore');

  await screen.findByText('No deleted entries');
  expect(await listJournalEntries(library)).toMatchObject([{ text: 'Mist on the lake.' }]);
});

it('deletes an entry permanently', async () => {
  const { library } = await openEntry();
  await deleteEntry();
  await pressControl('Recently deleted, 1');

  await pressControl('Delete for good');

  await screen.findByText('No deleted entries');
  expect(await listJournalEntries(library)).toEqual([]);
});

it('deletes an expired entry at the next launch', async () => {
  const { library, services } = await openEntry();
  await deleteEntry();
  await screen.findByText('Recently deleted');

  services.clock.setCurrentTime('2027-02-07T10:00:00Z');
  await renderApp({ services });

  await waitFor(async () => expect(await listTrashedEntries(library, EARLIER_TIME)).toEqual([]));
});
