import type { PlatformOSType } from 'react-native';

import type { Coordinates } from '../domain/map/coordinates';
import type { ScheduledLeg, Waypoint } from '../domain/planning/travel';

export type MapsProvider = 'apple' | 'google';

const APPLE_MAPS_URL = 'https://maps.apple.com/';
const APPLE_MODE_FLAGS = { walking: 'w', transit: 'r' };

/** Returns a link for the maps app that the user has chosen on Android, or else for Apple Maps. */
export function buildDirectionsUrl(
  place: Coordinates & { name: string },
  platform: PlatformOSType,
): string {
  const point = `${place.lat},${place.lon}`;
  if (platform !== 'android') return `${APPLE_MAPS_URL}?daddr=${point}`;
  // Parentheses delimit the label.
  const label = encodeURIComponent(place.name.replace(/[()]/g, ''));
  return `geo:${point}?q=${point}(${label})`;
}

/** Returns a link to a map with a marker, which opens in any browser. */
export function buildWebMapUrl({ lat, lon }: Coordinates): string {
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`;
}

/** The maps app searches for the name of a waypoint without a location. */
function encodeWaypoint({ location, name }: Waypoint): string {
  return location
    ? `${location.lat.toFixed(5)},${location.lon.toFixed(5)}`
    : encodeURIComponent(name);
}

/**
 * Android's `geo:` scheme has neither an origin nor a travel mode, so the link names a provider.
 * Without `origin`, the route starts at the current position.
 */
export function buildRouteUrl(
  { origin, destination }: Pick<ScheduledLeg, 'origin' | 'destination'>,
  mode: keyof typeof APPLE_MODE_FLAGS,
  provider: MapsProvider,
): string {
  const target = encodeWaypoint(destination);
  if (provider === 'apple') {
    const originParameter = origin ? `&saddr=${encodeWaypoint(origin)}` : '';
    return `${APPLE_MAPS_URL}?daddr=${target}${originParameter}&dirflg=${APPLE_MODE_FLAGS[mode]}`;
  }
  const originParameter = origin ? `&origin=${encodeWaypoint(origin)}` : '';
  return `https://www.google.com/maps/dir/?api=1&destination=${target}${originParameter}&travelmode=${mode}`;
}
