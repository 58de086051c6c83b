import type { Language } from '../../../domain/language';
import { estimateWalkingMin, type ScheduledLeg } from '../../../domain/planning/travel';
import { getZurichDate, getZurichMinuteOfDay } from '../../../domain/time/zurichTime';
import { buildRouteUrl, type MapsProvider } from '../../../sources/mapUrls';
import { buildJourneyTimetableUrl } from '../../../sources/timetableUrls';

interface LegLink {
  kind: 'timetable' | 'directions' | 'walking';
  url: string;
}

/** Returns the links that plan the travel of `leg`, the most useful first. */
export function listLegLinks(
  leg: ScheduledLeg,
  language: Language,
  provider: MapsProvider,
): [LegLink, ...LegLink[]] {
  const origin = leg.origin?.transportStop;
  const destination = leg.destination.transportStop;
  const sharesTransportStop = origin && origin.number === destination?.number;
  if (sharesTransportStop || estimateWalkingMin(leg.distanceKm) !== null) {
    return [{ kind: 'walking', url: buildRouteUrl(leg, 'walking', provider) }];
  }

  const directions: LegLink = { kind: 'directions', url: buildRouteUrl(leg, 'transit', provider) };
  if (!origin || !destination) return [directions];
  const date = getZurichDate(leg.start);
  const departureMinute = getZurichMinuteOfDay(leg.start);
  const url = buildJourneyTimetableUrl({ origin, destination, date, departureMinute }, language);
  return [{ kind: 'timetable', url }, directions];
}
