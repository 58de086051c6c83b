/** Small operating system functions that need no service of their own. */
export interface Device {
  /** Sent with each image request. */
  imageRequestHeaders?: Record<string, string>;
  /** Returns the user's languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  createUuid(): string;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** The system shows its own confirmation after `copyText`. */
  hasCopyConfirmation: boolean;
  /** Keeps the display on until the returned function is called. */
  acquireWakeLock(): () => void;
  /** Calls `listener` if the device is offline, and then on each change. Returns the unsubscriber. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
