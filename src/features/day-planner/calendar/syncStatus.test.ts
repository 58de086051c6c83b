import { createExportContext } from '../../../../test/builders/calendarExportContext';
import { buildBreak } from '../../../../test/builders/libraryBuilders';
import {
  appendStop,
  removeStop,
  setStopTexts,
  toggleStopSelection,
} from '../../../domain/library/planEdits';
import { buildSchedule } from '../../../domain/planning/schedule';
import { setStopEventId } from '../../../storage/library/dayPlanRepository';
import { exportSelectedStops } from './calendarExport';
import { getSyncStatus } from './syncStatus';

let context;

async function readStatus() {
  const plan = await context.readPlan();
  return getSyncStatus(plan, buildSchedule(plan, context.places), context.t);
}

beforeEach(async () => {
  context = await createExportContext();
});

it('is notExported before the first export', async () => {
  expect(await readStatus()).toBe('notExported');
});

describe('after an export', () => {
  beforeEach(() => exportSelectedStops(context, 'plan-1'));

  it.each([
    ['upToDate', 'a new plan title', () => ({ title: 'Castles' })],
    ['outdated', 'a new date', () => ({ date: '2027-05-16' })],
    ['outdated', 'a new note', setStopTexts('stop-1', { title: '', note: 'Tickets' })],
    ['outdated', 'a new stop', appendStop(buildBreak())],
    ['hasObsoleteEvents', 'an unchecked stop', toggleStopSelection('stop-2')],
    ['hasObsoleteEvents', 'a removed last stop', removeStop('stop-3')],
  ])('is %s with %s', async (expectedStatus, _, edit) => {
    await context.editPlan(edit);

    expect(await readStatus()).toBe(expectedStatus);
  });

  it('stays outdated when the update fails', async () => {
    await context.editPlan(setStopTexts('stop-1', { title: '', note: 'Tickets' }));
    context.calendar.updateEvent.mockRejectedValueOnce(new Error('E_EVENT_NOT_SAVED'));

    await expect(exportSelectedStops(context, 'plan-1')).rejects.toThrow('E_EVENT_NOT_SAVED');

    expect(await readStatus()).toBe('outdated');
  });

  it('is unknown for an event of format version 1', async () => {
    await setStopEventId(context.library, 'plan-1', 'stop-1', 'event-1', null);

    expect(await readStatus()).toBe('unknown');
  });
});
