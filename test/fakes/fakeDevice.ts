import { randomUUID } from 'node:crypto';

export function createFakeDevice(languageTags = ['en-GB']) {
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let wakeLockCount = 0;

  return {
    imageRequestHeaders: { 'User-Agent': 'FakeDevice/1.0' },
    getLanguageTags: () => languageTags,
    createUuid: () => randomUUID(),
    openUrl: jest.fn(async (_url: string) => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    shareText: jest.fn(async (_text: string) => undefined),
    copyText: jest.fn(async (_text: string) => undefined),
    hasCopyConfirmation: false,
    acquireWakeLock() {
      wakeLockCount += 1;
      return () => void (wakeLockCount -= 1);
    },
    subscribeToConnectivity(listener: (isOnline: boolean) => void) {
      connectivityListeners.add(listener);
      return () => void connectivityListeners.delete(listener);
    },
    hasWakeLock: () => wakeLockCount > 0,
    setOnline(isOnline: boolean) {
      for (const listener of connectivityListeners) listener(isOnline);
    },
  };
}
