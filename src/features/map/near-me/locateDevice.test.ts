import { createFakeLocation } from '../../../../test/fakes/fakeLocation';
import { LOCATION_TIMEOUT_MS, locateDevice } from './locateDevice';

function resolveAfterDelay(delayMs, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

const POSITION = { lat: 46.9, lon: 7.4, accuracyMetres: 10 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('locateDevice', () => {
  it.each([
    { isGranted: false, isEnabled: true, status: 'denied' },
    { isGranted: true, isEnabled: false, status: 'disabled' },
    { isGranted: false, isEnabled: false, status: 'disabled' },
  ])(
    'reports $status without a position request for isGranted $isGranted, isEnabled $isEnabled',
    async ({ isGranted, isEnabled, status }) => {
      const location = createFakeLocation();
      location.requestPermission.mockResolvedValue(isGranted);
      location.isEnabled.mockResolvedValue(isEnabled);

      expect(await locateDevice(location, jest.fn())).toEqual({ status });
      expect(location.getPosition).not.toHaveBeenCalled();
    },
  );

  it.each(['requestPermission', 'isEnabled', 'getPosition'])(
    'reports unavailable when %s rejects',
    async (methodName) => {
      const location = createFakeLocation();
      location[methodName].mockRejectedValue(new Error('Play Services are missing'));

      expect(await locateDevice(location, jest.fn())).toEqual({ status: 'unavailable' });
    },
  );

  it('ignores a position that arrives after the timeout', async () => {
    const location = createFakeLocation();
    location.getPosition.mockImplementation(() =>
      resolveAfterDelay(LOCATION_TIMEOUT_MS + 1, POSITION),
    );

    const result = locateDevice(location, jest.fn());
    await jest.runAllTimersAsync();

    expect(await result).toEqual({ status: 'timeout' });
  });

  it('starts the timeout after the permission dialog', async () => {
    const location = createFakeLocation();
    location.requestPermission.mockImplementation(() => resolveAfterDelay(60_000, true));
    location.getPosition.mockImplementation(() =>
      resolveAfterDelay(LOCATION_TIMEOUT_MS - 1, POSITION),
    );

    const result = locateDevice(location, jest.fn());
    await jest.runAllTimersAsync();

    expect(await result).toEqual({ status: 'success', position: POSITION });
  });

  it('clears its timer after a position has arrived', async () => {
    await locateDevice(createFakeLocation(), jest.fn());

    expect(jest.getTimerCount()).toBe(0);
  });
});
