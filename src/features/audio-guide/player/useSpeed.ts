import { useState } from 'react';

import { useLibraryMutation, useLibraryQuery } from '../../../queries/libraryQuery';
import { getSetting, setSetting } from '../../../storage/library/settingsRepository';

const SPEEDS = [0.75, 1, 1.25, 1.5] as const;
const DEFAULT_SPEED = 1;

interface SpeedSetting {
  speed: number;
  isLoaded: boolean;
  cycleSpeed: () => void;
}

/** The stored playback speed. A selection applies at once, even when it cannot be stored. */
export function useSpeed(isEnabled: boolean): SpeedSetting {
  const storedQuery = useLibraryQuery(
    ['settings', 'record', 'guideSpeed'],
    (library) => getSetting(library, 'guideSpeed'),
    { enabled: isEnabled },
  );
  const { mutate: saveSpeed } = useLibraryMutation('settings', (library, speed: number) =>
    setSetting(library, 'guideSpeed', String(speed)),
  );
  const [selectedSpeed, setSelectedSpeed] = useState<number>();
  const storedSpeed = SPEEDS.find((candidate) => String(candidate) === storedQuery.data);
  const speed = selectedSpeed ?? storedSpeed ?? DEFAULT_SPEED;

  return {
    speed,
    isLoaded: storedQuery.isFetched,
    cycleSpeed() {
      const nextSpeed = SPEEDS.find((candidate) => candidate > speed) ?? SPEEDS[0];
      setSelectedSpeed(nextSpeed);
      saveSpeed(nextSpeed);
    },
  };
}
