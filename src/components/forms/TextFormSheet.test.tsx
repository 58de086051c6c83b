import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildWishlistItem } from '../../../test/builders/libraryBuilders';
import { renderWithLibrary } from '../../../test/controls/libraryControls';
import { setAppState } from '../../../test/controls/systemEvents';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { getDraftsByKey } from '../../storage/library/draftRepository';
import { upsertWishlistItems } from '../../storage/library/wishlistRepository';

it('focuses the first input when the modal emits its show event', async () => {
  await renderApp({ link: 'library/exhibitions' });
  await pressControl('New exhibition');

  fireEvent(screen.getByRole('heading', { name: 'New exhibition' }), 'show');

  const focusedInputs = jest.mocked(TextInput.prototype.focus).mock.contexts;
  expect(focusedInputs.map(({ props }) => props.accessibilityLabel)).toEqual(['Exhibition title']);
});

describe.each([
  ['a wishlist note', 'library/wishlist', 'Add a note', 'Note'],
  ['a new exhibition', 'library/exhibitions', 'New exhibition', 'Exhibition title'],
])('the form of %s', (_, link, buttonName, fieldLabel) => {
  it('keeps its input through backgrounding and a restart', async () => {
    const { services, library } = await renderWithLibrary(link, {
      wishlistItems: [buildWishlistItem()],
    });
    await pressControl(buttonName);
    await enterText(fieldLabel, 'By boat');

    await setAppState('background');
    expect((await getDraftsByKey(library)).size).toBe(1);
    await renderApp({ services, link });
    await pressControl(buttonName);

    expect(await screen.findByDisplayValue('By boat')).toBeOnTheScreen();
  });
});

it('shows a draft together with the text that was imported since', async () => {
  const link = 'library/wishlist';
  const { services, library } = await renderWithLibrary(link, {
    wishlistItems: [buildWishlistItem()],
  });
  await pressControl('Add a note');
  await enterText('Note', 'By boat');
  await setAppState('background');

  await upsertWishlistItems(library, [buildWishlistItem({ note: 'In May' })]);
  await renderApp({ services, link });
  await pressControl(/^Edit note/);

  expect(await screen.findByDisplayValue('In May\n\n* * *\n\nBy boat')).toBeOnTheScreen();
});

it.each(['Save', 'Close'])('deletes the draft after "%s"', async (buttonName) => {
  const { library } = await renderWithLibrary('library/collections');
  await pressControl('New collection');
  await enterText('Collection name', 'Lakes');
  await waitFor(async () => expect((await getDraftsByKey(library)).size).toBe(1));

  await pressControl(buttonName);

  await waitFor(async () => expect((await getDraftsByKey(library)).size).toBe(0));
});
