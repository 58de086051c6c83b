import '../../test/mocks/mockMapLibreModules';
import '../../test/mocks/mockWidgetModules';

import { readdirSync } from 'node:fs';

import { render, screen, waitFor } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { AppRegistry, Linking, NativeModules, Platform } from 'react-native';

import { SAMPLE_CATALOGUE, SAMPLE_DAILY_WORK } from '../../test/builders/sampleCatalogue';
import { createFakeSnapshot } from '../../test/fakes/fakeSnapshot';
import { registerMockAsset } from '../../test/mocks/mockAssets';
import { getDatabaseDirectory } from '../../test/mocks/opSqliteNodeBuild';
import {
  androidWidgetModule,
  iosWidgetModule,
  runWidgetTask,
} from '../../test/mocks/widgetModules';
import { pressControl } from '../../test/renderApp';
import {
  getGuideTextsFileName,
  getStoriesFileName,
  OUTLINES_FILE_NAME,
  TOURS_FILE_NAME,
  TRANSPORT_STOPS_FILE_NAME,
  NAMES_FILE_NAME,
  HOLDERS_FILE_NAME,
  WORK_INDEX_FILE_NAMES,
} from '../domain/catalogue/snapshot';
import { LANGUAGES } from '../domain/language';

jest.mock('@op-engineering/op-sqlite', () =>
  jest.requireActual('../../test/mocks/opSqliteNodeBuild'),
);

jest.mock('expo-audio', () => jest.requireActual('../../test/mocks/mockExpoAudio').expoAudioMock);

const hideSplashScreen = jest.fn();

// The native modules whose mocks in jest-expo are missing or incomplete.
Object.assign(globalThis.expo.modules, {
  Burnt: {},
  ExpoNetwork: {
    addListener: () => ({ remove: () => undefined }),
    getNetworkStateAsync: async () => ({ isConnected: true }),
  },
  ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: () => hideSplashScreen() },
});
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});

// React Native installs this implementation in place of Node's, and Expo adds `timeout` to it.
const { AbortController, AbortSignal } = jest.requireActual('abort-controller');
AbortSignal.timeout = globalThis.AbortSignal.timeout;
Object.assign(globalThis, { AbortController, AbortSignal });

globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));

/** Returns the sample catalogue in the form of generated/snapshot.ts. */
async function buildBundledSnapshot() {
  const { readFile, ...content } = createFakeSnapshot(SAMPLE_CATALOGUE);
  const { workFileNames, artistFileNames, placeFileNames } = content.manifest;
  const fileNames = [
    ...workFileNames,
    ...artistFileNames,
    ...placeFileNames,
    ...LANGUAGES.map(getGuideTextsFileName),
    ...LANGUAGES.map(getStoriesFileName),
    TOURS_FILE_NAME,
    TRANSPORT_STOPS_FILE_NAME,
    ...Object.values(WORK_INDEX_FILE_NAMES),
    HOLDERS_FILE_NAME,
    NAMES_FILE_NAME,
    OUTLINES_FILE_NAME,
  ];
  const fileAssets = {};
  for (const fileName of fileNames)
    fileAssets[fileName] = registerMockAsset(await readFile(fileName));
  for (const image of Object.values(content.images)) image.thumbnail = registerMockAsset('JPEG');
  return { ...content, fileAssets };
}

let RootComponent;

beforeAll(async () => {
  new Directory(iosWidgetModule.widgetsDirectory).create({ intermediates: true });
  const snapshot = await buildBundledSnapshot();
  jest.doMock('../../generated/snapshot', () => ({ snapshot }), { virtual: true });
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_, getComponent) => {
    RootComponent = getComponent();
  });
  jest.requireActual('../../index');
});

async function launchApp(initialUrl = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  render(<RootComponent />);
  await screen.findAllByRole('heading');
}

function pressTab(tabName) {
  return pressControl(tabName, Platform.OS === 'ios' ? 'button' : 'tab');
}

function getWidgetUrl() {
  return Platform.OS === 'ios'
    ? iosWidgetModule.updateTimeline.mock.lastCall[0][0].props.url
    : androidWidgetModule.drawWidgetById.mock.lastCall[0].light.props.clickActionData.uri;
}

it.each([
  ['Today', 'Previous days'],
  ['Explore', '1 work'],
  ['Map', '1 place'],
  ['Library', 'Favourites'],
  ['Settings', 'Refresh data'],
])('opens the %s tab', async (tabName, expectedText) => {
  await launchApp();

  await pressTab(tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

it('fetches only one tile and the two place files during a visit of every tab', async () => {
  await launchApp();

  for (const tabName of ['Explore', 'Map']) await pressTab(tabName);
  await waitFor(() => expect(fetch).toHaveBeenCalled());
  for (const tabName of ['Library', 'Settings']) await pressTab(tabName);
  await pressControl('Refresh data');

  await screen.findByText(/The refresh could not be completed/);
  expect(fetch.mock.calls.map(([url]) => url).sort()).toEqual([
    expect.stringMatching(/^https:\/\/data\.geo\.admin\.ch\/ch\.babs\.[^?]+\.xtf\.zip$/),
    expect.stringMatching(/^https:\/\/data\.geo\.admin\.ch\/ch\.bak\.[^?]+\.xtf\.zip$/),
    expect.stringMatching(/^https:\/\/wmts\.geo\.admin\.ch\/[^?]+\/8\/133\/90\.jpeg$/),
  ]);
});

it('opens the daily work from the link that it published to the widget', async () => {
  await launchApp();
  const widgetUrl = await waitFor(getWidgetUrl);
  await screen.unmountAsync();

  await launchApp(widgetUrl);

  expect(await screen.findByText(SAMPLE_DAILY_WORK.catalogueText)).toBeOnTheScreen();
});

it('defines `AbortSignal.throwIfAborted`, which the image queue needs', () => {
  expect(new AbortController().signal).toHaveProperty('throwIfAborted', expect.any(Function));
});

it('keeps the splash screen until the first screen has rendered', async () => {
  hideSplashScreen.mockImplementationOnce(() => screen.queryByText('Previous days') !== null);

  await launchApp();

  await waitFor(() => expect(hideSplashScreen).toHaveNthReturnedWith(1, true));
});

if (Platform.OS === 'android') {
  it('draws the widget in the headless task without opening a database', async () => {
    await runWidgetTask('WIDGET_UPDATE');

    expect(getWidgetUrl()).toBe(`swissart://work/${SAMPLE_DAILY_WORK.id}`);
    expect(readdirSync(getDatabaseDirectory())).toEqual([]);
  });
}
