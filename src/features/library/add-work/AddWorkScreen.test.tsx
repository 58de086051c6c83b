import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCollection,
  buildExhibition,
  buildWorkIds,
} from '../../../../test/builders/libraryBuilders';
import { doubleTapControl, renderWithLibrary } from '../../../../test/controls/libraryControls';
import { openLink } from '../../../../test/controls/systemEvents';
import { enterText, pressControl } from '../../../../test/renderApp';

const LINK = 'work/nb-51/add';

function renderGroups(workIds) {
  return renderWithLibrary(LINK, {
    collections: [buildCollection({ workIds })],
    exhibitions: [buildExhibition({ workIds })],
  });
}

describe.each([
  { kind: 'collection', name: 'Lakes', fieldLabel: 'Collection name' },
  { kind: 'exhibition', name: 'Ice', fieldLabel: 'Exhibition title' },
])('Add to $kind', ({ kind, name, fieldLabel }) => {
  it('adds the work once on a double tap', async () => {
    await renderGroups([]);

    await doubleTapControl(name, 'checkbox');

    expect(await screen.findByLabelText(`${name}, 1 work`)).toBeChecked();
  });

  it('confirms the addition with a toast', async () => {
    const { dialogs } = await renderGroups([]);

    await pressControl(name, 'checkbox');

    await waitFor(() => expect(dialogs.showToast.mock.calls).toEqual([[`Added to ${kind}`]]));
  });

  it('removes the work when its checkbox is cleared', async () => {
    await renderGroups(['nb-51']);

    await pressControl(name, 'checkbox');

    expect(await screen.findByLabelText(`${name}, 0 works`)).not.toBeChecked();
  });

  it('creates one in place, with the work in it', async () => {
    await renderWithLibrary(LINK);

    await pressControl(`New ${kind}`);
    await enterText(fieldLabel, 'Rivers');
    await doubleTapControl('Create and add');

    expect(await screen.findByLabelText('Rivers, 1 work')).toBeChecked();
  });
});

describe('Add to…', () => {
  it('rejects a 31st work of an exhibition', async () => {
    const { dialogs } = await renderGroups(buildWorkIds(30));

    await pressControl('Ice', 'checkbox');

    await waitFor(() => expect(dialogs.showAlert).toHaveBeenCalledTimes(1));
    expect(screen.getByLabelText('Ice, Full: at most 30 works')).not.toBeChecked();
  });

  it('keeps a name beneath the screen that a link opens', async () => {
    await renderWithLibrary(LINK);
    await pressControl('New collection');
    await enterText('Collection name', 'Rivers');

    await openLink('work/nb-1');

    expect(
      screen.getByLabelText('Collection name', { includeHiddenElements: true }),
    ).toHaveDisplayValue('Rivers');
  });

  it.each(['Done', 'Cancel'])(
    'keeps a name after %s when discarding is declined',
    async (label) => {
      const { dialogs } = await renderWithLibrary(LINK);
      dialogs.requestConfirmation.mockResolvedValue(false);
      await pressControl('New collection');
      await enterText('Collection name', 'Rivers');

      await pressControl(label);

      expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Rivers');
    },
  );
});
