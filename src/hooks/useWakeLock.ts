import { useEffect } from 'react';

import { useServices } from '../services/services';

/** Keeps the display on while `isEnabled` is true. */
export function useWakeLock(isEnabled: boolean): void {
  const { device } = useServices();
  useEffect(() => (isEnabled ? device.acquireWakeLock() : undefined), [device, isEnabled]);
}
