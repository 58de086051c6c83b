import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import { SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';

const REMOTE_WORK = buildWork({ id: 'nb-2' });
const NOT_FOUND_MESSAGE = 'Download marked as failed because of invalid response status code 404';

let services;

beforeEach(() => {
  onlineManager.setOnline(true);
  services = createFakeServices({ works: [SAMPLE_DAILY_WORK, REMOTE_WORK] });
});

function listViewProps(imageId) {
  const views = screen.UNSAFE_queryAllByType(Image);
  return views.map(({ props }) => props).filter(({ recyclingKey }) => recyclingKey === imageId);
}

function findViewProps(uriSuffix, imageId = 'nb-2') {
  return waitFor(() => {
    const props = listViewProps(imageId).find(({ source }) => source.uri?.endsWith(uriSuffix));
    if (!props) throw new Error(`No view of ${imageId} has a URI that ends in ${uriSuffix}`);
    return props;
  });
}

async function failLoad(uriSuffix, imageId) {
  const { onError } = await findViewProps(uriSuffix, imageId);
  await act(async () => onError({ error: NOT_FOUND_MESSAGE }));
}

async function renderUnavailableImage() {
  await renderApp({ services, link: 'work/nb-2' });
  await failLoad('width=1280');
  await failLoad('width=500');
}

it('tints the placeholder of a work without a ThumbHash in its main colour', async () => {
  const work = { ...REMOTE_WORK, colour: 'blue', thumbHash: null };
  services = createFakeServices({ works: [SAMPLE_DAILY_WORK, work] });

  await renderApp({ services, link: 'work/nb-2' });

  expect(await screen.findByTestId('colour-tint')).toHaveStyle({ backgroundColor: '#5482B0' });
});

describe('sources', () => {
  it('requests a remote image with the User-Agent header', async () => {
    await renderApp({ services, link: 'work/nb-2' });

    const { source } = await findViewProps('width=1280');

    expect(source.headers).toEqual({ 'User-Agent': 'FakeDevice/1.0' });
  });

  it('falls back from the display image to the thumbnail', async () => {
    await renderApp({ services, link: 'work/nb-2' });

    await failLoad('width=1280');

    expect(await findViewProps('width=500')).toBeDefined();
  });

  it('shows the cached thumbnail beneath the loading display image', async () => {
    services.imageStore.isImageCached.mockImplementation(async (url) => url.endsWith('width=500'));
    await renderApp({ services, link: 'work/nb-2' });

    await findViewProps('width=1280');

    const widths = listViewProps('nb-2').map(({ source }) => source.uri.split('=')[1]);
    expect(widths).toEqual(['500', '1280']);
  });

  it('keeps the bundled image when the full sheet fails to load', async () => {
    await renderApp({ services, link: 'work/nb-1/zoom' });

    await failLoad('width=1920', 'nb-1');

    expect(listViewProps('nb-1').at(-1).source).toBe(services.snapshot.images['nb-1'].display);
  });

  it('shows an image that is saved after its remote sources have failed', async () => {
    await renderUnavailableImage();

    await pressControl(/Add to favourites/);

    expect(await findViewProps('saved-images/nb-2.jpg')).toBeDefined();
  });

  it('requests an image whose saved copy cannot be decoded', async () => {
    await renderApp({ services, link: 'work/nb-2' });
    await pressControl(/Add to favourites/);

    await failLoad('saved-images/nb-2.jpg');

    expect(await findViewProps('width=1280')).toBeDefined();
  });

  it('cancels a request when its screen loses the focus', async () => {
    await renderApp({ services, link: 'explore' });
    await findViewProps('width=500');

    await pressControl('Settings');

    await waitFor(() => expect(listViewProps('nb-2')).toHaveLength(0));
  });
});

describe('messages', () => {
  it('says that a pending image is loading', async () => {
    await renderApp({ services, link: 'work/nb-2' });

    expect(await screen.findByText('Loading image')).toBeOnTheScreen();
  });

  it('says that a failed image is unavailable while online', async () => {
    await renderUnavailableImage();

    expect(await screen.findByText('Image unavailable')).toBeOnTheScreen();
  });

  it('says that an image needs a connection while offline', async () => {
    onlineManager.setOnline(false);

    await renderApp({ services, link: 'work/nb-2' });

    expect(await screen.findByText('Image needs a connection')).toBeOnTheScreen();
  });

  it('shows one notice for a grid of missing images', async () => {
    onlineManager.setOnline(false);
    const works = [SAMPLE_DAILY_WORK, REMOTE_WORK, buildWork({ id: 'nb-3' })];

    await renderApp({ services: createFakeServices({ works }), link: 'explore' });

    expect(await screen.findAllByText(/a connection/)).toHaveLength(1);
  });

  it('offers no Retry for an image without a source', async () => {
    const works = [SAMPLE_DAILY_WORK, { ...REMOTE_WORK, commonsFileName: null }];

    await renderApp({ services: createFakeServices({ works }), link: 'work/nb-2' });

    await screen.findByRole('heading', { name: REMOTE_WORK.title });
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });
});

describe('recovery', () => {
  it('loads the image again on Retry', async () => {
    await renderUnavailableImage();

    await pressControl('Try again');

    expect(await findViewProps('width=1280')).toBeDefined();
  });

  it('loads the image again after reconnection', async () => {
    onlineManager.setOnline(false);
    await renderUnavailableImage();

    await act(async () => services.device.setOnline(true));

    expect(await findViewProps('width=1280')).toBeDefined();
  });

  it('loads the image again when its screen regains the focus', async () => {
    await renderApp({ services, link: 'explore' });
    await failLoad('width=500');
    await pressControl('Settings');

    await pressControl('Explore');

    expect(await findViewProps('width=500')).toBeDefined();
  });
});
