import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import { SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { openLink, setAppState } from '../../../test/controls/systemEvents';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { listJournalEntries } from '../../storage/library/journalRepository';
import { openLibrary } from '../../storage/library/openLibrary';

const GUIDE_TEXTS = {
  works: { 'nb-1': { description: ['A castle.'], lookingPrompt: 'Count the towers.' } },
  artists: {},
  techniques: {},
};

async function renderLookClosely() {
  const services = createFakeServices({ guideTexts: { en: GUIDE_TEXTS } });
  await renderApp({ services });
  await pressControl('Look closely');
  return services;
}

async function advanceSeconds(seconds) {
  for (let second = 0; second < seconds; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

async function skipPrompts(promptCount) {
  for (let index = 0; index < promptCount; index++) await pressControl('Skip prompt');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Look closely with a remote image', () => {
  beforeEach(async () => {
    const services = createFakeServices({ works: [SAMPLE_DAILY_WORK, buildWork({ id: 'nb-2' })] });
    await renderApp({ services, link: 'work/nb-2' });
    await pressControl('Look closely');
    await screen.findByText('Prompt 1 of 5');
  });

  it('does not count while the image is missing', async () => {
    await advanceSeconds(31);

    expect(screen.getByText('Prompt 1 of 5')).toBeOnTheScreen();
  });

  it('counts once the image has loaded', async () => {
    const nativeEvent = { source: { width: 4, height: 3 } };
    const image = await screen.findByTestId('image-nb-2');
    await act(async () => image.props.onLoad({ nativeEvent }));

    await advanceSeconds(31);

    expect(screen.getByText('Prompt 2 of 5')).toBeOnTheScreen();
  });
});

describe('Look closely timer', () => {
  it.each([
    [29, 'Prompt 1 of 5'],
    [30, 'Prompt 2 of 5'],
    [149, 'Prompt 5 of 5'],
    [150, 'Before you go'],
  ])('after %i s shows "%s"', async (seconds, expectedHeading) => {
    await renderLookClosely();

    await advanceSeconds(seconds);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it.each([
    ['while paused', () => pressControl('Pause'), () => pressControl('Resume')],
    ['in the background', () => setAppState('background'), () => setAppState('active')],
    ['under another screen', () => openLink('library/journal/new'), () => pressControl('Done')],
  ])('stops %s and then continues', async (_description, interruptTimer, resumeTimer) => {
    await renderLookClosely();
    await advanceSeconds(10);

    await interruptTimer();
    await advanceSeconds(40);
    await resumeTimer();
    await advanceSeconds(1);

    expect(screen.getByText('19 seconds')).toBeOnTheScreen();
  });

  it('resets the countdown to 30 s after a skip', async () => {
    await renderLookClosely();
    await advanceSeconds(10);

    await skipPrompts(1);

    expect(screen.getByText('Prompt 2 of 5')).toBeOnTheScreen();
    expect(screen.getByText('30 seconds')).toBeOnTheScreen();
  });

  it('returns to the previous prompt', async () => {
    await renderLookClosely();
    await skipPrompts(2);

    await pressControl('Previous prompt');

    expect(screen.getByText('Prompt 2 of 5')).toBeOnTheScreen();
  });

  it('does not render the image on a tick', async () => {
    await renderLookClosely();
    await advanceSeconds(5);
    const previousProps = screen.getByRole('img').props;

    await advanceSeconds(5);

    // Each render of the image creates a new props object.
    expect(Object.is(screen.getByRole('img').props, previousProps)).toBe(true);
  });
});

describe('Look closely', () => {
  it('announces the lookingPrompt of a daily work as prompt 3', async () => {
    await renderLookClosely();

    await advanceSeconds(60);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Prompt 3 of 5. Count the towers.',
    );
  });

  it('marks the prompts as model-written', async () => {
    await renderLookClosely();

    expect(screen.getByText('Written by an AI model')).toBeOnTheScreen();
  });

  it('holds the wake lock during the prompts', async () => {
    const { device } = await renderLookClosely();

    expect(device.hasWakeLock()).toBe(true);
  });

  it('releases the wake lock after the last prompt', async () => {
    const { device } = await renderLookClosely();

    await skipPrompts(5);

    expect(device.hasWakeLock()).toBe(false);
  });

  it('ignores a tap that directly follows the last skip', async () => {
    await renderLookClosely();
    await skipPrompts(5);

    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Write a journal note' })).toBeOnTheScreen();
  });

  it('clears the paused state on a restart', async () => {
    await renderLookClosely();
    await pressControl('Pause');
    await skipPrompts(5);
    await advanceSeconds(1);

    await pressControl('Start again');
    await advanceSeconds(1);

    expect(screen.getByText('29 seconds')).toBeOnTheScreen();
  });

  it('ends with a journal note that is linked to the work', async () => {
    const { sqliteDriver } = await renderLookClosely();
    await skipPrompts(5);
    await advanceSeconds(1);

    await pressControl('Write a journal note');
    await enterText('Your notes', 'A small dog');
    await pressControl('Done');

    const library = await openLibrary(sqliteDriver);
    await waitFor(async () => {
      expect(await listJournalEntries(library)).toMatchObject([
        { workId: 'nb-1', text: 'A small dog' },
      ]);
    });
  });

  it('shows "No longer available" for an unknown work', async () => {
    await renderApp({ link: 'work/nb-404/look-closely' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
