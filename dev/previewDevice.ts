import type { Device } from '../src/services/device';

export function createPreviewDevice(): Device {
  return {
    getLanguageTags: () => [...navigator.languages],
    createUuid: () => crypto.randomUUID(),
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
    shareText: async (text) => window.alert(`A phone shares this text:\n\n${text}`),
    copyText: (text) => navigator.clipboard.writeText(text),
    hasCopyConfirmation: false,
    // The preview acquires no wake lock.
    acquireWakeLock: () => () => undefined,
    subscribeToConnectivity(listener) {
      const controller = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: controller.signal });
      window.addEventListener('offline', () => listener(false), { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
