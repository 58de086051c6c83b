import { createExportContext } from '../../../../test/builders/calendarExportContext';
import { buildStops } from '../../../../test/builders/dayPlanFixtures';
import { buildBreak, buildStop } from '../../../../test/builders/libraryBuilders';
import { setStopTexts } from '../../../domain/library/planEdits';
import { setStopEventId } from '../../../storage/library/dayPlanRepository';
import { exportSelectedStops } from './calendarExport';

const MARKER = '[swissart:plan-1/stop-1]';
const OTHER_TIMES = {
  startDate: new Date('2027-05-15T15:00Z'),
  endDate: new Date('2027-05-15T16:00Z'),
};

/** Exports `stops`, then applies `changes` to the first event as a calendar app would. */
async function exportAndEdit(changes, stops = buildStops(1)) {
  const context = await createExportContext({ stops });
  const exportPlan = () => exportSelectedStops(context, 'plan-1');
  const getEvent = () => context.calendar.eventsById.get('event-1');
  await exportPlan();
  Object.assign(getEvent(), changes);
  return { ...context, exportPlan, getEvent };
}

describe('an event whose notes were replaced', () => {
  it.each([
    ['nothing else', {}],
    ['its title', { title: 'Castle with Anna' }],
    ['its location', { location: 'Main gate' }],
    ['its times', OTHER_TIMES],
  ])('is recognised when %s changed', async (_, changes) => {
    const { calendar, exportPlan } = await exportAndEdit({ ...changes, notes: 'Tickets booked' });

    await exportPlan();

    expect(calendar.getAllEvents()).toMatchObject([{ notes: `Tickets booked\n${MARKER}` }]);
  });

  it.each([
    ['title and location', { title: 'Dentist', location: 'Bern' }],
    ['title and times', { title: 'Dentist', ...OTHER_TIMES }],
    ['calendar', { calendarId: 'work' }],
  ])('counts as unrelated when it differs in %s', async (_, changes) => {
    const { exportPlan, getEvent } = await exportAndEdit({ ...changes, notes: '' });
    const expectedEvent = { ...getEvent() };

    await exportPlan();

    expect(getEvent()).toEqual(expectedEvent);
  });

  it('does not match by an empty location', async () => {
    const { exportPlan, getEvent } = await exportAndEdit({ ...OTHER_TIMES, notes: '' }, [
      buildBreak(),
    ]);

    await exportPlan();

    expect(getEvent()).toMatchObject(OTHER_TIMES);
  });
});

describe('an update', () => {
  it.each([{ title: 'Castle with Anna' }, { location: 'Main gate' }])(
    'keeps the user’s %j through two exports',
    async (changes) => {
      const { exportPlan, getEvent } = await exportAndEdit(changes);

      await exportPlan();
      await exportPlan();

      expect(getEvent()).toMatchObject(changes);
    },
  );

  it('writes a title that changed in the plan', async () => {
    const { editPlan, exportPlan, getEvent } = await exportAndEdit({}, [buildBreak()]);
    await editPlan(setStopTexts('break-1', { title: 'Picnic', note: '' }));

    await exportPlan();

    expect(getEvent().title).toBe('Picnic');
  });

  it('replaces the note of the stop and keeps the lines that the user added', async () => {
    const { editPlan, exportPlan, getEvent } = await exportAndEdit(
      { notes: `Buy tickets\nBring a coat\n${MARKER}` },
      [buildStop({ note: 'Buy tickets' })],
    );
    await editPlan(setStopTexts('stop-1', { title: '', note: 'Tickets booked' }));

    await exportPlan();

    expect(getEvent().notes).toBe(`Bring a coat\n${MARKER}\nTickets booked`);
  });
});

describe('an event exported by format version 1', () => {
  it.each([
    ['unchanged', {}],
    ['renamed', { title: 'Castle with Anna' }],
  ])('is moved with the plan when it is %s', async (_, changes) => {
    const { calendar, editPlan, exportPlan, getEvent, library } = await exportAndEdit(changes);
    await setStopEventId(library, 'plan-1', 'stop-1', 'event-1', null);
    const { title, notes } = getEvent();
    await editPlan(() => ({ date: '2027-11-20' }));

    await exportPlan();

    expect(calendar.getAllEvents()).toMatchObject([
      { title, notes, startDate: new Date('2027-11-20T09:00+01:00') },
    ]);
  });

  it('is recognised without its marker', async () => {
    const { calendar, exportPlan, library } = await exportAndEdit({ notes: 'Tickets booked' });
    await setStopEventId(library, 'plan-1', 'stop-1', 'event-1', null);

    await exportPlan();

    expect(calendar.getAllEvents()).toHaveLength(1);
  });
});
