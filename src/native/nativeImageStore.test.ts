import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { buildUserAgent } from '../sources/userAgent';
import { createNativeImageStore } from './nativeImageStore';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(async () => true), clearDiskCache: jest.fn(async () => true) },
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

it.each([404, 500])('returns null for status %i', async (status) => {
  mockResponseStatus(status);

  expect(await imageStore.saveImage('nb-1', IMAGE_URL)).toBeNull();
});

it.each([403, 429, 503])('rejects for status %i', async (status) => {
  mockResponseStatus(status);

  await expect(imageStore.saveImage('nb-1', IMAGE_URL)).rejects.toThrow(String(status));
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
