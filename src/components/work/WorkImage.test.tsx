import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import { SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';
import { addFavourite } from '../../storage/library/favouriteRepository';
import { openLibrary } from '../../storage/library/openLibrary';

const REMOTE_WORK = buildWork({ id: 'nb-2' });

async function renderScreen(link, controlName) {
  const services = createFakeServices({ works: [SAMPLE_DAILY_WORK, REMOTE_WORK] });
  await renderApp({ services, link });
  await screen.findByRole('button', { name: controlName });
  return services;
}

function getWorkImage(workId) {
  return screen.UNSAFE_getAllByType(Image).findLast(({ props }) => props.recyclingKey === workId);
}

function failImageLoad(workId) {
  act(() => getWorkImage(workId).props.onError({ error: 'Network request failed' }));
}

describe('WorkImage', () => {
  it('requests a remote image with the User-Agent header', async () => {
    await renderScreen('work/nb-2', 'Share');

    expect(getWorkImage('nb-2').props.source.headers).toEqual({ 'User-Agent': 'FakeDevice/1.0' });
  });

  it('falls back from the display image to the thumbnail', async () => {
    await renderScreen('work/nb-2', 'Share');

    failImageLoad('nb-2');

    expect(getWorkImage('nb-2').props.source.uri).toMatch(/\?width=500$/);
  });

  it('skips no source when one reports its error twice', async () => {
    await renderScreen('work/nb-2', 'Share');
    const { onError } = getWorkImage('nb-2').props;

    act(() => onError({ error: 'Network request failed' }));
    act(() => onError({ error: 'Network request failed' }));

    expect(getWorkImage('nb-2').props.source.uri).toMatch(/\?width=500$/);
  });

  it('shows the caption when every source has failed', async () => {
    await renderScreen('work/nb-2', 'Share');

    failImageLoad('nb-2');
    failImageLoad('nb-2');

    expect(screen.getByText('Image needs a connection')).toBeOnTheScreen();
  });

  it('loads the display image again after reconnection', async () => {
    const { device } = await renderScreen('work/nb-2', 'Share');
    act(() => device.setOnline(false));
    failImageLoad('nb-2');
    failImageLoad('nb-2');

    act(() => device.setOnline(true));

    expect(getWorkImage('nb-2').props.source.uri).toMatch(/\?width=1280$/);
  });

  it('loads a failed image again when its screen regains the focus', async () => {
    await renderScreen('explore', REMOTE_WORK.title);
    failImageLoad('nb-2');
    await pressControl('Settings');

    await pressControl('Explore');

    expect(getWorkImage('nb-2').props.source.uri).toMatch(/\?width=500$/);
  });

  it('shows a saved image that is listed after the remote sources have failed', async () => {
    const services = createFakeServices({ works: [SAMPLE_DAILY_WORK, REMOTE_WORK] });
    let resolveUris;
    const urisPromise = new Promise((resolve) => (resolveUris = resolve));
    services.imageStore.listImages = () => urisPromise;
    await addFavourite(await openLibrary(services.sqliteDriver), 'nb-2', new Date(0));
    await renderApp({ services, link: 'work/nb-2' });
    await screen.findByRole('button', { name: 'Share' });
    failImageLoad('nb-2');
    failImageLoad('nb-2');

    resolveUris({ 'nb-2': 'file:///nb-2.jpg' });

    await waitFor(() => expect(getWorkImage('nb-2').props.source.uri).toBe('file:///nb-2.jpg'));
  });

  it('shows the display image while the full sheet loads', async () => {
    await renderScreen('work/nb-2/zoom', 'Zoom in');

    expect(getWorkImage('nb-2').props.placeholder.uri).toMatch(/\?width=1280$/);
  });

  it('zooms into the full sheet from Commons', async () => {
    await renderScreen('work/nb-1/zoom', 'Zoom in');

    expect(getWorkImage('nb-1').props.source.uri).toMatch(/\?width=1920$/);
  });

  it('zooms into the bundled image when the full sheet fails to load', async () => {
    const { snapshot } = await renderScreen('work/nb-1/zoom', 'Zoom in');

    failImageLoad('nb-1');

    expect(getWorkImage('nb-1').props.source).toBe(snapshot.images['nb-1'].display);
  });
});
