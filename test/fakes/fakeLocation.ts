import type { DevicePosition } from '../../src/services/location';

/** Grants permission and reports a position 1.1 km south of the sample place. */
export function createFakeLocation() {
  return {
    requestPermission: jest.fn(async () => true),
    isEnabled: jest.fn(async () => true),
    getPosition: jest.fn(async (): Promise<DevicePosition> => ({
      lat: 46.75,
      lon: 7.63,
      accuracyMetres: 20,
    })),
  };
}
