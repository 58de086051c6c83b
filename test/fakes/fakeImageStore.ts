import type { ImageLocation, ImageStore, SavedImageUris } from '../../src/services/imageStore';

const IMAGE_BYTES = 2_000_000;

export function createFakeImageStore(initialUris: SavedImageUris = {}) {
  const uris = { ...initialUris };
  return {
    listImages: async () => ({ ...uris }),
    getTotalBytes: async () => Object.keys(uris).length * IMAGE_BYTES,
    saveImage: jest.fn(async (imageId: string, _url: string, _signal: AbortSignal) => {
      uris[imageId] = `file:///saved-images/${imageId}.jpg`;
      return uris[imageId];
    }),
    deleteImage: async (imageId: string) => {
      delete uris[imageId];
    },
    isImageCached: jest.fn(async (_url: string) => false),
    clearCache: jest.fn(async () => undefined),
    encodeImage: jest.fn(
      async (location: ImageLocation, _maxSide: number) =>
        `data:image/jpeg;base64,${btoa(String(location))}`,
    ),
    fetchRetryAfterMs: jest.fn(async (_url: string): Promise<number | null> => null),
  } satisfies ImageStore;
}
