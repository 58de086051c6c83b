import { useServices } from '../services/services';

export function useOpenSystemSettings(): () => Promise<void> {
  const { device, logError } = useServices();
  return () =>
    device.openSystemSettings().catch((error: unknown) => logError('openSystemSettings', error));
}
