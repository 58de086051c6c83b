import { screen, waitFor } from '@testing-library/react-native';

import { buildJournalEntry } from '../../../test/builders/libraryBuilders';
import { doubleTapControl, renderWithLibrary } from '../../../test/controls/libraryControls';
import { setAppState } from '../../../test/controls/systemEvents';
import { simulateFullDisk } from '../../../test/database/simulateFullDisk';
import { enterText, pressControl } from '../../../test/renderApp';
import { listJournalEntries } from '../../storage/library/journalRepository';

const LINK = 'library/journal/entry-1';
const TOO_LONG_TEXT = 'a'.repeat(5001);

function renderStoredEntry(overrides = {}) {
  return renderWithLibrary(LINK, { journalEntries: [buildJournalEntry(overrides)] });
}

function expectStoredEntries(library, expectedEntries) {
  return waitFor(async () => {
    expect(await listJournalEntries(library)).toMatchObject(expectedEntries);
  });
}

afterEach(() => jest.useRealTimers());

describe('Journal editor', () => {
  it('saves a new entry under today’s date without a button', async () => {
    const { library } = await renderWithLibrary(LINK);

    await enterText('Your notes', 'Snow');

    await expectStoredEntries(library, [{ date: '2027-01-07', text: 'Snow' }]);
  });

  it('saves without a timer when the app enters the background', async () => {
    jest.useFakeTimers();
    const { library } = await renderWithLibrary(LINK);
    await enterText('Your notes', 'Snow');

    await setAppState('background');

    expect(await listJournalEntries(library)).toMatchObject([{ text: 'Snow' }]);
  });

  it('shows a new entry on its work after going back', async () => {
    await renderWithLibrary('work/nb-2');
    await pressControl('Write a journal entry');

    await enterText('Your notes', 'Snow');
    await pressControl('Done');

    expect(await screen.findByLabelText('7 January 2027, Snow')).toBeOnTheScreen();
  });

  it('closes one screen on a double tap with unsaved text', async () => {
    await renderWithLibrary('library/journal');
    await pressControl('Write a journal entry');
    await enterText('Your notes', 'Snow');

    await doubleTapControl('Done');

    expect(await screen.findByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
  });

  it('stores nothing for an unedited new entry', async () => {
    const { library } = await renderWithLibrary(`${LINK}?workId=nb-2`);

    await pressControl('Done');

    expect(await listJournalEntries(library)).toEqual([]);
  });

  it('drops a new entry whose text is erased again', async () => {
    const { library } = await renderWithLibrary(LINK);
    await enterText('Your notes', 'S');
    await screen.findByLabelText('Delete entry');

    await enterText('Your notes', '');

    await expectStoredEntries(library, []);
  });

  it('saves another date', async () => {
    const { library } = await renderStoredEntry();

    await enterText('Date', '2026-12-24');

    await expectStoredEntries(library, [{ date: '2026-12-24', text: 'Mist on the lake.' }]);
  });

  it.each([
    ['Link a work', 'Title, artist or theme', 'Blatt 42', { workId: 'nb-42' }],
    ['Link a place', 'Name or municipality', 'Schloss Testberg', { placeId: 'kgs-1' }],
  ])('saves the search result selected under "%s"', async (button, field, name, expected) => {
    const { library } = await renderStoredEntry();

    await pressControl(button);
    await enterText(field, name);
    await pressControl(name);

    await expectStoredEntries(library, [expected]);
  });

  it('keeps text past the limit as a draft', async () => {
    const { library } = await renderStoredEntry();

    await enterText('Your notes', TOO_LONG_TEXT);

    await expectStoredEntries(library, [{ text: 'Mist on the lake.', draftText: TOO_LONG_TEXT }]);
  });

  it('reopens a draft with its length message', async () => {
    await renderStoredEntry({ draftText: TOO_LONG_TEXT });

    expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue(TOO_LONG_TEXT);
    expect(screen.getByText(/^Too long\. Use at most/)).toBeOnTheScreen();
  });

  it('saves the unsaved text on a retry after a failed write', async () => {
    const { library } = await renderWithLibrary(LINK);
    const freeDiskSpace = await simulateFullDisk(library);
    await enterText('Your notes', 'Snow');
    await screen.findByText(/could not be saved/);

    await freeDiskSpace();
    await pressControl('Try again');

    await expectStoredEntries(library, [{ text: 'Snow' }]);
  });

  it('stays open when the user declines to discard text that cannot be saved', async () => {
    const { dialogs, library } = await renderWithLibrary(LINK);
    await simulateFullDisk(library);
    dialogs.requestConfirmation.mockResolvedValue(false);

    await enterText('Your notes', 'Snow');
    await pressControl('Done');

    await waitFor(() => expect(dialogs.requestConfirmation).toHaveBeenCalledTimes(1));
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue('Snow');
  });

  it.each(['workId', 'placeId'])('keeps the text when a missing %s is removed', async (field) => {
    const { library } = await renderStoredEntry({ [field]: 'missing' });
    await screen.findByText('No longer available');

    await pressControl('Remove');

    await expectStoredEntries(library, [{ [field]: null, text: 'Mist on the lake.' }]);
  });

  it('deletes an entry together with its unsaved change', async () => {
    const { library } = await renderStoredEntry();
    await enterText('Your notes', 'Snow');

    await pressControl('Delete entry');

    await waitFor(() => expect(screen.queryByLabelText('Your notes')).toBeNull());
    expect(await listJournalEntries(library)).toEqual([]);
  });

  it('keeps an entry when its deletion is declined', async () => {
    const { library, dialogs } = await renderStoredEntry();
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Delete entry');

    expect(await listJournalEntries(library)).toHaveLength(1);
  });

  it('returns to the open editor when its entry is opened from the linked work', async () => {
    await renderStoredEntry({ workId: 'nb-2' });
    await pressControl('Blatt 2');

    await pressControl('1 May 2026, Mist on the lake.');

    await screen.findByLabelText('Your notes');
    expect(screen.getAllByLabelText('Your notes', { includeHiddenElements: true })).toHaveLength(1);
  });
});
