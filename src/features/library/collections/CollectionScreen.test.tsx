import { screen, waitFor } from '@testing-library/react-native';

import { buildCollection } from '../../../../test/builders/libraryBuilders';
import {
  doubleTapControl,
  getListedTitles,
  renderWithLibrary,
} from '../../../../test/controls/libraryControls';
import { enterText, pressControl } from '../../../../test/renderApp';
import { listCollections } from '../../../storage/library/collectionRepository';

async function renderCollection(workIds = []) {
  const collections = [buildCollection({ workIds })];
  const app = await renderWithLibrary('library/collections', { collections });
  await pressControl('Lakes');
  return app;
}

describe('Collection', () => {
  it('is renamed', async () => {
    await renderCollection();

    await pressControl('Rename collection');
    await enterText('Collection name', 'Rivers');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Rivers' })).toBeOnTheScreen();
  });

  it('adds a work from the search', async () => {
    await renderCollection(['nb-1']);

    await pressControl('Add works');
    await enterText('Title, artist or theme', 'Blatt 42');
    await pressControl('Blatt 42', 'checkbox');
    await pressControl('Close');

    await waitFor(() => expect(getListedTitles()).toEqual(['Blatt 1', 'Blatt 42']));
  });

  it('removes only the selected works', async () => {
    await renderCollection(['nb-1', 'nb-2', 'nb-3']);

    await pressControl('Remove works', 'link');
    await pressControl('Blatt 1', 'checkbox');
    await pressControl('Blatt 2', 'checkbox');
    await pressControl('Remove selected (2)');

    await waitFor(() => expect(getListedTitles()).toEqual(['Blatt 3']));
  });

  it('removes a work that is no longer available', async () => {
    await renderCollection(['nb-404']);
    await screen.findByText('No longer available');

    await pressControl('Remove');

    expect(await screen.findByText('No works yet')).toBeOnTheScreen();
  });

  it('returns to the list after its deletion', async () => {
    await renderCollection();

    await pressControl('Delete collection');

    expect(await screen.findByText('No collections yet')).toBeOnTheScreen();
  });

  it('remains when its deletion is declined', async () => {
    const { dialogs, library } = await renderCollection();
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Delete collection');

    expect(await listCollections(library)).toHaveLength(1);
  });

  it('requests one confirmation on a double tap of the delete button', async () => {
    const { dialogs } = await renderCollection();

    await doubleTapControl('Delete collection');

    expect(dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });
});
