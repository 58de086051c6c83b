import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildExhibition, buildWorkIds } from '../../../../test/builders/libraryBuilders';
import { getListedTitles, renderWithLibrary } from '../../../../test/controls/libraryControls';
import { simulateFullDisk } from '../../../../test/database/simulateFullDisk';
import { enterText, pressControl } from '../../../../test/renderApp';
import { listExhibitions } from '../../../storage/library/exhibitionRepository';

function renderExhibition(workIds = buildWorkIds(3)) {
  const exhibitions = [buildExhibition({ workIds })];
  return renderWithLibrary('library/exhibitions/exhibition-1', { exhibitions });
}

function expectStoredExhibitions(library, expectedExhibitions) {
  return waitFor(async () => {
    expect(await listExhibitions(library)).toMatchObject(expectedExhibitions);
  });
}

describe('Exhibition', () => {
  it('is created with a title and an introduction', async () => {
    await renderWithLibrary('library/exhibitions');

    await pressControl('New exhibition');
    await enterText('Exhibition title', 'Water');
    await enterText('Introduction (optional)', 'From spring to lake.');
    await pressControl('Save');
    await pressControl('Water, 0 works');

    expect(await screen.findByText('From spring to lake.')).toBeOnTheScreen();
  });

  it('saves an edited title', async () => {
    await renderExhibition();

    await pressControl('Edit texts');
    await enterText('Exhibition title', 'Snow');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Snow' })).toBeOnTheScreen();
  });

  it.each([
    ['Exhibition title', 81],
    ['Introduction (optional)', 1001],
  ])('rejects "%s" with %i characters', async (label, length) => {
    const { library } = await renderExhibition();

    await pressControl('Edit texts');
    await enterText(label, 'a'.repeat(length));
    await pressControl('Save');

    expect(screen.getByText(/^Too long/)).toBeOnTheScreen();
    await expectStoredExhibitions(library, [{ title: 'Ice', intro: '' }]);
  });

  it.each([
    ['Move up', ['nb-2', 'nb-1', 'nb-3']],
    ['Move down', ['nb-1', 'nb-3', 'nb-2']],
  ])('saves the order after "%s"', async (label, expectedWorkIds) => {
    const { library } = await renderExhibition();

    await pressControl('Reorder: Blatt 2');
    await pressControl(label);

    await expectStoredExhibitions(library, [{ workIds: expectedWorkIds }]);
  });

  it.each([
    ['Move up', 'Blatt 1'],
    ['Move down', 'Blatt 3'],
  ])('disables "%s" for %s', async (label, title) => {
    await renderExhibition();

    await pressControl(`Reorder: ${title}`);

    expect(screen.getByRole('button', { name: label })).toBeDisabled();
  });

  it('moves a work with a screen reader action', async () => {
    await renderExhibition();
    const handle = await screen.findByLabelText('Reorder: Blatt 3');

    await act(async () => {
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'Move up' } });
    });

    expect(getListedTitles()).toEqual(['Blatt 1', 'Blatt 3', 'Blatt 2']);
  });

  it('restores the order when the write fails', async () => {
    const { dialogs, library } = await renderExhibition();
    await simulateFullDisk(library);

    await pressControl('Reorder: Blatt 2');
    await pressControl('Move up');

    await waitFor(() => expect(dialogs.showAlert).toHaveBeenCalledTimes(1));
    expect(getListedTitles()).toEqual(['Blatt 1', 'Blatt 2', 'Blatt 3']);
  });

  it('appends several works from one search', async () => {
    const { library } = await renderExhibition(['nb-1']);
    await pressControl('Add works');
    await enterText('Title, artist or theme', 'Blatt 4');

    await pressControl('Blatt 42', 'checkbox');
    await pressControl('Blatt 41', 'checkbox');

    await expectStoredExhibitions(library, [{ workIds: ['nb-1', 'nb-42', 'nb-41'] }]);
  });

  it('checks its works in the search', async () => {
    await renderExhibition(['nb-42']);

    await pressControl('Add works');
    await enterText('Title, artist or theme', 'Blatt 42');

    expect(await screen.findByRole('checkbox', { name: 'Blatt 42' })).toBeChecked();
  });

  it('disables the add button at 30 works', async () => {
    await renderExhibition(buildWorkIds(30));

    expect(await screen.findByLabelText('Add works')).toBeDisabled();
  });

  it('removes a work', async () => {
    await renderExhibition();

    await pressControl('Reorder: Blatt 2');
    await pressControl('Remove');

    await waitFor(() => expect(getListedTitles()).toEqual(['Blatt 1', 'Blatt 3']));
  });

  it('removes a work that is no longer available', async () => {
    const { library } = await renderExhibition(['nb-404', 'nb-1']);
    await screen.findByText('No longer available');

    await pressControl('Remove');

    await expectStoredExhibitions(library, [{ workIds: ['nb-1'] }]);
  });

  it.each([
    [true, []],
    [false, [{ title: 'Ice' }]],
  ])(
    'applies the result %s of the deletion confirmation',
    async (isConfirmed, expectedExhibitions) => {
      const { dialogs, library } = await renderExhibition();
      dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

      await pressControl('Delete exhibition');

      await expectStoredExhibitions(library, expectedExhibitions);
    },
  );
});
