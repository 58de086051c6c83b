import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

const emitter = new EventEmitter().setMaxListeners(Infinity);

function addEventListener(eventName: string, listener: (...values: unknown[]) => void) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation(addEventListener);
  jest.mocked(Linking.addEventListener).mockImplementation(addEventListener);
});

/** Moves the app to the background or the foreground. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => emitter.emit('change', state));
}

/** Delivers `swissart://<path>` to the running app. */
export async function openLink(path: string) {
  await act(async () => emitter.emit('url', { url: `swissart://${path}` }));
}
