import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageStore } from '../services/imageStore';
import { fetchRetryAfterMs } from '../sources/images/httpStatus';
import { buildUserAgent } from '../sources/userAgent';

const FILE_EXTENSION = '.jpg';
const ENCODING_OPTIONS = { base64: true, compress: 0.8, format: SaveFormat.JPEG };

function getImageFile(directory: Directory, imageId: string): File {
  return new File(directory, encodeURIComponent(imageId) + FILE_EXTENSION);
}

export function createNativeImageStore(): ImageStore {
  const directory = new Directory(Paths.document, 'saved-images');
  const headers = { 'User-Agent': buildUserAgent() };

  return {
    async listImages() {
      const files = directory.exists ? directory.list() : [];
      return Object.fromEntries(
        files.map(({ name, uri }) => [
          decodeURIComponent(name.slice(0, -FILE_EXTENSION.length)),
          uri,
        ]),
      );
    },

    getTotalBytes: async () => (directory.exists ? (directory.size ?? 0) : 0),

    async saveImage(imageId, url, signal) {
      // Android streams into the destination, so an interrupted download leaves a partial file.
      const temporaryFile = getImageFile(Paths.cache, imageId);
      await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true, signal });
      directory.create({ idempotent: true });
      const file = getImageFile(directory, imageId);
      await temporaryFile.move(file, { overwrite: true });
      return file.uri;
    },

    async deleteImage(imageId) {
      const file = getImageFile(directory, imageId);
      if (file.exists) file.delete();
    },

    isImageCached: async (url) => Boolean(await Image.getCachePathAsync(url)),

    async clearCache() {
      const results = await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
      if (results.includes(false)) {
        throw new Error(`clearMemoryCache and clearDiskCache returned ${results.join(' and ')}`);
      }
    },

    async encodeImage(location, maxSide) {
      // The manipulator's own loader sends no headers and cannot read an Android resource.
      const source = typeof location === 'number' ? location : { uri: location, headers };
      const decodedImage = await Image.loadAsync(source, { maxWidth: maxSide, maxHeight: maxSide });
      const renderedImage = await ImageManipulator.manipulate(decodedImage).renderAsync();
      const { base64, uri } = await renderedImage.saveAsync(ENCODING_OPTIONS);
      new File(uri).delete();
      return `data:image/jpeg;base64,${base64}`;
    },

    fetchRetryAfterMs: (url) => fetchRetryAfterMs(url, headers),
  };
}
