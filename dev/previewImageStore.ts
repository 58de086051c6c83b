import type { ImageStore, SavedImageUris } from '../src/services/imageStore';

const STORAGE_KEY = 'savedImages';

function readUris(): SavedImageUris {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as SavedImageUris;
}

function writeUris(uris: SavedImageUris): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(uris));
}

/** Loads each image into the browser's HTTP cache and records its URL. */
export function createPreviewImageStore(): ImageStore {
  return {
    listImages: async () => readUris(),
    async saveImage(workId, url) {
      const image = new Image();
      image.src = url;
      await image.decode();
      writeUris({ ...readUris(), [workId]: url });
      return url;
    },
    async deleteImage(workId) {
      const uris = readUris();
      delete uris[workId];
      writeUris(uris);
    },
    // A page cannot clear the browser's HTTP cache.
    clearCache: async () => undefined,
  };
}
