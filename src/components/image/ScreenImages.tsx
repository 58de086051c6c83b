import { createContext, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';

import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { MissingImagesNotice } from './MissingImagesNotice';

interface ScreenImagesState {
  isScreenActive: boolean;
  /** The number of presses on the notice's Retry. */
  retryCount: number;
  /** Shows the screen's notice until the returned function is called. */
  registerMissingImage(): () => void;
}

/** The default value applies to an image outside all screens. */
const ScreenImagesContext = createContext<ScreenImagesState>({
  isScreenActive: true,
  retryCount: 0,
  registerMissingImage: () => () => undefined,
});

export function useScreenImages(): ScreenImagesState {
  return useContext(ScreenImagesContext);
}

/** Renders one notice below `children` for all of their images that could not be loaded. */
export function ScreenImages({ children }: { children: ReactNode }): ReactNode {
  const isScreenActive = useIsScreenActive();
  const [retryCount, setRetryCount] = useState(0);
  const [missingImageCount, setMissingImageCount] = useState(0);
  const registerMissingImage = useCallback(() => {
    setMissingImageCount((count) => count + 1);
    return () => setMissingImageCount((count) => count - 1);
  }, []);
  const state = useMemo(
    () => ({ isScreenActive, retryCount, registerMissingImage }),
    [isScreenActive, registerMissingImage, retryCount],
  );

  return (
    <ScreenImagesContext value={state}>
      {children}
      {missingImageCount > 0 && isScreenActive && (
        <MissingImagesNotice onRetry={() => setRetryCount(retryCount + 1)} />
      )}
    </ScreenImagesContext>
  );
}
