import { buildWorkDetail } from '../../test/builders/catalogueBuilders';
import { createFakeImageStore } from '../../test/fakes/fakeImageStore';
import { createSavedImageSync } from './savedImageSync';

const RATE_LIMIT_ERROR = new Error('response has status 429');

function createTestSync(requiredWorkIds: string[], savedUris = {}) {
  const options = {
    imageStore: createFakeImageStore(savedUris),
    listRequiredWorkIds: jest.fn(async () => requiredWorkIds),
    getWork: jest.fn(async (id: string) => buildWorkDetail({ id })),
    logError: jest.fn(),
    onChange: jest.fn(),
  };
  const listRequestedIds = () => options.imageStore.saveImage.mock.calls.map(([id]) => id);
  return { ...options, sync: createSavedImageSync(options), listRequestedIds };
}

it('downloads the display rendition of each missing image', async () => {
  const { sync, imageStore } = createTestSync(['nb-1', 'nb-2'], { 'nb-1': 'file:///1.jpg' });

  await sync.synchronizeImages();

  expect(imageStore.saveImage.mock.calls).toEqual([
    ['nb-2', expect.stringContaining('width=1280')],
  ]);
});

it('publishes the URIs after each download', async () => {
  const { sync, onChange } = createTestSync(['nb-1', 'nb-2']);

  await sync.synchronizeImages();

  const publishedIds = onChange.mock.calls.map(([uris]) => Object.keys(uris));
  expect(publishedIds).toEqual([[], ['nb-1'], ['nb-1', 'nb-2']]);
});

it('starts no download while another is pending', async () => {
  const { sync, imageStore, listRequestedIds } = createTestSync(['nb-1', 'nb-2']);
  imageStore.saveImage.mockReturnValueOnce(new Promise(() => undefined));
  void sync.synchronizeImages();
  await new Promise(setImmediate);

  void sync.synchronizeImages();
  await new Promise(setImmediate);

  expect(listRequestedIds()).toEqual(['nb-1']);
});

it('starts no download after cancellation', async () => {
  const { sync, imageStore, listRequestedIds } = createTestSync(['nb-1', 'nb-2']);
  imageStore.saveImage.mockImplementationOnce(async () => {
    sync.cancelSynchronization();
    return 'file:///1.jpg';
  });

  await sync.synchronizeImages();

  expect(listRequestedIds()).toEqual(['nb-1']);
});

it('continues past an unavailable image and does not request it again', async () => {
  const { sync, imageStore, listRequestedIds } = createTestSync(['nb-1', 'nb-2']);
  imageStore.saveImage.mockResolvedValueOnce(null);

  await sync.synchronizeImages();
  await sync.synchronizeImages();

  expect(listRequestedIds()).toEqual(['nb-1', 'nb-2']);
});

it('sends no further request after a failed download', async () => {
  const { sync, imageStore, listRequestedIds } = createTestSync(['nb-1', 'nb-2']);
  imageStore.saveImage.mockRejectedValueOnce(RATE_LIMIT_ERROR);

  await sync.synchronizeImages();
  await sync.synchronizeImages();

  expect(listRequestedIds()).toEqual(['nb-1']);
});

it('retries a failed download when downloads resume', async () => {
  const { sync, imageStore, listRequestedIds } = createTestSync(['nb-1', 'nb-2']);
  imageStore.saveImage.mockRejectedValueOnce(RATE_LIMIT_ERROR);
  await sync.synchronizeImages();

  await sync.resumeDownloads();

  expect(listRequestedIds()).toEqual(['nb-1', 'nb-1', 'nb-2']);
});

describe('deletion', () => {
  const savedUris = { 'nb-1': 'file:///1.jpg', 'nb-2': 'file:///2.jpg' };

  it('deletes an image that nothing references', async () => {
    const { sync, imageStore } = createTestSync(['nb-1'], savedUris);

    await sync.synchronizeImages();

    expect(await imageStore.listImages()).toEqual({ 'nb-1': 'file:///1.jpg' });
  });

  it('deletes nothing when the library cannot be read', async () => {
    const { sync, imageStore, listRequiredWorkIds } = createTestSync([], savedUris);
    listRequiredWorkIds.mockRejectedValue(new Error('database disk image is malformed'));

    await sync.synchronizeImages();

    expect(await imageStore.listImages()).toEqual(savedUris);
  });

  it('keeps the images of works that the catalogue no longer has', async () => {
    const { sync, imageStore, getWork } = createTestSync(['nb-1', 'nb-2', 'nb-3'], savedUris);
    getWork.mockResolvedValue(null);

    await sync.synchronizeImages();

    expect(await imageStore.listImages()).toEqual(savedUris);
  });
});

it('logs a failed download', async () => {
  const { sync, imageStore, logError } = createTestSync(['nb-1']);
  imageStore.saveImage.mockRejectedValue(RATE_LIMIT_ERROR);

  await sync.synchronizeImages();

  expect(logError.mock.calls).toEqual([['downloadImage', RATE_LIMIT_ERROR]]);
});

it('logs a failed read of the required work ids', async () => {
  const { sync, listRequiredWorkIds, logError } = createTestSync([]);
  const error = new Error('disk I/O error');
  listRequiredWorkIds.mockRejectedValue(error);

  await sync.synchronizeImages();

  expect(logError.mock.calls).toEqual([['synchronizeImages', error]]);
});
