import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Tests run the whole app on real timers and real SQLite, and wait with `findBy` queries. Updates
// between two steps of a test are therefore expected, and React must not report them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React's development build captures a stack trace for each element. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// React reads the clock for each component, and the preset's `jest.fn` would record every call.
performance.now = Date.now;

// The default of 1 s is too short when test files run in parallel on few cores.
configure({ asyncUtilTimeout: 15_000 });

// The garbage collection timers of the query cache must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timer.unref();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
