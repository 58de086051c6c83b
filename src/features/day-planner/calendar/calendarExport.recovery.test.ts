import { createExportContext } from '../../../../test/builders/calendarExportContext';
import { simulateFullDisk } from '../../../../test/database/simulateFullDisk';
import { removeStop } from '../../../domain/library/planEdits';
import {
  clearStopEventId,
  listDayPlans,
  setStopEventId,
} from '../../../storage/library/dayPlanRepository';
import { deleteStopEvents, exportSelectedStops } from './calendarExport';

const ALL_TITLES = ['Burg Eins', 'Burg Zwei', 'Burg Drei'];

let context;

function exportPlan() {
  return exportSelectedStops(context, 'plan-1');
}

async function readStoredEventIds() {
  return (await context.readPlan()).stops.map((stop) => stop.calendarEventId);
}

/** Runs an export in which the first event is created, and its id cannot be stored. */
async function exportWithFullDisk() {
  const freeDiskSpace = await simulateFullDisk(context.library);
  await expect(exportPlan()).rejects.toHaveProperty('message');
  await freeDiskSpace();
}

beforeEach(async () => {
  context = await createExportContext();
});

describe('an export after changes outside the app', () => {
  beforeEach(exportPlan);

  it('recreates a deleted event', async () => {
    context.calendar.eventsById.delete('event-2');

    await exportPlan();

    expect(context.calendar.getEventTitles()).toEqual(['Burg Eins', 'Burg Drei', 'Burg Zwei']);
    expect(await readStoredEventIds()).toEqual(['event-1', 'event-4', 'event-3']);
  });

  it('does not change an unrelated event that has a stored id', async () => {
    const unrelatedEvent = {
      ...context.calendar.eventsById.get('event-2'),
      title: 'Dentist',
      location: 'Bern',
      notes: '',
    };
    context.calendar.eventsById.set('event-2', { ...unrelatedEvent });

    await exportPlan();

    expect(context.calendar.eventsById.get('event-2')).toEqual(unrelatedEvent);
    expect(await readStoredEventIds()).toEqual(['event-1', 'event-4', 'event-3']);
  });

  it('does not overwrite the event of another stop that has a stored id', async () => {
    await setStopEventId(context.library, 'plan-1', 'stop-3', 'event-1');

    await exportPlan();

    expect(context.calendar.getEventTitles()).toEqual(ALL_TITLES);
  });

  it('finds an event whose id a calendar sync has changed', async () => {
    const { eventsById } = context.calendar;
    eventsById.set('synced', { ...eventsById.get('event-3'), id: 'synced' });
    eventsById.delete('event-3');

    await exportPlan();

    expect(await readStoredEventIds()).toEqual(['event-1', 'event-2', 'synced']);
  });

  it('does not change the user’s copy of an event', async () => {
    const copy = {
      ...context.calendar.eventsById.get('event-1'),
      id: 'copy',
      title: 'Second visit',
    };
    context.calendar.eventsById.set('copy', { ...copy });

    await exportPlan();

    expect(context.calendar.eventsById.get('copy')).toEqual(copy);
  });
});

describe('an export after a failure', () => {
  it('completes an export that failed at the second event', async () => {
    const { createEvent } = context.calendar;
    createEvent
      .mockImplementationOnce(createEvent.getMockImplementation())
      .mockRejectedValueOnce(new Error('E_EVENT_NOT_SAVED'));
    await expect(exportPlan()).rejects.toThrow('E_EVENT_NOT_SAVED');

    await exportPlan();

    expect(context.calendar.getEventTitles()).toEqual(ALL_TITLES);
  });

  it('creates no duplicate when an id could not be stored and the date has changed since', async () => {
    await exportWithFullDisk();
    await context.editPlan(() => ({ date: '2027-11-20' }));

    await exportPlan();

    expect(context.calendar.getEventTitles()).toEqual(ALL_TITLES);
  });

  it('creates no duplicate when an id could not be stored and its event not be deleted', async () => {
    context.calendar.deleteEvent.mockRejectedValueOnce(new Error('E_EVENT_NOT_DELETED'));
    await exportWithFullDisk();

    await exportPlan();

    expect(context.calendar.getEventTitles()).toEqual(ALL_TITLES);
  });

  it('recovers an id that was lost when the app was terminated', async () => {
    await exportPlan();
    await clearStopEventId(context.library, 'plan-1', 'stop-3');

    await exportPlan();

    expect(await readStoredEventIds()).toEqual(['event-1', 'event-2', 'event-3']);
  });

  it.each(['getEvent', 'listEvents'])('creates no event when %s fails', async (methodName) => {
    await exportPlan();
    context.calendar[methodName].mockRejectedValueOnce(new Error('E_MISSING_PERMISSIONS'));

    await expect(exportPlan()).rejects.toThrow('E_MISSING_PERMISSIONS');

    expect(context.calendar.getEventTitles()).toEqual(ALL_TITLES);
  });
});

describe('a plan that was restored on another phone', () => {
  beforeEach(async () => {
    await exportPlan();
    const [portablePlan] = await listDayPlans(context.library);
    context = { ...(await createExportContext(portablePlan)), calendar: context.calendar };
  });

  it('moves its events when it is postponed', async () => {
    await context.editPlan(() => ({ date: '2027-05-29' }));

    await exportPlan();

    expect(context.calendar.getEventTitles()).toEqual(ALL_TITLES);
  });

  it('finds the obsolete event of a removed stop', async () => {
    await context.editPlan(removeStop('stop-2'));

    await deleteStopEvents(context, 'plan-1', 'obsolete');

    expect(context.calendar.getEventTitles()).toEqual(['Burg Eins', 'Burg Drei']);
  });
});

it('creates each event once when two exports overlap', async () => {
  await Promise.all([exportPlan(), exportPlan()]);

  expect(context.calendar.getEventTitles()).toEqual(ALL_TITLES);
});
