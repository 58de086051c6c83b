import type { ScheduledLeg, Waypoint } from '../domain/planning/travel';

export type MapsProvider = 'apple' | 'google';

const APPLE_MODE_FLAGS = { walking: 'w', transit: 'r' };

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
    return `https://maps.apple.com/?daddr=${target}${originParameter}&dirflg=${APPLE_MODE_FLAGS[mode]}`;
  }
  const originParameter = origin ? `&origin=${encodeWaypoint(origin)}` : '';
  return `https://www.google.com/maps/dir/?api=1&destination=${target}${originParameter}&travelmode=${mode}`;
}
