import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import BaseReorderableList from 'react-native-reorderable-list';

import { listCollections } from '../../src/storage/library/collectionRepository';
import { getExhibition } from '../../src/storage/library/exhibitionRepository';
import { listHistoryEntries } from '../../src/storage/library/historyRepository';
import { buildExhibition, buildWorkIds, EARLIER_TIME } from '../builders/libraryBuilders';
import { getListedTitles, renderWithLibrary } from '../controls/libraryControls';
import { openLink } from '../controls/systemEvents';
import { enterText, pressControl, renderApp } from '../renderApp';

const TIMESTAMP = EARLIER_TIME.toISOString();

describe('Library', () => {
  it('lists a work under Favourites after its favourite button is pressed', async () => {
    await renderWithLibrary('work/nb-2');

    await pressControl('Add to favourites');
    await openLink('library');
    await pressControl('Favourites, 1');

    await waitFor(() => expect(getListedTitles()).toEqual(['Blatt 2']));
  });

  it('removes a work from Favourites when it is unfavourited', async () => {
    const favourites = [{ workId: 'nb-2', createdAt: TIMESTAMP }];
    await renderWithLibrary('library/favourites', { favourites });

    await pressControl('Blatt 2');
    await pressControl('Remove from favourites');
    await openLink('library');
    await pressControl('Favourites, 0');

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });

  it('blocks a collection name of 61 characters with a length message', async () => {
    const { library } = await renderWithLibrary('library/collections');

    await pressControl('New collection');
    await enterText('Collection name', 'a'.repeat(61));
    await pressControl('Save');

    expect(screen.getByText('Too long. Use at most 60 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('a'.repeat(61));
    expect(await listCollections(library)).toEqual([]);
  });

  it('keeps the order after the third work of an exhibition is dragged to the top', async () => {
    const link = 'library/exhibitions/exhibition-1';
    const exhibitions = [buildExhibition({ workIds: buildWorkIds(3) })];
    const { services, library } = await renderWithLibrary(link, { exhibitions });
    await screen.findByLabelText('Reorder: Blatt 3');

    // Jest runs no native gesture. e2e/library.spec.ts performs the drag that emits this event.
    const list = screen.UNSAFE_getByType(BaseReorderableList);
    await act(async () => fireEvent(list, 'reorder', { from: 2, to: 0 }));
    await waitFor(async () => {
      expect((await getExhibition(library, 'exhibition-1')).workIds[0]).toBe('nb-3');
    });
    await renderApp({ services, link });

    await waitFor(() => expect(getListedTitles()).toEqual(['Blatt 3', 'Blatt 1', 'Blatt 2']));
  });

  it('holds the last 50 works, newest first, after the 51st is viewed', async () => {
    const historyEntries = buildWorkIds(50).map((workId) => ({ workId, viewedAt: TIMESTAMP }));
    const { library } = await renderWithLibrary('work/nb-51', { historyEntries });
    await screen.findByRole('heading', { name: 'Blatt 51' });

    await openLink('library');
    await pressControl('Show all', 'link');

    expect(await screen.findByText('50 works')).toBeOnTheScreen();
    expect(getListedTitles().slice(0, 2)).toEqual(['Blatt 51', 'Blatt 50']);
    expect((await listHistoryEntries(library)).at(-1).workId).toBe('nb-2');
  });
});
