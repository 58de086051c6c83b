import type { DevicePosition, LocationService } from '../../services/location';

export const LOCATION_TIMEOUT_MS = 12_000;

export type LocationFailure = 'denied' | 'disabled' | 'timeout' | 'unavailable';

type LocationResult = { status: 'success'; position: DevicePosition } | { status: LocationFailure };

async function getPositionWithTimeout(location: LocationService): Promise<DevicePosition | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
  });
  try {
    return await Promise.race([location.getPosition(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Requests permission, then the position. The timeout starts after the permission dialog. */
export async function locateDevice(location: LocationService): Promise<LocationResult> {
  try {
    const isGranted = await location.requestPermission();
    // Checked first, because iOS can report the disabled switch as a denial.
    if (!(await location.isEnabled())) return { status: 'disabled' };
    if (!isGranted) return { status: 'denied' };
    const position = await getPositionWithTimeout(location);
    return position ? { status: 'success', position } : { status: 'timeout' };
  } catch {
    return { status: 'unavailable' };
  }
}
