import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { setAppState } from '../../../test/controls/systemEvents';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { SAMPLE_VOICES } from '../../../test/fakes/fakeSpeech';
import { pressControl, renderApp } from '../../../test/renderApp';
import { Text } from '../../ui/Text';

// The spy records which texts render.
jest.mock('../../ui/Text', () => ({ Text: jest.fn(jest.requireActual('../../ui/Text').Text) }));

function openGuide(services = createFakeServices()) {
  return renderApp({ services, link: 'work/nb-1/guide' });
}

async function startGuide(services = createFakeServices()) {
  await openGuide(services);
  await waitFor(() => expect(services.speech.enqueueUtterance).toHaveBeenCalled());
  return services;
}

function createServicesWithVoices(voices) {
  const services = createFakeServices();
  services.speech.listVoices.mockResolvedValueOnce(voices);
  return services;
}

describe('AudioGuideScreen', () => {
  it('waits for Play when a screen reader is on', async () => {
    const services = createFakeServices();
    services.speech.isScreenReaderEnabled.mockResolvedValue(true);

    await openGuide(services);
    await waitFor(() => expect(services.speech.isScreenReaderEnabled).toHaveBeenCalled());
    await pressControl('Speed: 1×');

    expect(services.speech.enqueueUtterance).not.toHaveBeenCalled();
  });

  it('reads a pressed catalogue sentence with a voice of its language', async () => {
    const { speech } = await startGuide();

    await pressControl('Blick vom Ufer auf das Schloss.');

    expect(speech.getQueuedUtterances()).toMatchObject([{ language: 'de', voiceId: 'voice-de' }]);
  });

  it('shows the credit line with the picture', async () => {
    const works = [{ ...SAMPLE_DAILY_WORK, creditLine: 'Photo: Kunstmuseum Testwil' }];

    await startGuide(createFakeServices({ works }));

    expect(screen.getByText('Photo: Kunstmuseum Testwil')).toBeOnTheScreen();
  });

  it('skips forward', async () => {
    await startGuide();

    await pressControl('Forward 15 seconds');

    expect(screen.getByText(/^Sentence 6 of/)).toBeOnTheScreen();
  });

  it('skips from the position within the sentence', async () => {
    const { clock } = await startGuide();
    await pressControl(/^The catalogue credits/);
    clock.setCurrentTime('2027-01-07T10:00:04Z');

    await pressControl('Forward 15 seconds');

    expect(screen.getByText(/^Sentence 8 of/)).toBeOnTheScreen();
  });

  it('skips backward', async () => {
    await startGuide();
    await pressControl(/^Blick vom Ufer/);

    await pressControl('Back 15 seconds');

    expect(screen.getByText(/^Sentence 2 of/)).toBeOnTheScreen();
  });

  it('applies a new speed to the current sentence', async () => {
    const { speech } = await startGuide();

    await pressControl('Speed: 1×');

    expect(speech.getQueuedUtterances()).toMatchObject([{ speed: 1.25 }]);
  });

  it('keeps the speed after a restart', async () => {
    const services = await startGuide();
    await pressControl('Speed: 1×');

    await openGuide(services);

    await waitFor(() =>
      expect(services.speech.getQueuedUtterances()).toMatchObject([{ speed: 1.25 }]),
    );
  });

  it('shows less remaining time at a higher speed', async () => {
    await startGuide();
    expect(screen.getByText('0:35 left')).toBeOnTheScreen();

    await pressControl('Speed: 1×');

    expect(screen.getByText('0:25 left')).toBeOnTheScreen();
  });

  it('renders only the previous and the next sentence when it advances', async () => {
    const { speech } = await startGuide();
    Text.mockClear();

    await act(async () => speech.finishUtterance());

    const renderedSentences = Text.mock.calls
      .filter(([props]) => props.variant === 'transcript')
      .map(([props]) => props.children[0]);
    expect(renderedSentences).toEqual([
      'You are looking at a work entitled:',
      'Testberg, Schloss, von Norden.',
    ]);
  });

  it.each([
    ['scrolls to the next sentence', [], 1],
    ['does not scroll during a drag', ['scrollBeginDrag'], 0],
    ['scrolls again after a drag', ['scrollBeginDrag', 'scrollEndDrag'], 1],
  ])('%s', async (_, eventNames, expectedScrollCount) => {
    const { speech } = await startGuide();
    for (const eventName of eventNames) await fireEvent(screen.getByText(/^Blick vom/), eventName);
    ScrollView.prototype.scrollTo.mockClear();

    await act(async () => speech.finishUtterance());

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(expectedScrollCount);
  });

  it('keeps the display awake during playback', async () => {
    const { device } = await startGuide();

    expect(device.hasWakeLock()).toBe(true);
  });

  it('releases the wake lock on Pause', async () => {
    const { device } = await startGuide();

    await pressControl('Pause');

    expect(device.hasWakeLock()).toBe(false);
  });

  it('keeps speaking on the zoom screen', async () => {
    const { speech } = await startGuide();
    speech.cancelUtterances.mockClear();

    await pressControl('Enlarge the picture');

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
    expect(speech.cancelUtterances).not.toHaveBeenCalled();
  });

  it('marks the model-written sentences', async () => {
    const en = {
      works: {},
      artists: {},
      places: {},
      techniques: { aquatint: 'Aquatint gives tones.' },
    };

    await startGuide(createFakeServices({ guideTexts: { en } }));

    expect(screen.getByText('Aquatint gives tones.*')).toBeOnTheScreen();
    expect(screen.getByText(/^\* Written by an AI model/)).toBeOnTheScreen();
  });

  it('keeps a sentence without a voice in the transcript, marked as skipped', async () => {
    await startGuide(createServicesWithVoices([SAMPLE_VOICES.en]));

    expect(screen.getByRole('button', { name: /^Blick vom Ufer/ })).toHaveTextContent(/Skipped/);
  });

  it.each([
    ['is empty', async () => []],
    ['has only a network voice', async () => [{ ...SAMPLE_VOICES.en, id: 'en-gb-x-gba-network' }]],
    ['rejects', () => Promise.reject(new Error('Unable to get voices'))],
  ])('shows installation help and the transcript when the voice list %s', async (_, listVoices) => {
    const services = createFakeServices();
    services.speech.listVoices.mockImplementation(listVoices);

    await openGuide(services);

    expect(await screen.findByText(/To download a voice/)).toBeOnTheScreen();
    expect(screen.getByText('Blick vom Ufer auf das Schloss.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  it('finds a voice that was installed while the app was in the background', async () => {
    await openGuide(createServicesWithVoices([]));
    await screen.findByText(/To download a voice/);

    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Play', disabled: false })).toBeOnTheScreen();
  });

  it('plays again after an engine error', async () => {
    const { speech } = await startGuide();
    await act(async () => speech.failUtterance());

    await pressControl('Try again');

    expect(speech.getQueuedUtterances()).toHaveLength(1);
  });

  it('reports an unknown work', async () => {
    await renderApp({ link: 'work/nb-404/guide' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
