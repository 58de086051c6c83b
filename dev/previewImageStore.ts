import { Asset } from 'expo-asset';

import { estimateDownloadBytes } from '../src/queries/images/downloadSize';
import type { ImageStore, SavedImageUris } from '../src/services/imageStore';
import { fetchRetryAfterMs } from '../src/sources/images/httpStatus';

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
    // A page cannot read the size of a response from another origin.
    getTotalBytes: async () => estimateDownloadBytes(Object.keys(readUris()).length),
    async saveImage(imageId, url, signal) {
      const image = Object.assign(new Image(), { src: url });
      signal.addEventListener('abort', () => image.removeAttribute('src'));
      await image.decode();
      writeUris({ ...readUris(), [imageId]: url });
      return url;
    },
    async deleteImage(imageId) {
      const uris = readUris();
      delete uris[imageId];
      writeUris(uris);
    },
    // A lazy image outside the document sends no request, but has a size if the page has loaded it.
    isImageCached: async (url) =>
      Object.assign(new Image(), { loading: 'lazy', src: url }).naturalWidth > 0,
    // A page cannot clear the browser's HTTP cache.
    clearCache: async () => undefined,
    async encodeImage(location, maxSide) {
      const url = typeof location === 'string' ? location : Asset.fromModule(location).uri;
      const bitmap = await createImageBitmap(await (await fetch(url)).blob());
      const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
      const canvas = document.createElement('canvas');
      canvas.width = bitmap.width * scale;
      canvas.height = bitmap.height * scale;
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg');
    },
    fetchRetryAfterMs,
  };
}
