import type { TFunction } from 'i18next';

import type { Language } from '../../../domain/language';
import type { DayPlanInput } from '../../../domain/library/dayPlan';
import {
  listScheduledLegs,
  type Schedule,
  type ScheduledStop,
} from '../../../domain/planning/schedule';
import { hasHoursConflict } from '../../../domain/planning/stopHours';
import type { ScheduledLeg } from '../../../domain/planning/travel';
import { formatDate } from '../../../i18n/format';
import { formatPlaceSubtitle } from '../../../i18n/placeLabels';
import {
  formatPlanTitle,
  formatStopName,
  formatTimeSlot,
  formatZurichTime,
} from '../../../i18n/planLabels';
import { buildWebMapUrl } from '../../../sources/mapUrls';
import { listLegLinks } from './legLinks';
import { formatLeg, formatStopHours } from './timelineLabels';

function joinLines(lines: (string | false | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Returns the plan as plain text whose links need no app. */
export function formatPlanText(
  plan: DayPlanInput,
  schedule: Schedule,
  language: Language,
  t: TFunction,
): string {
  function formatLegParagraph(leg: ScheduledLeg | null): string | null {
    if (!leg || (leg.isEstimate && leg.distanceKm === null)) return null;
    const [{ kind, url }] = listLegLinks(leg, language, 'google');
    return joinLines([
      `↓ ${formatLeg(leg, language, t)} · ${t(`dayPlanner.leg.linkNames.${kind}`)}`,
      url,
    ]);
  }

  function formatStopParagraph(stop: ScheduledStop): string {
    return joinLines([
      `${formatTimeSlot(stop)} ${formatStopName(stop, t)}`,
      stop.place && formatPlaceSubtitle(stop.place, t),
      hasHoursConflict(stop) && formatStopHours(stop, language, t),
      stop.note,
      stop.place && buildWebMapUrl(stop.place),
    ]);
  }

  const { origin, destination } = plan;
  const hasEstimate = listScheduledLegs(schedule).some((leg) => leg.isEstimate && leg.distanceKm);
  const paragraphs = [
    joinLines([formatPlanTitle(plan, t), formatDate(plan.date, language, 'full')]),
    origin &&
      `${formatZurichTime(schedule.start)} ${origin.name} (${t('dayPlanner.origin.label')})`,
    ...schedule.stops.flatMap((stop) => [
      formatLegParagraph(stop.arrivalLeg),
      formatStopParagraph(stop),
    ]),
    formatLegParagraph(schedule.finalLeg),
    destination &&
      `${formatZurichTime(schedule.end)} ${destination.name} (${t('dayPlanner.destination.label')})`,
    joinLines([t('dayPlanner.timeZoneNote'), hasEstimate && t('dayPlanner.estimateNote')]),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
