import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  getProviderStatusAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import type { LocationService } from '../services/location';

const MAX_POSITION_AGE_MS = 60_000;

async function measurePosition(): Promise<LocationObject> {
  // Android only: without the network provider, balanced accuracy never yields a position.
  const { gpsAvailable, networkAvailable } = await getProviderStatusAsync();
  return getCurrentPositionAsync({
    accuracy: gpsAvailable && !networkAvailable ? Accuracy.High : Accuracy.Balanced,
    // Declining this Google Play Services dialog rejects the call even when GPS works.
    mayShowUserSettingsDialog: false,
  });
}

export function createNativeLocation(): LocationService {
  return {
    // `canAskAgain` can be stale on Android, so every call makes the request.
    requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
    isEnabled: hasServicesEnabledAsync,
    async getPosition() {
      const recentPosition = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
      const { coords } = recentPosition ?? (await measurePosition());
      return { lat: coords.latitude, lon: coords.longitude, accuracyMetres: coords.accuracy };
    },
  };
}
