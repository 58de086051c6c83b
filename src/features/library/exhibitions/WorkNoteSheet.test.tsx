import { screen } from '@testing-library/react-native';

import { buildExhibition } from '../../../../test/builders/libraryBuilders';
import { renderWithLibrary } from '../../../../test/controls/libraryControls';
import { enterText, pressControl } from '../../../../test/renderApp';

const NOTE = 'Mist on the lake.';

beforeEach(async () => {
  const workNotes = [{ workId: 'nb-1', note: NOTE }];
  const exhibitions = [buildExhibition({ workIds: ['nb-1', 'nb-2'], workNotes })];
  await renderWithLibrary('library/exhibitions/exhibition-1', { exhibitions });
});

describe('The note of an exhibition work', () => {
  it('is listed after it is added', async () => {
    await pressControl('Add a note, Blatt 2');
    await enterText('Your note on “Blatt 2”', 'Seen in May.');
    await pressControl('Save');

    expect(await screen.findByLabelText('Edit the note, Blatt 2')).toHaveTextContent(
      'Seen in May.',
    );
  });

  it('is removed by saving an empty text', async () => {
    await pressControl('Edit the note, Blatt 1');
    await enterText('Your note on “Blatt 1”', '');
    await pressControl('Save');

    expect(await screen.findByLabelText('Add a note, Blatt 1')).toBeOnTheScreen();
  });

  it('is shown in the preview', async () => {
    await pressControl('Preview');
    await pressControl('Next page');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  it('is in the transcript of "Play all"', async () => {
    await pressControl('Play all');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });
});
