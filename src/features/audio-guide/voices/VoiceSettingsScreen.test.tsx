import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../test/controls/systemEvents';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { buildVoice, SAMPLE_VOICES } from '../../../../test/fakes/fakeSpeech';
import { pressControl, renderApp } from '../../../../test/renderApp';

const VOICES = [
  SAMPLE_VOICES.de,
  buildVoice({ isEnhanced: true }),
  buildVoice({ id: 'unnamed', name: '', languageTag: 'en-US' }),
  buildVoice({ id: 'en-us-x-sfg-network', name: '', languageTag: 'en-US' }),
];

function openVoiceSettings() {
  const services = createFakeServices();
  services.speech.listVoices.mockResolvedValue(VOICES);
  return renderApp({ services, link: 'settings/voice' });
}

describe('VoiceSettingsScreen', () => {
  it('lists the offline voices of the app language by readable name', async () => {
    await openVoiceSettings();

    const rows = await screen.findAllByRole('radio');

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Daniel, United Kingdom · High quality',
      'Voice 2, United States',
    ]);
  });

  it('reads a guide with the chosen voice after a restart', async () => {
    const services = await openVoiceSettings();
    await pressControl(/^Voice 2/, 'radio');
    await screen.findByRole('radio', { name: /^Voice 2/, checked: true });

    await renderApp({ services, link: 'work/nb-1/guide' });

    await waitFor(() =>
      expect(services.speech.getQueuedUtterances()).toMatchObject([{ voiceId: 'unnamed' }]),
    );
  });

  it('speaks a sample in the language of the voice', async () => {
    const { speech } = await openVoiceSettings();
    await pressControl('German', 'tab');

    await pressControl('Play sample: Petra');

    expect(speech.getQueuedUtterances()).toMatchObject([
      { text: expect.stringMatching(/^Willkommen/), voiceId: 'voice-de' },
    ]);
  });

  it.each([
    ['on a second press', () => pressControl('Stop sample: Daniel')],
    ['on another language tab', () => pressControl('German', 'tab')],
    ['in the background', () => setAppState('background')],
  ])('stops the sample %s', async (_, interruptSample) => {
    const { speech } = await openVoiceSettings();
    await pressControl('Play sample: Daniel');

    await interruptSample();

    expect(speech.getQueuedUtterances()).toEqual([]);
  });

  it('reports a sample that fails', async () => {
    const { speech } = await openVoiceSettings();
    await pressControl('Play sample: Daniel');

    await act(async () => speech.failUtterance());

    expect(screen.getByRole('alert')).toHaveTextContent(/Speech is not responding/);
  });

  it('explains how to install a voice for a language that has none', async () => {
    await openVoiceSettings();

    await pressControl('Italian', 'tab');

    expect(await screen.findByText(/No offline voice.*To download a voice/)).toBeOnTheScreen();
  });
});

it('pauses the guide for a sample', async () => {
  const { speech } = await renderApp({ link: 'work/nb-1/guide' });
  await waitFor(() => expect(speech.enqueueUtterance).toHaveBeenCalled());
  await pressControl('Audio guide voice');

  await pressControl('Play sample: Daniel');

  expect(screen.getByRole('button', { name: 'Audio guide: Play' })).toBeOnTheScreen();
  expect(speech.getQueuedUtterances()).toMatchObject([{ text: expect.stringMatching(/^Welcome/) }]);
});

describe('a voice that is not known to be local', () => {
  async function selectVoice({ isConfirmed }) {
    const services = createFakeServices();
    services.speech.listVoices.mockResolvedValue([buildVoice({ isLocal: false })]);
    services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await renderApp({ services, link: 'work/nb-1/guide' });
    await pressControl('Choose a voice');
    await pressControl(/^Daniel.*May use the internet/, 'radio');
    await screen.findByRole('radio', {
      name: isConfirmed ? /^Daniel/ : /^No voice/,
      checked: true,
    });
    return services;
  }

  it('stays silent when the user declines the warning', async () => {
    const { speech } = await selectVoice({ isConfirmed: false });

    await pressControl('Audio guide: Play');

    expect(speech.enqueueUtterance).not.toHaveBeenCalled();
  });

  it('speaks when the user accepts the warning', async () => {
    const { speech } = await selectVoice({ isConfirmed: true });

    await pressControl('Audio guide: Play');

    expect(speech.getQueuedUtterances()).toHaveLength(1);
  });

  it('stays silent after the choice is withdrawn', async () => {
    const { speech } = await selectVoice({ isConfirmed: true });
    await pressControl(/^No voice/, 'radio');
    await screen.findByRole('radio', { name: /^No voice/, checked: true });

    await pressControl('Audio guide: Play');

    expect(speech.enqueueUtterance).not.toHaveBeenCalled();
  });
});
