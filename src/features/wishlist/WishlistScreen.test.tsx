import { screen, waitFor } from '@testing-library/react-native';

import { buildPlace } from '../../../test/builders/catalogueBuilders';
import { buildWishlistItem } from '../../../test/builders/libraryBuilders';
import { renderWithLibrary } from '../../../test/controls/libraryControls';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { openLibrary } from '../../storage/library/openLibrary';
import { addWishlistItem, listWishlistItems } from '../../storage/library/wishlistRepository';

function renderWishlist(overrides = {}) {
  return renderWithLibrary('library/wishlist', { wishlistItems: [buildWishlistItem(overrides)] });
}

describe('Wishlist', () => {
  it('opens Place detail', async () => {
    await renderWishlist();

    await pressControl('Schloss Testberg');

    expect(await screen.findByRole('heading', { name: 'Schloss Testberg' })).toBeOnTheScreen();
  });

  it('lists a place that was saved under a merged id', async () => {
    const services = createFakeServices({ places: [buildPlace({ mergedIds: ['kgs-999'] })] });
    await addWishlistItem(await openLibrary(services.sqliteDriver), 'kgs-999', new Date());

    await renderApp({ services, link: 'library/wishlist' });

    expect(await screen.findByText('Schloss Testberg')).toBeOnTheScreen();
  });

  it('shows a saved note', async () => {
    await renderWishlist();

    await pressControl('Add a note');
    await enterText('Note', 'By boat');
    await pressControl('Save');

    expect(await screen.findByLabelText('Edit note, By boat')).toBeOnTheScreen();
  });

  it('removes a place after confirmation', async () => {
    await renderWishlist();

    await pressControl('Remove: Schloss Testberg');

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });

  it('keeps a place when its removal is declined', async () => {
    const { dialogs, library } = await renderWishlist();
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Remove: Schloss Testberg');

    await waitFor(() => expect(dialogs.requestConfirmation).toHaveBeenCalledTimes(1));
    expect(await listWishlistItems(library)).toHaveLength(1);
  });

  it('shows the note of a place that is no longer available', async () => {
    await renderWishlist({ placeId: 'kgs-404', note: 'By boat' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.getByText('By boat')).toBeOnTheScreen();
  });

  it('warns that removing a missing place deletes its note', async () => {
    const { dialogs } = await renderWishlist({ placeId: 'kgs-404', note: 'By boat' });

    await pressControl('Remove');

    await screen.findByText('No places yet');
    expect(dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'Your note on this place will be deleted too.' }),
    );
  });
});
