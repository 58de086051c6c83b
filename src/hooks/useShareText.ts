import { useServices } from '../services/services';

/** Returns a function that opens the system share sheet, and logs a failure. */
export function useShareText(): (text: string) => void {
  const { device, logError } = useServices();
  return (text) => {
    device.shareText(text).catch((error: unknown) => logError('shareText', error));
  };
}
