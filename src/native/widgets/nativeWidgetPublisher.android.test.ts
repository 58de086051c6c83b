import '../../../test/mocks/mockWidgetModules';

import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native';

import { buildArtist, buildWork } from '../../../test/builders/catalogueBuilders';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createFakeSnapshot } from '../../../test/fakes/fakeSnapshot';
import { androidWidgetModule, runWidgetTask } from '../../../test/mocks/widgetModules';
import { palettes } from '../../ui/tokens';
import { createNativeWidgetPublisher } from './nativeWidgetPublisher';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-CH' }] }));
jest
  .spyOn(Image, 'resolveAssetSource')
  .mockImplementation((assetId) => ({ uri: `drawable_${assetId}` }));

const ARTIST = buildArtist({ name: 'Anna Muster' });
const WORKS = [
  buildWork({ id: 'nb-0', title: 'Testberg', artistIds: [ARTIST.id], bundled: true }),
  buildWork({ id: 'nb-1', title: 'Testsee', bundled: true }),
];

/** The rotation starts on 1 January 2024, so the work of the clock's day is `nb-0`. */
function createPublisher({ hasImages = true } = {}) {
  const snapshot = createFakeSnapshot({ works: WORKS, artists: [ARTIST], hasImages });
  const clock = createFakeClock('2024-01-01T10:00Z');
  return { clock, snapshot, publisher: createNativeWidgetPublisher(snapshot, clock, jest.fn()) };
}

function getDrawnWidget() {
  return androidWidgetModule.drawWidgetById.mock.lastCall[0];
}

function findProps(type, node = getDrawnWidget().light) {
  return node.type === type
    ? [node.props]
    : node.children.flatMap((child) => findProps(type, child));
}

function getTexts() {
  return findProps('TextWidget').map((props) => props.text);
}

beforeEach(() => {
  for (const entry of Paths.document.list()) entry.delete();
});

describe('publishDailyWorks', () => {
  it('draws the daily work in the published language', async () => {
    await createPublisher().publisher.publishDailyWorks('fr');

    expect(getTexts()).toEqual(['Œuvre du jour', 'Testberg', 'Anna Muster']);
  });

  it('opens the work on a tap', async () => {
    await createPublisher().publisher.publishDailyWorks('en');

    expect(getDrawnWidget().light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'swissart://work/nb-0' },
    });
  });

  it('labels the bitmap for TalkBack', async () => {
    await createPublisher().publisher.publishDailyWorks('en');

    const { accessibilityLabel } = getDrawnWidget().light.props;
    expect(accessibilityLabel).toBe('Work of the day, Testberg, Anna Muster');
  });

  it.each(['light', 'dark'])('draws a %s variant', async (colourScheme) => {
    await createPublisher().publisher.publishDailyWorks('en');

    const { backgroundColor } = getDrawnWidget()[colourScheme].props;
    expect(backgroundColor).toBe(palettes[colourScheme].background);
  });

  it('draws only the caption when the catalogue has no images', async () => {
    await createPublisher({ hasImages: false }).publisher.publishDailyWorks('en');

    expect(findProps('ImageWidget')).toEqual([]);
    expect(getTexts()).toContain('Testberg');
  });
});

describe('the headless task', () => {
  it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
    'draws the daily work in the device language for %s before the first launch',
    async (widgetAction) => {
      createPublisher();

      await runWidgetTask(widgetAction);

      expect(getTexts()).toEqual(['Werk des Tages', 'Testberg', 'Anna Muster']);
    },
  );

  it('uses the language that an earlier process published', async () => {
    await createPublisher().publisher.publishDailyWorks('it');
    createPublisher();

    await runWidgetTask('WIDGET_UPDATE');

    expect(androidWidgetModule.drawWidgetById).toHaveBeenCalledTimes(2);
    expect(getTexts()).toContain('Opera del giorno');
  });

  it.each([
    ['2024-01-01T22:59Z', 'Testberg'],
    ['2024-01-01T23:00Z', 'Testsee'],
  ])('follows the Zurich date at %s', async (time, expectedTitle) => {
    createPublisher().clock.setCurrentTime(time);

    await runWidgetTask('WIDGET_UPDATE');

    expect(getTexts()).toContain(expectedTitle);
  });

  it.each([
    { width: 320, height: 150 },
    { width: 160, height: 300 },
  ])('draws the thumbnail undistorted in a widget of %j', async (widgetSize) => {
    const { thumbnail, width, height } = createPublisher().snapshot.images['nb-0'];

    await runWidgetTask('WIDGET_RESIZED', widgetSize);

    const [{ image, imageWidth, imageHeight }] = findProps('ImageWidget');
    expect(image.uri).toBe(`drawable_${thumbnail}`);
    expect(imageWidth / imageHeight).toBeCloseTo(width / height);
  });

  it('draws "Open the app" after an error', async () => {
    await createPublisher().publisher.publishDailyWorks('de');
    jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('I/O error'));

    await runWidgetTask('WIDGET_UPDATE');

    expect(getTexts()).toEqual(['Werk des Tages', 'App öffnen']);
  });

  it('draws nothing for a deleted widget', async () => {
    createPublisher();

    await runWidgetTask('WIDGET_DELETED');

    expect(androidWidgetModule.drawWidgetById).not.toHaveBeenCalled();
  });
});
