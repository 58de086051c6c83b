import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCollection } from '../../../../test/builders/libraryBuilders';
import { doubleTapControl, renderWithLibrary } from '../../../../test/controls/libraryControls';
import { openLink } from '../../../../test/controls/systemEvents';
import { simulateFullDisk } from '../../../../test/database/simulateFullDisk';
import { enterText, pressControl } from '../../../../test/renderApp';
import { listCollections } from '../../../storage/library/collectionRepository';

const LINK = 'library/collections';

async function renderFormWithName(name) {
  const app = await renderWithLibrary(LINK);
  await pressControl('New collection');
  await enterText('Collection name', name);
  return app;
}

describe('Collections', () => {
  it.each([
    ['surrounding spaces', ` ${'a'.repeat(60)} `],
    ['60 emoji', '🗻'.repeat(60)],
    ['SQL and markup', `'); DROP TABLE collections; <b>{{count}}`],
  ])('creates a collection whose name has %s', async (_description, name) => {
    await renderFormWithName(name);

    await pressControl('Save');

    expect(await screen.findByLabelText(`${name.trim()}, 0 works`)).toBeOnTheScreen();
  });

  it('explains the limit when a blank name is saved', async () => {
    await renderFormWithName('  ');

    await pressControl('Save');

    expect(screen.getByText('Enter 1 to 60 characters.')).toBeOnTheScreen();
  });

  it('creates one collection on a double tap', async () => {
    const { library } = await renderFormWithName('Lakes');

    await doubleTapControl('Save');

    await screen.findAllByLabelText('Lakes, 0 works');
    expect(await listCollections(library)).toHaveLength(1);
  });

  it('keeps the name and shows an error when the write fails', async () => {
    const { dialogs, library } = await renderFormWithName('Lakes');
    await simulateFullDisk(library);

    await pressControl('Save');

    await waitFor(() => expect(dialogs.showAlert).toHaveBeenCalledTimes(1));
    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Lakes');
  });

  it('keeps the form open when the user declines to discard the name', async () => {
    const { dialogs } = await renderFormWithName('Lakes');
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Close');

    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Lakes');
  });

  it('keeps the name after a deep link when discarding is declined', async () => {
    const { dialogs } = await renderFormWithName('Lakes');
    dialogs.requestConfirmation.mockResolvedValue(false);

    await openLink('today');

    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Lakes');
  });

  it('opens an empty form after an autocorrection that arrived while it was closing', async () => {
    await renderFormWithName('Lkaes');
    const { onChangeText } = screen.getByLabelText('Collection name').props;
    await pressControl('Close');
    await act(async () => onChangeText('Lakes'));

    await pressControl('New collection');

    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('');
  });

  it('opens an empty form after a name was discarded', async () => {
    await renderFormWithName('Lakes');

    await pressControl('Close');
    await pressControl('New collection');

    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('');
  });

  it('shows the first three works as the cover', async () => {
    const collections = [buildCollection({ workIds: ['nb-5', 'nb-4', 'nb-3', 'nb-2'] })];
    await renderWithLibrary(LINK, { collections });

    const imageIds = (await screen.findAllByTestId(/^image-/)).map((image) => image.props.testID);

    expect(imageIds).toEqual(['image-nb-5', 'image-nb-4', 'image-nb-3']);
  });
});
