import '../../../test/mocks/mockWidgetModules';

import { Directory, File } from 'expo-file-system';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createFakeSnapshot } from '../../../test/fakes/fakeSnapshot';
import { registerMockAsset } from '../../../test/mocks/mockAssets';
import { iosWidgetModule } from '../../../test/mocks/widgetModules';
import { createNativeWidgetPublisher } from './nativeWidgetPublisher';

const widgetsDirectory = new Directory(iosWidgetModule.widgetsDirectory);

/** The rotation starts on 1 January 2024, so the work of the clock's day is `nb-0`. */
function createPublisher({ workCount = 30, hasImages = true } = {}) {
  const works = Array.from({ length: workCount }, (_, index) =>
    buildWork({ id: `nb-${index}`, title: `Ansicht ${index}`, bundled: true }),
  );
  const snapshot = createFakeSnapshot({ works, hasImages });
  for (const [workId, image] of Object.entries(snapshot.images)) {
    image.thumbnail = registerMockAsset(`thumbnail of ${workId}`);
  }
  const clock = createFakeClock('2024-01-01T10:00Z');
  return { clock, publisher: createNativeWidgetPublisher(snapshot, clock, jest.fn()) };
}

function getTimeline() {
  return iosWidgetModule.updateTimeline.mock.lastCall[0];
}

function getImageFiles() {
  return getTimeline()
    .filter(({ props }) => props.imageUri)
    .map(({ props }) => new File(props.imageUri));
}

beforeEach(() => widgetsDirectory.create({ intermediates: true }));
afterEach(() => widgetsDirectory.delete());

it('schedules the next work for Zurich midnight', async () => {
  await createPublisher().publisher.publishDailyWorks('en');

  expect(getTimeline().slice(0, 2)).toMatchObject([
    { timestamp: Date.parse('2024-01-01T10:00Z'), props: { url: 'swissart://work/nb-0' } },
    { timestamp: Date.parse('2024-01-01T23:00Z'), props: { url: 'swissart://work/nb-1' } },
  ]);
});

it('has images for eight days', async () => {
  await createPublisher().publisher.publishDailyWorks('en');

  expect(getImageFiles()).toHaveLength(8);
});

it.each([8, 59])('has the caption without an image after %i days', async (dayIndex) => {
  await createPublisher({ workCount: 60 }).publisher.publishDailyWorks('en');

  expect(getTimeline()[dayIndex].props).toMatchObject({
    title: `Ansicht ${dayIndex}`,
    imageUri: '',
  });
});

it('ends the timeline with "Open the app" in the published language', async () => {
  await createPublisher().publisher.publishDailyWorks('fr');

  expect(getTimeline().at(-1).props).toMatchObject({ title: 'Ouvrir l’app', imageUri: '' });
});

it('copies the thumbnail into the app group', async () => {
  await createPublisher().publisher.publishDailyWorks('en');

  const [file] = getImageFiles();
  expect(file.uri).toContain(iosWidgetModule.widgetsDirectory);
  expect(await file.text()).toBe('thumbnail of nb-0');
});

it('passes only strings for a work without an artist, a date or an image', async () => {
  await createPublisher({ hasImages: false }).publisher.publishDailyWorks('en');

  expect(getTimeline()[0].props).toStrictEqual({
    heading: 'Work of the day',
    title: 'Ansicht 0',
    byline: '',
    url: 'swissart://work/nb-0',
    imageUri: '',
  });
});

it('shares one image between the entries of a repeated work', async () => {
  await createPublisher({ workCount: 1 }).publisher.publishDailyWorks('en');

  expect(new Set(getImageFiles().map((file) => file.uri)).size).toBe(1);
});

it('deletes only the images of past days', async () => {
  const { clock, publisher } = createPublisher();
  await publisher.publishDailyWorks('en');
  const files = getImageFiles();

  clock.setCurrentTime('2024-01-03T10:00Z');
  await publisher.publishDailyWorks('en');

  const deletedFiles = files.filter((file) => !file.exists);
  expect(deletedFiles.map((file) => file.name)).toEqual(['nb-0.jpg', 'nb-1.jpg']);
});

it('keeps the language of the later of two concurrent calls', async () => {
  const { publisher } = createPublisher();

  await Promise.all([publisher.publishDailyWorks('en'), publisher.publishDailyWorks('it')]);

  expect(getTimeline()[0].props.heading).toBe('Opera del giorno');
});

it('keeps the previous timeline when an image cannot be copied', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));

  const result = createPublisher().publisher.publishDailyWorks('en');

  await expect(result).rejects.toThrow('No space left on device');
  expect(iosWidgetModule.updateTimeline).not.toHaveBeenCalled();
});
