import { createFakeImageStore } from '../../../test/fakes/fakeImageStore';
import { createImageQueue } from '../../sources/images/imageQueue';
import { createSavedImageSync } from './savedImageSync';

const buildIds = (count) => Array.from({ length: count }, (_, index) => `nb-${index}`);
const buildImage = (id) => ({ id, commonsFileName: `${id}.jpg` });

function createTestSync(requiredIds, savedUris = {}) {
  let skippedIds = [];
  const imageStore = createFakeImageStore(savedUris);
  const options = {
    imageStore,
    libraryImages: {
      listRequiredIds: jest.fn(async () => new Set(requiredIds)),
      getImage: jest.fn(async (id) => buildImage(id)),
      listSkippedIds: async () => skippedIds,
      setSkippedIds: async (ids) => void (skippedIds = ids),
    },
    isOnline: jest.fn(() => true),
    requestConsent: jest.fn(async () => true),
    logError: jest.fn(),
    onChange: jest.fn(),
  };
  const imageQueue = createImageQueue({ ...options, ...imageStore });
  const saveImage = imageStore.saveImage.getMockImplementation();

  return {
    ...options,
    sync: createSavedImageSync({ ...options, imageQueue }),
    listRequestedIds: () => imageStore.saveImage.mock.calls.map(([id]) => id),
    listSavedIds: async () => Object.keys(await imageStore.listImages()),
    refuseImages(refusedIds, status) {
      imageStore.saveImage.mockImplementation(async (id) => {
        if (refusedIds.includes(id)) throw new Error(`response has status ${status}`);
        return saveImage(id);
      });
    },
  };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('downloads', () => {
  it('downloads the display rendition of each missing image', async () => {
    const { sync, imageStore } = createTestSync(buildIds(2), { 'nb-0': 'file:///0.jpg' });

    await sync.synchronizeImages();

    const urls = imageStore.saveImage.mock.calls.map(([, url]) => url);
    expect(urls).toEqual([expect.stringContaining('nb-1.jpg?width=1280')]);
  });

  it('publishes the URIs after each download', async () => {
    const { sync, onChange } = createTestSync(buildIds(2));

    await sync.synchronizeImages();

    const publishedIds = onChange.mock.calls.map(([uris]) => Object.keys(uris));
    expect(publishedIds).toEqual([[], ['nb-0'], ['nb-0', 'nb-1']]);
  });

  it('starts no download after cancellation', async () => {
    const { sync, imageStore, listRequestedIds } = createTestSync(buildIds(5));
    imageStore.saveImage.mockImplementationOnce(async () => sync.cancelSynchronization());

    await sync.synchronizeImages();

    expect(listRequestedIds()).toEqual(['nb-0']);
  });

  it('starts no download while offline', async () => {
    const { sync, isOnline, listRequestedIds } = createTestSync(buildIds(1));
    isOnline.mockReturnValue(false);

    await sync.synchronizeImages();

    expect(listRequestedIds()).toEqual([]);
  });
});

describe('failures', () => {
  it.each([403, 404, 500])('saves 99 of 100 images when one has status %i', async (status) => {
    const { sync, refuseImages, listSavedIds } = createTestSync(buildIds(100));
    refuseImages(['nb-2'], status);

    await sync.synchronizeImages();

    expect(await listSavedIds()).toHaveLength(99);
  });

  it('does not request a deleted file again', async () => {
    const { sync, refuseImages, listRequestedIds } = createTestSync(buildIds(1));
    refuseImages(['nb-0'], 404);
    await sync.synchronizeImages();

    await sync.synchronizeImages();

    expect(listRequestedIds()).toEqual(['nb-0']);
  });

  it('retries a failed download after 30 s', async () => {
    const { sync, imageStore, listSavedIds } = createTestSync(buildIds(1));
    imageStore.saveImage.mockRejectedValueOnce(new Error('response has status 429'));
    await sync.synchronizeImages();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await listSavedIds()).toEqual(['nb-0']);
  });

  it('stops early when every download fails', async () => {
    const { sync, refuseImages, listRequestedIds } = createTestSync(buildIds(100));
    refuseImages(buildIds(100), 500);

    await sync.synchronizeImages();

    expect(listRequestedIds().length).toBeLessThan(12);
  });

  it('gets past 15 failing images on the next attempt', async () => {
    const { sync, refuseImages, listSavedIds } = createTestSync(buildIds(100));
    refuseImages(buildIds(15), 500);
    await sync.synchronizeImages();

    await sync.synchronizeImages();

    expect(await listSavedIds()).toHaveLength(85);
  });
});

describe('consent', () => {
  it.each([
    [400, []],
    [401, [[401]]],
  ])('for %i images is requested with %j', async (imageCount, expectedCalls) => {
    const { sync, requestConsent } = createTestSync(buildIds(imageCount));

    await sync.synchronizeImages();

    expect(requestConsent.mock.calls).toEqual(expectedCalls);
  });

  it('is not requested again for a retry', async () => {
    const { sync, refuseImages, requestConsent } = createTestSync(buildIds(500));
    refuseImages(buildIds(500), 500);
    await sync.synchronizeImages();

    await sync.synchronizeImages();

    expect(requestConsent).toHaveBeenCalledTimes(1);
  });

  it('downloads only a later favourite after 5,000 images were declined', async () => {
    const requiredIds = buildIds(5000);
    const { sync, requestConsent, listRequestedIds } = createTestSync(requiredIds);
    requestConsent.mockResolvedValueOnce(false);
    await sync.synchronizeImages();

    requiredIds.push('wd-Q1');
    await sync.synchronizeImages();

    expect(listRequestedIds()).toEqual(['wd-Q1']);
  });
});

describe('deletion', () => {
  const savedUris = { 'nb-0': 'file:///0.jpg', 'nb-1': 'file:///1.jpg' };

  it('deletes an image that nothing references', async () => {
    const { sync, listSavedIds } = createTestSync(['nb-0'], savedUris);

    await sync.synchronizeImages();

    expect(await listSavedIds()).toEqual(['nb-0']);
  });

  it('deletes nothing when the library cannot be read', async () => {
    const { sync, libraryImages, listSavedIds } = createTestSync([], savedUris);
    libraryImages.listRequiredIds.mockRejectedValue(new Error('disk I/O error'));

    await sync.synchronizeImages();

    expect(await listSavedIds()).toEqual(buildIds(2));
  });

  it('keeps the images of works that the catalogue no longer has', async () => {
    const { sync, libraryImages, listSavedIds } = createTestSync(buildIds(3), savedUris);
    libraryImages.getImage.mockResolvedValue(null);

    await sync.synchronizeImages();

    expect(await listSavedIds()).toEqual(buildIds(2));
  });

  it('does not download the images again after deleteAllImages', async () => {
    const { sync, listSavedIds } = createTestSync(buildIds(2), savedUris);
    await sync.deleteAllImages();

    await sync.synchronizeImages();

    expect(await listSavedIds()).toEqual([]);
  });
});

describe('saveImages', () => {
  const options = { signal: new AbortController().signal, onStart: jest.fn() };

  it('returns the number of images that were not saved', async () => {
    const { sync, refuseImages } = createTestSync(buildIds(3));
    refuseImages(['nb-1'], 404);

    expect(await sync.saveImages(buildIds(3).map(buildImage), options)).toBe(1);
  });

  it('does not start without consent', async () => {
    const { sync, requestConsent } = createTestSync([]);
    requestConsent.mockResolvedValue(false);

    await sync.saveImages(buildIds(401).map(buildImage), options);

    expect(options.onStart).not.toHaveBeenCalled();
  });

  it('is not continued by the synchronization after it was cancelled', async () => {
    const { sync, listRequestedIds } = createTestSync(buildIds(3));
    const controller = new AbortController();
    const onStart = async () => controller.abort();
    await sync.saveImages(buildIds(3).map(buildImage), { signal: controller.signal, onStart });

    await sync.synchronizeImages();

    expect(listRequestedIds()).toEqual([]);
  });
});
