import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { parseHttpStatus } from '../sources/images/httpStatus';
import { buildUserAgent } from '../sources/userAgent';
import { createNativeImageStore } from './nativeImageStore';

jest.mock('expo-image', () => ({
  Image: {
    clearMemoryCache: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
    getCachePathAsync: jest.fn(),
    loadAsync: jest.fn(),
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const IMAGE_URL = 'http://127.0.0.1/scan.jpg';

// jest-expo backs File and Directory with expo-file-system's own in-memory mock.
const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');
const imageStore = createNativeImageStore();

function mockResponseStatus(status: number) {
  const separator = Platform.OS === 'android' ? ':' : '';
  downloadFileAsync.mockRejectedValueOnce(
    new Error(`Unable to download a file: response has status${separator} ${status}`),
  );
}

beforeEach(() => {
  for (const entry of Paths.document.list()) entry.delete();
});

it('saves an image in the document directory', async () => {
  const uri = await imageStore.saveImage('nb-1', IMAGE_URL);

  expect(uri).toBe(`${Paths.document.uri}saved-images/nb-1.jpg`);
  expect(new File(String(uri)).size).toBeGreaterThan(0);
});

it.each(['nb-1', '../nb 1%.jpg'])('lists the image of "%s" after a restart', async (workId) => {
  const uri = await imageStore.saveImage(workId, IMAGE_URL);

  expect(await createNativeImageStore().listImages()).toEqual({ [workId]: uri });
});

it('sends the User-Agent of the app', async () => {
  await imageStore.saveImage('nb-1', IMAGE_URL);

  const [, , options] = downloadFileAsync.mock.calls[0];
  expect(options?.headers).toEqual({ 'User-Agent': buildUserAgent() });
});

it('saves nothing when the download is interrupted', async () => {
  downloadFileAsync.mockImplementationOnce(async (_, destination) => {
    if (Platform.OS === 'android') new File(destination.uri).write('partial');
    throw new Error('Connection reset');
  });

  const result = imageStore.saveImage('nb-1', IMAGE_URL);

  await expect(result).rejects.toThrow('Connection reset');
  expect(await imageStore.listImages()).toEqual({});
});

it.each([404, 429])('rejects with a message that has status %i', async (status) => {
  mockResponseStatus(status);

  expect(await imageStore.saveImage('nb-1', IMAGE_URL).catch(parseHttpStatus)).toBe(status);
});

it('deletes an image', async () => {
  await imageStore.saveImage('nb-1', IMAGE_URL);

  await imageStore.deleteImage('nb-1');

  expect(await imageStore.listImages()).toEqual({});
});

it('ignores the deletion of a missing image', async () => {
  await expect(imageStore.deleteImage('nb-1')).resolves.toBeUndefined();
});

it('clears the memory cache and the disk cache', async () => {
  await imageStore.clearCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('rejects when a cache reports that it was not cleared', async () => {
  jest.mocked(Image.clearDiskCache).mockResolvedValueOnce(false);

  await expect(imageStore.clearCache()).rejects.toThrow('true and false');
});

it('reports 0 bytes before the first download', async () => {
  expect(await imageStore.getTotalBytes()).toBe(0);
});

it.each([
  ['/cache/1', true],
  [null, false],
])('reports the cache path %s as %s', async (cachePath, expectedIsCached) => {
  jest.mocked(Image.getCachePathAsync).mockResolvedValueOnce(cachePath);

  expect(await imageStore.isImageCached(IMAGE_URL)).toBe(expectedIsCached);
});

describe('encodeImage', () => {
  const outputFile = new File(Paths.cache, 'output.jpg');

  beforeEach(() => {
    outputFile.write('JPEG');
    const saveAsync = async () => ({ uri: outputFile.uri, base64: 'SlBFRw==' });
    jest
      .mocked(ImageManipulator.manipulate)
      .mockReturnValue({ renderAsync: async () => ({ saveAsync }) });
  });

  it('returns a JPEG data URI', async () => {
    expect(await imageStore.encodeImage(7, 500)).toBe('data:image/jpeg;base64,SlBFRw==');
  });

  it.each([
    [7, 7],
    [IMAGE_URL, { uri: IMAGE_URL, headers: { 'User-Agent': buildUserAgent() } }],
  ])('decodes %s at the requested size', async (location, expectedSource) => {
    await imageStore.encodeImage(location, 500);

    expect(Image.loadAsync).toHaveBeenCalledWith(expectedSource, { maxWidth: 500, maxHeight: 500 });
  });

  it('deletes the output file', async () => {
    await imageStore.encodeImage(7, 500);

    expect(outputFile.exists).toBe(false);
  });
});
