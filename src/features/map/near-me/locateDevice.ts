import pTimeout, { TimeoutError } from 'p-timeout';

import type { LogError } from '../../../services/errorLog';
import type { DevicePosition, LocationService } from '../../../services/location';

export const LOCATION_TIMEOUT_MS = 12_000;

export type LocationFailure = 'denied' | 'disabled' | 'timeout' | 'unavailable';

type LocationResult = { status: 'success'; position: DevicePosition } | { status: LocationFailure };

/** Requests permission, then the position. The timeout starts after the permission dialog. */
export async function locateDevice(
  location: LocationService,
  logError: LogError,
): Promise<LocationResult> {
  try {
    const isGranted = await location.requestPermission();
    // Checked first, because iOS can report the disabled switch as a denial.
    if (!(await location.isEnabled())) return { status: 'disabled' };
    if (!isGranted) return { status: 'denied' };
    const position = await pTimeout(location.getPosition(), { milliseconds: LOCATION_TIMEOUT_MS });
    return { status: 'success', position };
  } catch (error) {
    logError('locateDevice', error);
    return { status: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
  }
}
