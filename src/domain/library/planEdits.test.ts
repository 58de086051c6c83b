import { buildStops, buildThreeStopPlan } from '../../../test/builders/dayPlanFixtures';
import { buildStop } from '../../../test/builders/libraryBuilders';
import {
  appendStop,
  changeStopDuration,
  createStop,
  removeStop,
  reorderStops,
  setLegDuration,
  toggleStopSelection,
} from './planEdits';
import { selectCurrentLegDurations } from './planLegs';

function getEditedStops(edit, stops = buildStops(1, 2, 3)) {
  const plan = buildThreeStopPlan({ stops });
  return { ...plan, ...edit(plan) }.stops;
}

describe('plan edits', () => {
  it('appends a checked stop of 90 minutes', () => {
    const stops = getEditedStops(appendStop(createStop('new', 'kgs-1')));

    expect(stops[3]).toMatchObject({
      id: 'new',
      placeId: 'kgs-1',
      durationMin: 90,
      selected: true,
    });
  });

  it('does not append a stop id twice', () => {
    expect(getEditedStops(appendStop(createStop('stop-1', 'kgs-2')))).toEqual(buildStops(1, 2, 3));
  });

  it('removes only one of two visits to a place', () => {
    const stops = [buildStop({ id: 'first' }), buildStop({ id: 'second' })];

    expect(getEditedStops(removeStop('first'), stops)).toEqual([stops[1]]);
  });

  it('toggles the selection of one stop', () => {
    const stops = getEditedStops(toggleStopSelection('stop-2'));

    expect(stops.map((stop) => stop.selected)).toEqual([true, false, true]);
  });

  it.each([
    [90, 15, 105],
    [20, -15, 15],
    [710, 15, 720],
  ])('changes a duration of %i by %i to %i', (durationMin, deltaMinutes, expectedDurationMin) => {
    const [stop] = getEditedStops(changeStopDuration('stop-1', deltaMinutes), [
      buildStop({ durationMin }),
    ]);

    expect(stop.durationMin).toBe(expectedDurationMin);
  });

  it('keeps a stop that was added after the order was chosen', () => {
    expect(getEditedStops(reorderStops(['stop-2', 'stop-1']))).toEqual(buildStops(2, 1, 3));
  });

  it('does not restore a stop that was removed after the order was chosen', () => {
    const edit = reorderStops(['stop-3', 'stop-2', 'stop-1']);

    expect(getEditedStops(edit, buildStops(1, 3))).toEqual(buildStops(3, 1));
  });
});

describe('leg durations', () => {
  const FIRST_LEG = { fromId: 'stop-1', toId: 'stop-2', durationMin: 50 };
  const SECOND_LEG = { fromId: 'stop-2', toId: 'stop-3', durationMin: 70 };

  function getEditedLegDurations(edit) {
    const plan = buildThreeStopPlan({ legDurations: [FIRST_LEG, SECOND_LEG] });
    return selectCurrentLegDurations({ ...plan, ...edit(plan) });
  }

  it('replaces the duration of one leg', () => {
    expect(getEditedLegDurations(setLegDuration(FIRST_LEG, 0))).toEqual([
      { ...FIRST_LEG, durationMin: 0 },
      SECOND_LEG,
    ]);
  });

  it('restores the estimate for a duration of null', () => {
    expect(getEditedLegDurations(setLegDuration(FIRST_LEG, null))).toEqual([SECOND_LEG]);
  });

  it('resets only the legs that a new order changes', () => {
    const edit = reorderStops(['stop-3', 'stop-1', 'stop-2']);

    expect(getEditedLegDurations(edit)).toEqual([FIRST_LEG]);
  });
});
