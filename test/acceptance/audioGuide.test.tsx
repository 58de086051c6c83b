import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '../renderApp';

async function startGuideOffline() {
  const { device, speech } = await renderApp({ link: 'work/nb-1' });
  await act(async () => device.setOnline(false));
  await pressControl('Listen');
  await waitFor(() => expect(speech.enqueueUtterance).toHaveBeenCalled());
  return speech;
}

describe('the audio guide in airplane mode', () => {
  it('speaks after one press of Listen', async () => {
    const speech = await startGuideOffline();

    expect(speech.getQueuedUtterances()).toEqual([
      {
        text: 'You are looking at a work entitled:',
        language: 'en',
        voiceId: 'voice-en',
        speed: 1,
        usesAudioSession: false,
      },
    ]);
  });

  it('highlights each sentence while it is spoken, to the end of the guide', async () => {
    const speech = await startGuideOffline();

    while (speech.getQueuedUtterances().length > 0) {
      const [{ text }] = speech.getQueuedUtterances();
      expect(screen.getByRole('button', { selected: true })).toHaveTextContent(text);
      await act(async () => speech.finishUtterance());
    }

    expect(speech.enqueueUtterance).toHaveBeenCalledTimes(9);
    expect(screen.getByText('End of the guide')).toBeOnTheScreen();
  });
});
