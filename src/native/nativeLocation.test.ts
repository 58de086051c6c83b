import * as ExpoLocation from 'expo-location';

import { createNativeLocation } from './nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 46.9, longitude: 7.4, accuracy: 30 },
  })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getProviderStatusAsync: jest.fn(async () => ({ locationServicesEnabled: true })),
  hasServicesEnabledAsync: jest.fn(async () => false),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
}));

const expoLocation = jest.mocked(ExpoLocation);

describe('createNativeLocation', () => {
  it('requests permission again after a denial with canAskAgain false', async () => {
    const location = createNativeLocation();
    expoLocation.requestForegroundPermissionsAsync.mockResolvedValueOnce({
      granted: false,
      canAskAgain: false,
    });

    const results = [await location.requestPermission(), await location.requestPermission()];

    expect(results).toEqual([false, true]);
  });

  it('reads the system location switch', async () => {
    expect(await createNativeLocation().isEnabled()).toBe(false);
  });

  it('prefers a position from the last minute', async () => {
    expoLocation.getLastKnownPositionAsync.mockResolvedValueOnce({
      coords: { latitude: 47, longitude: 8, accuracy: 2000 },
    });

    const position = await createNativeLocation().getPosition();

    expect(position).toEqual({ lat: 47, lon: 8, accuracyMetres: 2000 });
    expect(expoLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
    expect(expoLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('measures the position when there is no recent one', async () => {
    expect(await createNativeLocation().getPosition()).toEqual({
      lat: 46.9,
      lon: 7.4,
      accuracyMetres: 30,
    });
  });

  it.each([
    ['Balanced', 'iOS, which reports no providers', {}],
    ['Balanced', 'Android with both providers', { gpsAvailable: true, networkAvailable: true }],
    ['High', 'Android with GPS only', { gpsAvailable: true, networkAvailable: false }],
  ])('uses %s accuracy and no settings dialog on %s', async (accuracyName, _, providerStatus) => {
    expoLocation.getProviderStatusAsync.mockResolvedValueOnce(providerStatus);

    await createNativeLocation().getPosition();

    expect(expoLocation.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: ExpoLocation.Accuracy[accuracyName],
      mayShowUserSettingsDialog: false,
    });
  });
});
