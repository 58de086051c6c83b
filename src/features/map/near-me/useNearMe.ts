import { useState } from 'react';

import type { PlaceSummary } from '../../../domain/catalogue/place';
import { findNearbyPlaces } from '../../../domain/places/nearbyPlaces';
import { useSheetState } from '../../../hooks/useSheetState';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { DevicePosition } from '../../../services/location';
import { useServices } from '../../../services/services';
import { locateDevice, type LocationFailure } from './locateDevice';

export type NearMeFailure = LocationFailure | 'outOfRange';

interface NearMe {
  /** The last position found. It exists only in this hook's state and is never stored. */
  position: DevicePosition | null;
  isLocating: boolean;
  /** The reason for which the canton picker was last opened. */
  failure: NearMeFailure;
  isPickerOpen: boolean;
  requestPosition: () => Promise<void>;
  closePicker: () => void;
}

/** Calls `onSuccess` with a position that has places nearby, and otherwise opens the picker. */
export function useNearMe(
  places: readonly PlaceSummary[],
  onSuccess: (position: DevicePosition) => void,
): NearMe {
  const { location, logError } = useServices();
  const guardWrite = useWriteGuard();
  const [position, setPosition] = useState<DevicePosition | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const picker = useSheetState<NearMeFailure>('unavailable');

  async function requestPosition(): Promise<void> {
    setIsLocating(true);
    const result = await locateDevice(location, logError);
    setIsLocating(false);
    if (result.status !== 'success') return picker.openSheet(result.status);
    setPosition(result.position);
    const hasNearbyPlaces = findNearbyPlaces(places, result.position).places.length > 0;
    if (!hasNearbyPlaces) return picker.openSheet('outOfRange');
    onSuccess(result.position);
  }

  return {
    position,
    isLocating,
    failure: picker.target,
    isPickerOpen: picker.isOpen,
    requestPosition: () => guardWrite(requestPosition),
    closePicker: picker.closeSheet,
  };
}
