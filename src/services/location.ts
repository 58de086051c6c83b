import type { Coordinates } from '../domain/map/coordinates';

export interface DevicePosition extends Coordinates {
  /** The radius of uncertainty, or null when the system reports none. */
  accuracyMetres: number | null;
}

export interface LocationService {
  /** Prompts for foreground permission where the system allows it. Resolves to true if granted. */
  requestPermission(): Promise<boolean>;
  /** Reads the system's location switch, which is independent of the permission. */
  isEnabled(): Promise<boolean>;
  /** Has no timeout, and can stay pending. */
  getPosition(): Promise<DevicePosition>;
}
