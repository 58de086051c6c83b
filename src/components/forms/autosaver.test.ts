import { AUTOSAVE_DELAY_MS, createAutosaver } from './autosaver';

function createTestAutosaver() {
  const saveValue = jest.fn(async (_value: string) => undefined);
  const onStatusChange = jest.fn();
  return { saveValue, onStatusChange, autosaver: createAutosaver(saveValue, onStatusChange) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createAutosaver', () => {
  it('saves only the latest of several quick changes', async () => {
    const { autosaver, saveValue } = createTestAutosaver();

    autosaver.scheduleSave('a');
    autosaver.scheduleSave('ab');
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(saveValue.mock.calls).toEqual([['ab']]);
  });

  it('lags less than one second behind input without pauses', async () => {
    let savedTimeMs = 0;
    let maxLagMs = 0;
    const autosaver = createAutosaver(async (timeMs: number) => (savedTimeMs = timeMs), jest.fn());

    for (let timeMs = 0; timeMs < 10_000; timeMs += 100) {
      maxLagMs = Math.max(maxLagMs, timeMs - savedTimeMs);
      autosaver.scheduleSave(timeMs);
      await jest.advanceTimersByTimeAsync(100);
    }

    expect(maxLagMs).toBeLessThan(1000);
  });

  it('saves nothing on a flush without a change', async () => {
    const { autosaver, saveValue } = createTestAutosaver();

    await autosaver.flushChange();

    expect(saveValue).not.toHaveBeenCalled();
  });

  it('saves a change that was made during a write', async () => {
    const { autosaver, saveValue } = createTestAutosaver();
    saveValue.mockImplementationOnce(async () => autosaver.scheduleSave('ab'));

    autosaver.scheduleSave('a');
    await jest.advanceTimersByTimeAsync(2 * AUTOSAVE_DELAY_MS);

    expect(saveValue.mock.calls).toEqual([['a'], ['ab']]);
  });

  it('repeats a failed write on the next flush', async () => {
    const { autosaver, saveValue } = createTestAutosaver();
    saveValue.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    autosaver.scheduleSave('a');

    const results = [await autosaver.flushChange(), await autosaver.flushChange()];

    expect(results).toEqual([false, true]);
    expect(saveValue.mock.calls).toEqual([['a'], ['a']]);
  });

  it('reports a failure until a later value is saved', async () => {
    const { autosaver, saveValue, onStatusChange } = createTestAutosaver();
    saveValue.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    for (const value of ['a', 'ab']) {
      autosaver.scheduleSave(value);
      await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    }

    expect(onStatusChange.mock.calls.flat()).toEqual(['pending', 'failed', 'saved']);
  });

  it('ignores a failure that is reported after a later value was saved', async () => {
    const { autosaver, saveValue, onStatusChange } = createTestAutosaver();
    saveValue.mockReturnValueOnce(
      new Promise((_resolve, reject) => setTimeout(reject, 3 * AUTOSAVE_DELAY_MS)),
    );
    autosaver.scheduleSave('a');
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    autosaver.scheduleSave('ab');
    await jest.runAllTimersAsync();

    expect(onStatusChange).toHaveBeenLastCalledWith('saved');
  });

  it('does not save a discarded change', async () => {
    const { autosaver, saveValue } = createTestAutosaver();
    autosaver.scheduleSave('a');

    autosaver.discardChange();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(saveValue).not.toHaveBeenCalled();
  });
});
