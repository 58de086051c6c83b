import type { ImageStore, SavedImageUris } from '../../src/services/imageStore';

export function createFakeImageStore(initialUris: SavedImageUris = {}) {
  const uris = { ...initialUris };
  return {
    listImages: async () => ({ ...uris }),
    saveImage: jest.fn<Promise<string | null>, [workId: string, url: string]>(async (workId) => {
      uris[workId] = `file:///saved-images/${workId}.jpg`;
      return uris[workId];
    }),
    deleteImage: async (workId: string) => {
      delete uris[workId];
    },
    clearCache: jest.fn(async () => undefined),
  } satisfies ImageStore;
}
