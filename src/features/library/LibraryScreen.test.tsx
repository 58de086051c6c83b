import { screen, waitFor } from '@testing-library/react-native';

import { buildWorkIds, EARLIER_TIME } from '../../../test/builders/libraryBuilders';
import { getListedTitles, renderWithLibrary } from '../../../test/controls/libraryControls';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';
import { listHistoryEntries } from '../../storage/library/historyRepository';
import { openLibrary } from '../../storage/library/openLibrary';

const TIMESTAMP = EARLIER_TIME.toISOString();

function buildHistory(workIds) {
  return { historyEntries: workIds.map((workId) => ({ workId, viewedAt: TIMESTAMP })) };
}

function buildFavourites(workIds) {
  return { favourites: workIds.map((workId) => ({ workId, createdAt: TIMESTAMP })) };
}

describe('Library tab', () => {
  it.each(['Favourites', 'Collections', 'Exhibitions', 'Journal', 'Wishlist', 'Day plans'])(
    'opens %s',
    async (title) => {
      await renderWithLibrary('library');

      await pressControl(`${title}, 0`);

      expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    },
  );

  it('shows the recently viewed works, newest first', async () => {
    await renderWithLibrary('library', buildHistory(['nb-2', 'nb-3']));

    await waitFor(() => expect(getListedTitles()).toEqual(['Blatt 3', 'Blatt 2']));
  });

  it('removes only the missing works from the history', async () => {
    const { library } = await renderWithLibrary('library', buildHistory(['nb-404', 'nb-2']));

    await pressControl('Remove');

    await waitFor(() => expect(screen.queryByText('No longer available')).not.toBeOnTheScreen());
    expect(await listHistoryEntries(library)).toMatchObject([{ workId: 'nb-2' }]);
  });

  it('suggests the daily work while the history is empty', async () => {
    await renderWithLibrary('library');

    await waitFor(() => expect(getListedTitles()).toEqual(['Blatt 1']));
  });

  it('explains a library from a newer version', async () => {
    const services = createFakeServices();
    await (await openLibrary(services.sqliteDriver)).execute('PRAGMA user_version = 999');

    await renderApp({ services, link: 'library' });

    expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
  });
});

describe('Recently viewed', () => {
  it('is cleared after confirmation', async () => {
    await renderWithLibrary('library/recently-viewed', buildHistory(['nb-2']));

    await pressControl('Clear history');

    expect(await screen.findByText('Nothing viewed yet')).toBeOnTheScreen();
  });

  it('removes a work that is no longer available', async () => {
    await renderWithLibrary('library/recently-viewed', buildHistory(['nb-404']));

    await pressControl('Remove');

    expect(await screen.findByText('Nothing viewed yet')).toBeOnTheScreen();
  });
});

describe('Favourites', () => {
  it('removes a work that is no longer available', async () => {
    await renderWithLibrary('library/favourites', buildFavourites(['nb-404']));

    await pressControl('Remove');

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });

  it('does not reload beneath Work detail when a favourite is toggled', async () => {
    await renderWithLibrary('library/favourites', buildFavourites(buildWorkIds(2)));
    await pressControl('Blatt 2');

    await pressControl('Remove from favourites');

    await screen.findByLabelText('Add to favourites');
    expect(screen.getByText('2 works', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
