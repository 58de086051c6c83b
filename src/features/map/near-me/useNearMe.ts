import { useState } from 'react';

import type { PlaceSummary } from '../../../domain/catalogue/place';
import { findNearbyPlaces } from '../../../domain/places/nearbyPlaces';
import type { DevicePosition } from '../../../services/location';
import { useServices } from '../../../services/services';
import { locateDevice, type LocationFailure } from './locateDevice';

export type NearMeFailure = LocationFailure | 'outOfRange';

interface NearMe {
  /** The last position found. It exists only in this hook's state and is never stored. */
  position: DevicePosition | null;
  isLocating: boolean;
  /** Outlives `isPickerOpen`, so that the canton picker keeps its message while it closes. */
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
  const [position, setPosition] = useState<DevicePosition | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<NearMeFailure>('unavailable');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(reason: NearMeFailure): void {
    setFailure(reason);
    setIsPickerOpen(true);
  }

  async function requestPosition(): Promise<void> {
    if (isLocating) return;
    setIsLocating(true);
    const result = await locateDevice(location, logError);
    setIsLocating(false);
    if (result.status !== 'success') return openPicker(result.status);
    setPosition(result.position);
    const hasNearbyPlaces = findNearbyPlaces(places, result.position).places.length > 0;
    if (!hasNearbyPlaces) return openPicker('outOfRange');
    onSuccess(result.position);
  }

  return {
    position,
    isLocating,
    failure,
    isPickerOpen,
    requestPosition,
    closePicker: () => setIsPickerOpen(false),
  };
}
