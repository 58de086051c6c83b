import type { Coordinates } from '../map/coordinates';

/** From the most to the least useful for a journey. `local` is a bus, tram, metro or funicular. */
export const TRANSPORT_MODES = ['train', 'local', 'boat', 'cable-car', 'chairlift'] as const;

export type TransportMode = (typeof TRANSPORT_MODES)[number];

export interface TransportStop extends Coordinates {
  /** The stop's number in the national timetable, such as 8507000. */
  number: number;
  name: string;
  /** Of several, the first in `TRANSPORT_MODES`. */
  mode: TransportMode;
}

export interface NearestStop extends Pick<TransportStop, 'number' | 'name'> {
  /** In a straight line from the place. */
  distanceKm: number;
}

/** A row of the snapshot's stop file, whose order ranks equal search matches. */
export type SnapshotTransportStop = [
  number: number,
  name: string,
  mode: TransportMode,
  lat: number,
  lon: number,
  searchName: string,
  searchAliases: string,
];
