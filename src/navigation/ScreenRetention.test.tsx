import { act, screen } from '@testing-library/react-native';

import { buildWork } from '../../test/builders/catalogueBuilders';
import { SAMPLE_DAILY_WORK } from '../../test/builders/sampleCatalogue';
import { openLink } from '../../test/controls/systemEvents';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { renderApp } from '../../test/renderApp';
import { WorkScreen } from '../features/work/WorkScreen';
import { listHistoryEntries } from '../storage/library/historyRepository';
import { openLibrary } from '../storage/library/openLibrary';
import { navigationRef } from './linking';
import { BOTTOM_SCREEN_COUNT, TOP_SCREEN_COUNT } from './ScreenRetention';

/** One of the bottom screens holds the tabs. */
const MAX_MOUNTED_WORK_COUNT = BOTTOM_SCREEN_COUNT - 1 + TOP_SCREEN_COUNT;

const WORKS = Array.from({ length: MAX_MOUNTED_WORK_COUNT + 2 }, (_, index) =>
  buildWork({ id: `nb-${900 + index}`, title: `View ${index}` }),
);

async function openEveryWork() {
  const services = await renderApp({
    services: createFakeServices({ works: [SAMPLE_DAILY_WORK, ...WORKS] }),
  });
  for (const { id, title } of WORKS) {
    await openLink(`work/${id}`);
    await screen.findByRole('heading', { name: title });
  }
  return services;
}

it('unmounts the screens in the middle of a deep stack', async () => {
  await openEveryWork();

  expect(screen.UNSAFE_getAllByType(WorkScreen)).toHaveLength(MAX_MOUNTED_WORK_COUNT);
});

it('goes back through every work without recording another view', async () => {
  const { sqliteDriver } = await openEveryWork();
  const newestFirst = WORKS.toReversed();

  for (const { title } of newestFirst) {
    await screen.findByRole('heading', { name: title });
    await act(async () => navigationRef.goBack());
  }

  const entries = await listHistoryEntries(await openLibrary(sqliteDriver));
  expect(entries.map(({ workId }) => workId)).toEqual(newestFirst.map(({ id }) => id));
});
