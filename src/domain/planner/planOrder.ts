import { countDaysBetween, type IsoDate } from '../zurichTime';

/** Returns the plans from `today` on, the soonest first, and then past plans, the latest first. */
export function sortUpcomingFirst<Plan extends { date: IsoDate }>(
  plans: readonly Plan[],
  today: IsoDate,
): Plan[] {
  const upcomingPlans = plans.filter((plan) => plan.date >= today);
  const pastPlans = plans.filter((plan) => plan.date < today);
  return [
    ...upcomingPlans.sort((first, second) => countDaysBetween(second.date, first.date)),
    ...pastPlans.sort((first, second) => countDaysBetween(first.date, second.date)),
  ];
}
