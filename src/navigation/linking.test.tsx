import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../test/renderApp';
import { SAMPLE_DAILY_WORK } from '../../test/sampleCatalogue';
import { openLink } from '../../test/systemEvents';

const WORK_LINK = `work/${SAMPLE_DAILY_WORK.id}`;
const INVALID_LINKS = ['work/nb-404', 'work/', 'work/%E0%A4%A', 'work/constructor', 'unknown/path'];

function findWorkHeading() {
  return screen.findByRole('heading', { name: SAMPLE_DAILY_WORK.title });
}

describe('a link to a work', () => {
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

  it('offers a way back to Today', async () => {
    await renderApp({ link: 'settings' });
    await openLink('unknown/path');

    await pressControl('See today’s work');

    expect(await screen.findByRole('heading', { name: 'Previous days' })).toBeOnTheScreen();
  });
});
