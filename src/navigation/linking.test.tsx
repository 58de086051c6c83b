import { setTimeout } from 'node:timers/promises';

import { screen } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { SAMPLE_DAILY_WORK } from '../../test/builders/sampleCatalogue';
import { openLink } from '../../test/controls/systemEvents';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../test/renderApp';

const WORK_LINK = `work/${SAMPLE_DAILY_WORK.id}`;
const INVALID_LINKS = ['work/nb-404', 'work/', 'work/%E0%A4%A', 'work/constructor', 'unknown/path'];

function findWorkHeading() {
  return screen.findByRole('heading', { name: SAMPLE_DAILY_WORK.title });
}

function countStackScreens() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).length;
}

describe('a link to a work', () => {
  it('opens the work when the initial URL resolves after 300 ms', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockImplementationOnce(() => setTimeout(300, `swissart://${WORK_LINK}`));

    await renderApp();

    expect(await findWorkHeading()).toBeOnTheScreen();
  });

  it.each([
    ['opens above another work', 'work/nb-404', 3],
    ['does not open the same work twice', WORK_LINK, 2],
  ])('%s', async (_behaviour, link, expectedScreenCount) => {
    await renderApp({ link });

    await openLink(WORK_LINK);

    expect(await findWorkHeading()).toBeOnTheScreen();
    expect(countStackScreens()).toBe(expectedScreenCount);
  });

  it('hides an open sheet', async () => {
    await renderApp({ link: 'explore' });
    await pressControl('Canton');

    await openLink(WORK_LINK);

    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  });

  it('opens the work in the running app', async () => {
    await renderApp();

    await openLink(WORK_LINK);

    expect(await findWorkHeading()).toBeOnTheScreen();
  });

  it('opens a daily work during the first import', async () => {
    const services = createFakeServices();
    services.snapshot.readFile = () => new Promise(() => undefined);

    await renderApp({ services, link: WORK_LINK });

    expect(await findWorkHeading()).toBeOnTheScreen();
  });

  it('keeps the tabs beneath the work on a cold start', async () => {
    await renderApp({ link: WORK_LINK });

    expect(screen.getByLabelText('Explore', { includeHiddenElements: true })).not.toBeVisible();
  });
});

describe('an unknown or malformed link', () => {
  it.each(INVALID_LINKS)('shows "No longer available" for %s on a cold start', async (link) => {
    await renderApp({ link });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('has a button that navigates to Today', async () => {
    await renderApp({ link: 'settings' });
    await openLink('unknown/path');

    await pressControl('See today’s work');

    expect(await screen.findByRole('heading', { name: 'Previous days' })).toBeOnTheScreen();
  });
});
