import type { DayPlanInput } from '../library/dayPlan';
import { createStop } from '../library/planEdits';
import { listLegs } from '../library/planLegs';
import { addDays, getZurichDate, getZurichMinuteOfDay, type IsoDate } from '../time/zurichTime';

const DEFAULT_START_MINUTE_OF_DAY = 9 * 60;

interface TemplateStop {
  placeId: string;
  durationMin?: number;
  /** The duration of the leg from the previous stop. */
  travelMin?: number;
}

/** The content of a new plan. An omitted value gets the planner's default. */
export interface PlanTemplate {
  title: string;
  stops: TemplateStop[];
  date?: IsoDate;
  startMinuteOfDay?: number;
  tourId?: string;
}

/** Returns the date of the next `startMinuteOfDay` in Zurich after `now`. */
export function getDefaultDate(startMinuteOfDay: number, now: Date): IsoDate {
  return addDays(getZurichDate(now), getZurichMinuteOfDay(now) < startMinuteOfDay ? 0 : 1);
}

export function createPlan(id: string, template: PlanTemplate, now: Date): DayPlanInput {
  const { title, tourId = null, startMinuteOfDay = DEFAULT_START_MINUTE_OF_DAY } = template;
  const stops = template.stops.map(({ placeId, durationMin }, index) =>
    createStop(`stop-${index + 1}`, placeId, durationMin),
  );
  const route = { origin: null, stops, destination: null };
  return {
    id,
    title,
    tourId,
    date: template.date ?? getDefaultDate(startMinuteOfDay, now),
    startMinuteOfDay,
    ...route,
    legDurations: listLegs(route).flatMap((leg, index) => {
      const durationMin = template.stops[index + 1]?.travelMin;
      return durationMin === undefined ? [] : [{ ...leg, durationMin }];
    }),
    eventSearchDates: [],
  };
}
