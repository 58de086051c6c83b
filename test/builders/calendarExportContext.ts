import type { PortableDayPlan } from '../../src/domain/library/dayPlan';
import type { PlanEdit } from '../../src/domain/library/planEdits';
import { createI18n } from '../../src/i18n/createI18n';
import {
  getDayPlan,
  updateDayPlan,
  upsertDayPlans,
} from '../../src/storage/library/dayPlanRepository';
import { openTestLibrary } from '../database/openTestLibrary';
import { createFakeCalendar } from '../fakes/fakeCalendar';
import { buildThreeStopPlan, PLAN_PLACES } from './dayPlanFixtures';

/** Stores `plan-1` in an empty library, beside an empty calendar. */
export async function createExportContext(overrides: Partial<PortableDayPlan> = {}) {
  const library = await openTestLibrary();
  await upsertDayPlans(library, [buildThreeStopPlan(overrides)]);
  return {
    calendar: createFakeCalendar(),
    library,
    places: PLAN_PLACES,
    t: createI18n('en').t,
    editPlan: (edit: PlanEdit) => updateDayPlan(library, 'plan-1', edit, new Date()),
    readPlan: () => getDayPlan(library, 'plan-1'),
  };
}
