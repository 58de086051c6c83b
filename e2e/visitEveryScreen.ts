import { expect, test, type Page } from '@playwright/test';

import { FILTER_NAMES } from '../src/features/explore/filterOption';
import { de } from '../src/i18n/locales/de';
import {
  buildCollection,
  buildDayPlan,
  buildEndpoint,
  buildExhibition,
  buildJournalEntry,
  buildLibraryContent,
  buildStop,
  buildWishlistItem,
  EARLIER_TIME,
} from '../test/builders/libraryBuilders';

const WORK_ID = 'nb-480240';
const WORK_IDS = [WORK_ID, 'nb-476900', 'nb-missing'];
const MUSEUM_ID = 'kgs-7858';
const PLACE_ID = 'kgs-6544';
const TIMESTAMP = EARLIER_TIME.toISOString();

const BACKUP = {
  format: 'swiss-art-museum-guide-backup',
  version: 2,
  exportedAt: TIMESTAMP,
  library: buildLibraryContent({
    favourites: WORK_IDS.map((workId) => ({ workId, createdAt: TIMESTAMP })),
    historyEntries: WORK_IDS.map((workId) => ({ workId, viewedAt: TIMESTAMP })),
    collections: [buildCollection({ workIds: WORK_IDS })],
    exhibitions: [buildExhibition({ workIds: WORK_IDS })],
    journalEntries: [buildJournalEntry({ workId: WORK_ID, placeId: PLACE_ID })],
    wishlistItems: [buildWishlistItem({ placeId: PLACE_ID, note: '' })],
    dayPlans: [
      buildDayPlan({
        origin: buildEndpoint(),
        stops: [buildStop({ placeId: PLACE_ID }), buildStop({ id: 'stop-2', placeId: 'kgs-5889' })],
      }),
    ],
  }),
};

interface Screen {
  path: string;
  /** Each opens a sheet, which counts as another screen. */
  sheetControlNames?: (string | RegExp)[];
  hasHeading?: boolean;
}

const SCREENS: Screen[] = [
  { path: 'today' },
  {
    path: 'explore',
    sheetControlNames: [
      ...FILTER_NAMES.artwork.map((name) => de.explore.filters[name]),
      `${de.work.list.sort}: ${de.work.list.orders.featured}`,
    ],
  },
  { path: 'map', sheetControlNames: [de.map.nearMe] },
  { path: 'library' },
  { path: 'settings' },
  { path: `work/${WORK_ID}` },
  { path: `work/${WORK_ID}/zoom`, hasHeading: false },
  { path: `work/${WORK_ID}/guide` },
  { path: `work/${WORK_ID}/look-closely` },
  { path: `work/${WORK_ID}/compare` },
  { path: `work/${WORK_ID}/add` },
  { path: 'work/wd-Q137798591' },
  { path: 'artist/sik-4002468' },
  { path: 'artist/nb-artist-annemarie-schwarzenbach' },
  { path: 'quiz' },
  { path: 'story/turner-in-switzerland' },
  { path: `place/${PLACE_ID}` },
  { path: `place/${PLACE_ID}/works` },
  { path: `place/${PLACE_ID}/guide` },
  { path: `place/${MUSEUM_ID}` },
  { path: `place/${MUSEUM_ID}/collection` },
  { path: `place/${PLACE_ID}/add` },
  { path: 'tours' },
  { path: 'tour/lake-geneva-to-chillon' },
  { path: 'tour/basel-holbein-to-monet' },
  { path: 'day-plans' },
  {
    path: 'day-plans/plan-1',
    sheetControlNames: [
      de.dayPlanner.addStop,
      de.dayPlanner.addBreak,
      de.dayPlanner.customStop,
      de.dayPlanner.destination.add,
      de.dayPlanner.rename,
      /^Château de Chillon, /,
      /^Strecke bis Château de Chillon/,
    ],
  },
  { path: 'day-plans/plan-1/map' },
  { path: 'library/favourites', sheetControlNames: [de.library.removeWorks] },
  { path: 'library/recently-viewed' },
  { path: 'library/collections', sheetControlNames: [de.collections.create] },
  { path: 'library/collections/collection-1', sheetControlNames: [de.library.addWorks] },
  { path: 'library/exhibitions' },
  { path: 'library/exhibitions/exhibition-1', sheetControlNames: [de.exhibitions.editTexts] },
  { path: 'library/exhibitions/exhibition-1/preview' },
  { path: 'library/journal' },
  { path: 'library/journal/entry-1' },
  { path: 'library/journal-trash' },
  { path: 'library/wishlist', sheetControlNames: [de.wishlist.addNote] },
  { path: 'settings/voice' },
  { path: 'settings/backup' },
  { path: 'settings/privacy' },
  { path: 'settings/credits' },
  { path: 'not-found' },
];

/** Excludes the empty title of the navigation header. */
export function getHeadings(page: Page) {
  return page.getByRole('heading', { name: /\S/ });
}

export function pressControl(page: Page, name: string | RegExp) {
  const options = { name, exact: true };
  return page.getByRole('button', options).or(page.getByRole('link', options)).last().click();
}

async function importLibrary(page: Page) {
  await page.goto('/settings/backup');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressControl(page, de.backup.import.pick);
  const fileChooser = await fileChooserPromise;
  const buffer = Buffer.from(JSON.stringify(BACKUP));
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await expect(page.getByText(/^Hinzugefügt: /)).toBeVisible();
}

async function waitForContent(page: Page) {
  await getHeadings(page).or(page.getByRole('button')).first().waitFor();
  await expect(page.getByRole('progressbar', { name: de.common.loading })).toHaveCount(0);
}

/**
 * Fills the library, then opens each screen and sheet and calls `inspectScreen` on it. The locale
 * of `page` must be German.
 */
export async function visitEveryScreen(
  page: Page,
  inspectScreen?: (screen: Screen) => Promise<void>,
) {
  test.slow();
  await importLibrary(page);
  for (const screen of SCREENS) {
    await test.step(screen.path, async () => {
      await page.goto(`/${screen.path}`);
      await waitForContent(page);
      await inspectScreen?.(screen);
      for (const controlName of screen.sheetControlNames ?? []) {
        await pressControl(page, controlName);
        await page.getByRole('button', { name: de.common.close }).waitFor();
        await waitForContent(page);
        await inspectScreen?.(screen);
        await pressControl(page, de.common.close);
      }
    });
  }
}
