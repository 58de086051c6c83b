import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJournalEntry } from '../../../test/builders/libraryBuilders';
import { doubleTapControl, renderWithLibrary } from '../../../test/controls/libraryControls';
import { enterText, pressControl } from '../../../test/renderApp';
import { listJournalEntries } from '../../storage/library/journalRepository';
import { List } from '../../ui/lists/List';

const LINK = 'library/journal';

describe('Journal', () => {
  it.each([
    [{ workId: 'nb-2' }, '1 May 2026, Blatt 2, Mist on the lake.'],
    [{ placeId: 'kgs-1' }, '1 May 2026, Schloss Testberg, Mist on the lake.'],
    [{ draftText: 'Fog' }, '1 May 2026, Fog, Too long; saved as a draft'],
  ])('lists an entry with %j', async (overrides, expectedLabel) => {
    await renderWithLibrary(LINK, { journalEntries: [buildJournalEntry(overrides)] });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each(['workId', 'placeId'])('keeps both texts when a missing %s is removed', async (field) => {
    const texts = { text: 'Snow', draftText: 'a'.repeat(5001) };
    const journalEntries = [buildJournalEntry({ ...texts, [field]: 'missing' })];
    const { library } = await renderWithLibrary(LINK, { journalEntries });

    await pressControl('Remove');

    await waitFor(() => expect(screen.queryByText('No longer available')).not.toBeOnTheScreen());
    expect(await listJournalEntries(library)).toMatchObject([{ ...texts, [field]: null }]);
  });

  it('shows an edit after the editor closes', async () => {
    await renderWithLibrary(LINK, { journalEntries: [buildJournalEntry()] });
    await pressControl('Mist on the lake.');

    await enterText('Your notes', 'Snow');
    await pressControl('Done');

    expect(await screen.findByLabelText('1 May 2026, Snow')).toBeOnTheScreen();
  });

  it('opens one editor on a double tap', async () => {
    await renderWithLibrary(LINK);

    await doubleTapControl('Write a journal entry');
    await pressControl('Done');

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });

  it('loads older entries at the end of the list', async () => {
    const journalEntries = Array.from({ length: 101 }, (_, index) =>
      buildJournalEntry({ id: `entry-${index}`, text: `Day ${index}` }),
    );
    await renderWithLibrary(LINK, { journalEntries });
    await screen.findByText('Day 100');
    const list = screen.UNSAFE_getAllByType(List).at(-1);

    await act(async () => fireEvent(list, 'endReached'));

    await waitFor(() => expect(list.props.data.at(-1).text).toBe('Day 0'));
  });
});
