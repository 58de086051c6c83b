import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Linking, NativeModules, Platform } from 'react-native';

import { setAppState } from '../../test/controls/systemEvents';
import { createNativeDevice } from './nativeDevice';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'rm-CH' }, { languageTag: 'it-CH' }],
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const device = createNativeDevice(jest.fn());

it('names a product and its version in the User-Agent, as Wikimedia requires', () => {
  expect(device.imageRequestHeaders['User-Agent']).toMatch(/^[\w-]+\/\d+\.\d+/);
});

it('lists the languages in the order of preference', () => {
  expect(device.getLanguageTags()).toEqual(['rm-CH', 'it-CH']);
});

it('rejects when no app handles a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(device.openUrl('geo:46.9,7.4')).rejects.toThrow('No Activity found');
});

it('rejects when the system settings cannot be opened', async () => {
  jest.mocked(Linking.openSettings).mockRejectedValueOnce(new Error('No current Activity'));

  await expect(device.openSystemSettings()).rejects.toThrow('No current Activity');
});

it('delivers shared text to the native share sheet', async () => {
  const deliveredTexts = [];
  Object.assign(NativeModules, {
    ShareModule: { share: async ({ message }) => void deliveredTexts.push(message) },
    ActionSheetManager: {
      showShareActionSheetWithOptions({ message }, _onFailure, onSuccess) {
        deliveredTexts.push(message);
        onSuccess(true);
      },
    },
  });

  await device.shareText('Testberg');

  expect(deliveredTexts).toEqual(['Testberg']);
});

it('writes copied text to the clipboard', async () => {
  await device.copyText('Testberg');

  expect(setStringAsync).toHaveBeenCalledWith('Testberg');
});

it.each([
  [32, false],
  [33, Platform.OS === 'android'],
])('reports a system confirmation of a copy at version %i as %s', (version, expectedValue) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createNativeDevice(jest.fn()).hasCopyConfirmation).toBe(expectedValue);
});

describe('acquireWakeLock', () => {
  it('releases only its own lock', () => {
    const releaseFirstLock = device.acquireWakeLock();
    device.acquireWakeLock();

    releaseFirstLock();

    const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
    expect(firstTag).not.toBe(secondTag);
    expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
  });
});

describe('subscribeToConnectivity', () => {
  beforeEach(() => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  });

  it.each([
    [{ isConnected: true }, true],
    [{ isConnected: false }, false],
    [{}, false],
  ])('reports the network state %j as %s', (networkState, expectedIsOnline) => {
    const listener = jest.fn();
    device.subscribeToConnectivity(listener);
    const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall;

    emitNetworkState(networkState);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });

  it('ignores an event that does not change the connectivity', () => {
    const listener = jest.fn();
    device.subscribeToConnectivity(listener);
    const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall;

    for (const isConnected of [true, true, false, false, true]) emitNetworkState({ isConnected });

    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  });

  it('reports a launch without a network, for which Android emits no event', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });

    const isOnline = await new Promise((resolve) => device.subscribeToConnectivity(resolve));

    expect(isOnline).toBe(false);
  });

  it.each([
    ['reports a network that was unblocked without an event', false, true],
    ['stays online after a failed query', true, false],
  ])('%s on return to the foreground', async (_behaviour, eventValue, queryValue) => {
    const listener = jest.fn();
    device.subscribeToConnectivity(listener);
    await setAppState('background');
    const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall;
    emitNetworkState({ isConnected: eventValue });
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: queryValue });

    await setAppState('active');

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('removes the native listener', () => {
    const unsubscribe = device.subscribeToConnectivity(jest.fn());

    unsubscribe();

    const [{ value: subscription }] = jest.mocked(addNetworkStateListener).mock.results;
    expect(subscription.remove).toHaveBeenCalled();
  });
});
