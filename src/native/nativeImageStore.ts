import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { ImageStore } from '../services/imageStore';
import { UNAVAILABLE_IMAGE_STATUSES } from '../sources/commonsUrls';
import { buildUserAgent } from '../sources/userAgent';

const FILE_EXTENSION = '.jpg';
const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * expo-file-system reports the HTTP status only in the error message, with a colon on Android and
 * without one on iOS.
 */
const HTTP_STATUS_PATTERN = /response has status:? (\d+)/;

export function createNativeImageStore(): ImageStore {
  const directory = new Directory(Paths.document, 'saved-images');

  function getImageFile(parentDirectory: Directory, workId: string): File {
    return new File(parentDirectory, encodeURIComponent(workId) + FILE_EXTENSION);
  }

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

    async saveImage(workId, url) {
      // Android streams into the destination, so an interrupted download leaves a partial file.
      const temporaryFile = getImageFile(Paths.cache, workId);
      try {
        await File.downloadFileAsync(url, temporaryFile, {
          headers: { 'User-Agent': buildUserAgent() },
          idempotent: true,
          signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
        });
      } catch (error) {
        const status = Number(HTTP_STATUS_PATTERN.exec(String(error))?.[1]);
        if (UNAVAILABLE_IMAGE_STATUSES.includes(status)) return null;
        throw error;
      }
      directory.create({ idempotent: true });
      const file = getImageFile(directory, workId);
      await temporaryFile.move(file, { overwrite: true });
      return file.uri;
    },

    async deleteImage(workId) {
      const file = getImageFile(directory, workId);
      if (file.exists) file.delete();
    },

    async clearCache() {
      const results = await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
      if (results.includes(false)) {
        throw new Error(`clearMemoryCache and clearDiskCache returned ${results.join(' and ')}`);
      }
    },
  };
}
