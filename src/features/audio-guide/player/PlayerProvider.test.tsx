import { act, screen, waitFor } from '@testing-library/react-native';

import { playFavourites } from '../../../../test/controls/playerControls';
import { openLink } from '../../../../test/controls/systemEvents';
import { pressControl, renderApp } from '../../../../test/renderApp';

async function finishItem({ speech }, positionText) {
  while (screen.queryByText(positionText)) {
    await waitFor(() => expect(speech.getQueuedUtterances()).toHaveLength(1));
    await act(async () => speech.finishUtterance());
  }
}

function expectFirstSentence({ speech }) {
  const text = expect.stringMatching(/^You are looking at/);
  return waitFor(() => expect(speech.getQueuedUtterances()).toMatchObject([{ text }]));
}

it('does not start the speech engine at launch', async () => {
  const { speech } = await renderApp();

  expect(speech.listVoices).not.toHaveBeenCalled();
});

describe('a playlist', () => {
  it('continues with the next item', async () => {
    const services = await playFavourites(['nb-1', 'nb-2']);

    await finishItem(services, '1 of 2 · Favourites');

    await expectFirstSentence(services);
    expect(screen.getByText('2 of 2 · Favourites')).toBeOnTheScreen();
  });

  it('has the biography only in the first item by an artist', async () => {
    const services = await playFavourites(['nb-1', 'nb-2']);
    expect(screen.getByText(/1760/)).toBeOnTheScreen();

    await finishItem(services, '1 of 2 · Favourites');

    await expectFirstSentence(services);
    expect(screen.queryByText(/1760/)).not.toBeOnTheScreen();
  });

  it('ends after the last item', async () => {
    const services = await playFavourites(['nb-1', 'nb-2']);
    await pressControl('Next guide');

    await finishItem(services, '2 of 2 · Favourites');

    expect(screen.getByText('End of the guide')).toBeOnTheScreen();
  });

  it('skips a missing record forward', async () => {
    await playFavourites(['nb-404', 'nb-1']);

    expect(screen.getByText('2 of 2 · Favourites')).toBeOnTheScreen();
  });

  it('skips a missing record backward', async () => {
    await playFavourites(['nb-1', 'nb-404', 'nb-2']);
    await pressControl('Next guide');
    await screen.findByText('3 of 3 · Favourites');

    await pressControl('Previous guide');

    expect(await screen.findByText('1 of 3 · Favourites')).toBeOnTheScreen();
  });

  it('pauses at a missing last record', async () => {
    await playFavourites(['nb-1', 'nb-404']);

    await pressControl('Next guide');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });
});

describe('the player on another screen', () => {
  async function leaveGuideAtSecondSentence(link) {
    const services = await playFavourites(['nb-1', 'nb-2']);
    await expectFirstSentence(services);
    await act(async () => services.speech.finishUtterance());
    await openLink(link);
    return services;
  }

  it.each([
    ['the bar', /^Open the audio guide: Testberg/],
    ['Listen on the current work', 'Listen'],
  ])('is reopened by %s without an interruption', async (_, controlName) => {
    const { speech } = await leaveGuideAtSecondSentence('work/nb-1');

    await pressControl(controlName);

    expect(screen.getByText('1 of 2 · Favourites')).toBeOnTheScreen();
    expect(speech.getQueuedUtterances()).toHaveLength(1);
    expect(speech.enqueueUtterance).toHaveBeenCalledTimes(2);
  });

  it('is replaced by Listen on another work', async () => {
    const services = await leaveGuideAtSecondSentence('work/nb-2');

    await pressControl('Listen');

    await expectFirstSentence(services);
    expect(screen.getByText(/^Sentence 1 of/)).toBeOnTheScreen();
  });

  it('is paused by the bar', async () => {
    const { speech } = await leaveGuideAtSecondSentence('settings');

    await pressControl('Audio guide: Pause');

    expect(speech.getQueuedUtterances()).toEqual([]);
  });

  it('is closed by the bar', async () => {
    const { speech } = await leaveGuideAtSecondSentence('settings');

    await pressControl('Close the audio guide');

    expect(speech.getQueuedUtterances()).toEqual([]);
    expect(screen.queryByRole('button', { name: /^Open the audio guide/ })).toBeNull();
  });
});
