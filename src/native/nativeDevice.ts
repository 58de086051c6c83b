import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, Linking, Platform, Share } from 'react-native';

import type { Device } from '../services/device';
import type { LogError } from '../services/errorLog';
import { buildUserAgent } from '../sources/userAgent';

const ANDROID_13_API_LEVEL = 33;

export function createNativeDevice(logError: LogError): Device {
  const logWakeLockError = (error: unknown): void => logError('setWakeLock', error);

  return {
    imageRequestHeaders: { 'User-Agent': buildUserAgent() },
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    createUuid: randomUUID,
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({ message: text });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
    hasCopyConfirmation: Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL,
    acquireWakeLock() {
      const tag = randomUUID();
      // On Android both calls reject after the Activity is destroyed, which also releases the lock.
      activateKeepAwakeAsync(tag).catch(logWakeLockError);
      return () => void deactivateKeepAwake(tag).catch(logWakeLockError);
    },
    subscribeToConnectivity(listener) {
      let wasOnline: boolean | undefined;
      // Android emits an event for each change of a capability, such as the signal strength.
      function reportState(isOnline: boolean): void {
        if (isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      }
      function queryState(): void {
        getNetworkStateAsync()
          .then(({ isConnected = false }) => {
            // A failed query also resolves as disconnected, so that result overrides no event.
            if (isConnected || wasOnline === undefined) reportState(isConnected);
          })
          .catch((error: unknown) => logError('getNetworkState', error));
      }
      // Android emits no event when the app is launched without a network.
      queryState();
      const subscriptions = [
        addNetworkStateListener(({ isConnected = false }) => reportState(isConnected)),
        // Android blocks the network of a background app, and emits no event when it unblocks it.
        AppState.addEventListener('change', (appState) => {
          if (appState === 'active') queryState();
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
