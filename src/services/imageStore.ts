/** Image URIs by work id. A URI can change between launches, so it must not be persisted. */
export type SavedImageUris = Record<string, string>;

/** Images in app storage, which the system does not purge as it does the image cache. */
export interface ImageStore {
  listImages(): Promise<SavedImageUris>;
  /**
   * Downloads `url` and returns the saved image's URI, or null when the server cannot supply this
   * particular image. Rejects on any other failure, and never saves a partial file.
   */
  saveImage(workId: string, url: string): Promise<string | null>;
  deleteImage(workId: string): Promise<void>;
  /** Clears the memory and disk caches of viewed images. Saved images remain. */
  clearCache(): Promise<void>;
}
