import { mapInTimeSlices } from './mapInTimeSlices';

afterEach(() => jest.restoreAllMocks());

describe('mapInTimeSlices', () => {
  it('maps the items in order', async () => {
    expect(await mapInTimeSlices([1, 2, 3], (value) => value * 2)).toEqual([2, 4, 6]);
  });

  it('lets a pending timer run once a time slice has expired', async () => {
    let elapsedMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
    const events: string[] = [];

    await mapInTimeSlices(['a', 'b', 'c'], (item) => {
      if (item === 'a') setTimeout(() => events.push('timer'), 0);
      events.push(item);
      elapsedMs += 5;
    });

    expect(events).toEqual(['a', 'b', 'timer', 'c']);
  });
});
