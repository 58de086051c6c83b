import type { PlatformOSType } from 'react-native';

import type { Coordinates } from '../domain/map/coordinates';

/** Returns a link for the maps app that the user has chosen on Android, or else for Apple Maps. */
export function buildDirectionsUrl(
  place: Coordinates & { name: string },
  platform: PlatformOSType,
): string {
  const point = `${place.lat},${place.lon}`;
  if (platform !== 'android') return `https://maps.apple.com/?daddr=${point}`;
  // Parentheses delimit the label.
  const label = encodeURIComponent(place.name.replace(/[()]/g, ''));
  return `geo:${point}?q=${point}(${label})`;
}

/** Returns a link to a map with a marker, which opens in any browser. */
export function buildWebMapUrl({ lat, lon }: Coordinates): string {
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`;
}
