import { createExportContext } from '../../../../test/builders/calendarExportContext';
import { buildStops, buildThreeStopPlan } from '../../../../test/builders/dayPlanFixtures';
import { buildBreak, buildStop } from '../../../../test/builders/libraryBuilders';
import { removeStop, toggleStopSelection } from '../../../domain/library/planEdits';
import { parseMinuteOfDay } from '../../../domain/time/minuteOfDay';
import { upsertDayPlans } from '../../../storage/library/dayPlanRepository';
import { CalendarPermissionError, deleteStopEvents, exportSelectedStops } from './calendarExport';

const OBSOLETING_EDITS = [
  ['an unchecked', toggleStopSelection('stop-2')],
  ['a removed', removeStop('stop-2')],
];

describe('the first export', () => {
  it('creates events for the checked stops only', async () => {
    const context = await createExportContext();
    await context.editPlan(toggleStopSelection('stop-2'));

    const result = await exportSelectedStops(context, 'plan-1');

    expect(result).toEqual({ savedEventCount: 2, calendarTitles: ['Home'], obsoleteEventCount: 0 });
    expect(context.calendar.getAllEvents()).toMatchObject([
      { title: 'Burg Eins', location: 'Burg Eins, Testwil BE' },
      { title: 'Burg Drei', location: 'Burg Drei, Testwil BE' },
    ]);
  });

  it.each([
    ['in winter', '2027-01-16', '09:00', '2027-01-16T08:00Z', '2027-01-16T09:30Z'],
    ['in summer', '2027-05-15', '09:00', '2027-05-15T07:00Z', '2027-05-15T08:30Z'],
    ['after the March change', '2027-03-28', '09:00', '2027-03-28T07:00Z', '2027-03-28T08:30Z'],
    ['across the March change', '2027-03-28', '01:00', '2027-03-28T00:00Z', '2027-03-28T01:30Z'],
    ['after the October change', '2027-10-31', '09:00', '2027-10-31T08:00Z', '2027-10-31T09:30Z'],
    ['across the October change', '2027-10-31', '01:45', '2027-10-30T23:45Z', '2027-10-31T01:15Z'],
    ['across midnight', '2027-12-31', '23:45', '2027-12-31T22:45Z', '2028-01-01T00:15Z'],
  ])('writes Zurich times %s', async (_, date, startTime, expectedStart, expectedEnd) => {
    const context = await createExportContext({
      date,
      startMinuteOfDay: parseMinuteOfDay(startTime),
    });

    await exportSelectedStops(context, 'plan-1');

    expect(context.calendar.getAllEvents()[0]).toMatchObject({
      startDate: new Date(expectedStart),
      endDate: new Date(expectedEnd),
    });
  });

  it('dates a stop that starts after midnight on the next day', async () => {
    const context = await createExportContext({ startMinuteOfDay: parseMinuteOfDay('23:00') });

    await exportSelectedStops(context, 'plan-1');

    expect(context.calendar.getAllEvents()[2].startDate).toEqual(
      new Date('2027-05-16T02:30+02:00'),
    );
  });

  it('creates an event for each of two visits to one place', async () => {
    const context = await createExportContext({
      stops: [buildStop({ id: 'stop-1' }), buildStop({ id: 'stop-2' })],
    });

    await exportSelectedStops(context, 'plan-1');

    expect(context.calendar.getEventTitles()).toEqual(['Burg Eins', 'Burg Eins']);
  });

  it.each(['break', 'custom'])('exports a stop of kind %s with its note', async (kind) => {
    const context = await createExportContext({ stops: [buildBreak({ kind, note: 'Table 4' })] });

    await exportSelectedStops(context, 'plan-1');

    expect(context.calendar.getAllEvents()).toMatchObject([
      { title: 'Lunch', location: '', notes: expect.stringMatching(/^Table 4\n/) },
    ]);
  });

  it('skips a stop whose place is missing from the catalogue', async () => {
    const context = await createExportContext({ stops: buildStops(404, 2) });

    await exportSelectedStops(context, 'plan-1');

    expect(context.calendar.getEventTitles()).toEqual(['Burg Zwei']);
  });

  it('does not reuse the events of another plan with the same stop ids', async () => {
    const context = await createExportContext();
    await upsertDayPlans(context.library, [buildThreeStopPlan({ id: 'plan-10' })]);
    await exportSelectedStops(context, 'plan-10');

    await exportSelectedStops(context, 'plan-1');

    expect(context.calendar.getAllEvents()).toHaveLength(6);
  });

  it('neither reads nor writes the calendar without permission', async () => {
    const context = await createExportContext();
    context.calendar.requestPermission.mockResolvedValue(false);

    await expect(exportSelectedStops(context, 'plan-1')).rejects.toThrow(CalendarPermissionError);

    expect(context.calendar.listEvents).not.toHaveBeenCalled();
    expect(context.calendar.getAllEvents()).toEqual([]);
  });
});

describe('a later export', () => {
  let context;

  beforeEach(async () => {
    context = await createExportContext();
    await exportSelectedStops(context, 'plan-1');
  });

  it('moves the existing events to a new date', async () => {
    await context.editPlan(() => ({ date: '2027-11-20' }));

    await exportSelectedStops(context, 'plan-1');

    expect(context.calendar.getAllEvents()).toMatchObject([
      { id: 'event-1', startDate: new Date('2027-11-20T09:00+01:00') },
      { id: 'event-2', startDate: new Date('2027-11-20T10:45+01:00') },
      { id: 'event-3', startDate: new Date('2027-11-20T12:30+01:00') },
    ]);
  });

  it('keeps text that the user added to the notes', async () => {
    context.calendar.eventsById.get('event-1').notes += '\nBring the tickets';

    await exportSelectedStops(context, 'plan-1');

    expect(context.calendar.eventsById.get('event-1').notes).toContain('Bring the tickets');
  });

  it('also names the calendar that the user moved an event to', async () => {
    context.calendar.eventsById.get('event-2').calendarId = 'work';

    const { calendarTitles } = await exportSelectedStops(context, 'plan-1');

    expect(calendarTitles).toEqual(['Home', 'Work']);
  });

  it.each(OBSOLETING_EDITS)(
    'reports the event of %s stop, and leaves it unchanged',
    async (_, edit) => {
      const expectedEvent = { ...context.calendar.eventsById.get('event-2') };
      await context.editPlan(edit);
      await context.editPlan(() => ({ startMinuteOfDay: 600 }));

      const { obsoleteEventCount } = await exportSelectedStops(context, 'plan-1');

      expect(obsoleteEventCount).toBe(1);
      expect(context.calendar.eventsById.get('event-2')).toEqual(expectedEvent);
    },
  );

  it.each(OBSOLETING_EDITS)('does not report the deleted event of %s stop', async (_, edit) => {
    await context.editPlan(edit);
    context.calendar.eventsById.delete('event-2');

    const { obsoleteEventCount } = await exportSelectedStops(context, 'plan-1');

    expect(obsoleteEventCount).toBe(0);
  });

  it('reuses the kept event of a stop that is checked again', async () => {
    await context.editPlan(toggleStopSelection('stop-2'));
    await exportSelectedStops(context, 'plan-1');
    await context.editPlan(toggleStopSelection('stop-2'));

    await exportSelectedStops(context, 'plan-1');

    expect(context.calendar.getAllEvents()).toHaveLength(3);
  });
});

describe('deleteStopEvents', () => {
  let context;

  beforeEach(async () => {
    context = await createExportContext();
    await exportSelectedStops(context, 'plan-1');
  });

  it.each(OBSOLETING_EDITS)('deletes the obsolete event of %s stop', async (_, edit) => {
    await context.editPlan(edit);

    const deletedCount = await deleteStopEvents(context, 'plan-1', 'obsolete');

    expect(deletedCount).toBe(1);
    expect(context.calendar.getEventTitles()).toEqual(['Burg Eins', 'Burg Drei']);
  });

  it('deletes the obsolete event of a place that a refresh has removed', async () => {
    await deleteStopEvents({ ...context, places: context.places.slice(1) }, 'plan-1', 'obsolete');

    expect(context.calendar.getEventTitles()).toEqual(['Burg Zwei', 'Burg Drei']);
  });

  it('deletes all events and their ids, those of removed stops included', async () => {
    await context.editPlan(removeStop('stop-2'));

    await deleteStopEvents(context, 'plan-1', 'all');

    expect(context.calendar.getAllEvents()).toEqual([]);
    expect(await context.readPlan()).toMatchObject({
      stops: [{ calendarEventId: null }, { calendarEventId: null }],
      removedStopEvents: [],
    });
  });

  it('keeps an unrelated event that has a stored id', async () => {
    Object.assign(context.calendar.eventsById.get('event-2'), {
      title: 'Dentist',
      location: 'Bern',
      notes: '',
    });

    await deleteStopEvents(context, 'plan-1', 'all');

    expect(context.calendar.getEventTitles()).toEqual(['Dentist']);
  });

  it('keeps the id of an event that could not be deleted', async () => {
    context.calendar.deleteEvent.mockRejectedValueOnce(new Error('E_EVENT_NOT_DELETED'));

    await expect(deleteStopEvents(context, 'plan-1', 'all')).rejects.toThrow('E_EVENT_NOT_DELETED');

    expect((await context.readPlan()).stops[0].calendarEventId).toBe('event-1');
  });
});
