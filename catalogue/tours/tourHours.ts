import type { Place } from '../../src/domain/catalogue/place';
import { isInSeason } from '../../src/domain/catalogue/tour';
import { listPlaceStops, type PlaceStop } from '../../src/domain/planning/schedule';
import { getStopHours, hasHoursConflict } from '../../src/domain/planning/stopHours';
import { buildTourSchedule } from '../../src/domain/planning/tourPlan';
import { addDays, type IsoDate } from '../../src/domain/time/zurichTime';
import { formatZurichTime } from '../../src/i18n/planLabels';
import type { TourContent, TourStopContent } from '../curated/tourContent';
import { EXTRACT_DATE } from '../openstreetmap/extract';
import type { Reporter } from '../reporter';
import { convertTour } from './buildTours';

/** Applies to an indoor stop whose hours are unknown. */
const ASSUMED_CLOSING_TIME = '17:00';
const MONTHS_PER_YEAR = 12;
const SATURDAY_INDEX = 6;

function getSecondSaturday(year: number, month: number): IsoDate {
  const earliestDate = `${year}-${String(month).padStart(2, '0')}-08`;
  return addDays(earliestDate, SATURDAY_INDEX - new Date(earliestDate).getUTCDay());
}

/** Returns one Saturday for each month of the first calendar year that the hours cover in full. */
function listCheckDates(places: Place[]): IsoDate[] {
  const dataYears = places.map(({ openingHours }) =>
    new Date(openingHours?.dataDate ?? EXTRACT_DATE).getUTCFullYear(),
  );
  const year = Math.max(...dataYears) + 1;
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => getSecondSaturday(year, index + 1));
}

function findConflictReason(stop: PlaceStop, content: TourStopContent | undefined): string | null {
  const { opensAt, isOutdoor } = content ?? {};
  if (hasHoursConflict(stop)) return 'is outside the opening hours';
  if (opensAt && formatZurichTime(stop.start) < opensAt) return `starts before opensAt ${opensAt}`;
  const isClosingAssumed = !isOutdoor && getStopHours(stop).status === 'unknown';
  if (isClosingAssumed && formatZurichTime(stop.end) > ASSUMED_CLOSING_TIME) {
    return `has unknown hours and ends after ${ASSUMED_CLOSING_TIME}`;
  }
  return null;
}

function listConflictsOnDate(tour: TourContent, places: Place[], date: IsoDate): string[] {
  return listPlaceStops(buildTourSchedule(convertTour(tour), places, date)).flatMap((stop) => {
    const content = tour.stops.find(({ place }) => place.id === stop.place.id);
    const reason = findConflictReason(stop, content);
    const timeSlot = `${formatZurichTime(stop.start)}-${formatZurichTime(stop.end)}`;
    return reason ? [`Tour ${tour.id}: ${stop.place.id} on ${date} ${timeSlot} ${reason}`] : [];
  });
}

/** Describes each time slot that is not open throughout, on one Saturday a month of the season. */
export function listHoursConflicts(tour: TourContent, places: Place[]): string[] {
  return listCheckDates(places)
    .filter((date) => isInSeason(date, tour.season))
    .flatMap((date) => listConflictsOnDate(tour, places, date));
}

/** A conflict is not an error, because downloaded hours can change at any time. */
export function reportHoursConflicts(
  tours: TourContent[],
  places: Place[],
  reporter: Reporter,
): void {
  for (const conflict of tours.flatMap((tour) => listHoursConflicts(tour, places))) {
    reporter.logMessage(conflict);
  }
}
