import type { LocationService } from '../src/services/location';

function getBrowserPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      maximumAge: 60_000,
      timeout: 10_000,
    });
  });
}

export function createPreviewLocation(): LocationService {
  return {
    // A browser prompts for permission only as part of a position request.
    requestPermission: () =>
      getBrowserPosition().then(
        () => true,
        (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
      ),
    isEnabled: async () => true,
    async getPosition() {
      const { coords } = await getBrowserPosition();
      return { lat: coords.latitude, lon: coords.longitude, accuracyMetres: coords.accuracy };
    },
  };
}
