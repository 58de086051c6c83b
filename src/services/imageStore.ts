/** Image URIs by work or place id. A URI can change between launches, so it must not be persisted. */
export type SavedImageUris = Record<string, string>;

/** The id of a bundled asset, the URI of a saved image, or a URL. */
export type ImageLocation = number | string;

/** Images in app storage, which the system does not purge, and the cache of viewed images. */
export interface ImageStore {
  listImages(): Promise<SavedImageUris>;
  /** Returns the size of all saved images. */
  getTotalBytes(): Promise<number>;
  /**
   * Downloads `url` and returns the saved image's URI. Never saves a partial file. After an error
   * response, the rejection's message contains `status <code>`.
   */
  saveImage(imageId: string, url: string, signal: AbortSignal): Promise<string>;
  deleteImage(imageId: string): Promise<void>;
  /** Returns true when `url` can be displayed without a request. */
  isImageCached(url: string): Promise<boolean>;
  /** Clears the memory and disk caches of viewed images. Saved images remain. */
  clearCache(): Promise<void>;
  /** Returns a JPEG data URI of the image, scaled down to `maxSide` pixels in width and height. */
  encodeImage(location: ImageLocation, maxSide: number): Promise<string>;
  /**
   * Requests the headers of `url`. Returns null unless the host throttles, and 0 when it throttles
   * without a `Retry-After` in seconds.
   */
  fetchRetryAfterMs(url: string): Promise<number | null>;
}
