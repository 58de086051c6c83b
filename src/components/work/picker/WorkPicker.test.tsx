import { waitFor } from '@testing-library/react-native';

import { buildCollection, EARLIER_TIME } from '../../../../test/builders/libraryBuilders';
import { getListedTitles, renderWithLibrary } from '../../../../test/controls/libraryControls';
import { pressControl } from '../../../../test/renderApp';

const TIMESTAMP = EARLIER_TIME.toISOString();

it.each([
  ['Favourites', { favourites: [{ workId: 'nb-42', createdAt: TIMESTAMP }] }],
  ['Recent', { historyEntries: [{ workId: 'nb-42', viewedAt: TIMESTAMP }] }],
])('adds a work from the %s tab to a collection', async (tabName, records) => {
  await renderWithLibrary('library/collections/collection-1', {
    collections: [buildCollection({ workIds: ['nb-1'] })],
    ...records,
  });

  await pressControl('Add works');
  await pressControl(tabName, 'tab');
  await pressControl('Blatt 42', 'checkbox');
  await pressControl('Close');

  await waitFor(() => expect(getListedTitles()).toEqual(['Blatt 1', 'Blatt 42']));
});
