import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeDevice } from '../../../test/fakes/fakeDevice';
import { pressControl, renderApp } from '../../../test/renderApp';

describe('language', () => {
  it.each([
    [['gsw-CH'], 'Deutsch'],
    [['rm-CH', 'it-CH'], 'Italiano'],
    [['ja-JP'], 'English'],
  ])('defaults from the device languages %j to %s', async (languageTags, expectedName) => {
    const services = { ...createFakeServices(), device: createFakeDevice(languageTags) };

    await renderApp({ services, link: 'settings' });

    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });

  it('persists across a restart', async () => {
    const services = await renderApp({ link: 'settings' });
    await pressControl('Italiano', 'radio');

    await renderApp({ services, link: 'settings' });

    expect(screen.getByRole('heading', { name: 'Impostazioni' })).toBeOnTheScreen();
  });
});

describe('offline data', () => {
  it('shows the counts of the imported catalogue', async () => {
    await renderApp({ link: 'settings' });

    expect(await screen.findByText('1 artwork')).toBeOnTheScreen();
    expect(screen.getByText('0 photographs')).toBeOnTheScreen();
  });

  it('says when the catalogue was built without some sources', async () => {
    const services = createFakeServices({ missingSources: ['library-scans.csv'] });

    await renderApp({ services, link: 'settings' });

    expect(screen.getByText(/only part of the catalogue/)).toBeOnTheScreen();
  });

  it('clears the image cache', async () => {
    const { imageStore } = await renderApp({ link: 'settings' });
    const clearCache = jest.spyOn(imageStore, 'clearCache');

    await pressControl('Clear image cache');

    await waitFor(() => expect(clearCache).toHaveBeenCalledTimes(1));
  });
});

describe('notices', () => {
  it('names the contacted hosts in the privacy notice', async () => {
    await renderApp({ link: 'settings' });

    await pressControl('Privacy');

    const hosts = /commons\.wikimedia.*upload\.wikimedia.*wmts\.geo\.admin.*data\.geo\.admin/;
    expect(screen.getByText(hosts)).toBeOnTheScreen();
  });

  it('says in the credits which texts are model-written', async () => {
    await renderApp({ link: 'settings' });

    await pressControl('Credits and terms');

    expect(screen.getByText(/An AI model wrote the picture descriptions/)).toBeOnTheScreen();
  });
});
