import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LibraryContent } from '../../src/domain/library/libraryContent';
import { upsertCollections } from '../../src/storage/library/collectionRepository';
import { upsertDayPlans } from '../../src/storage/library/dayPlanRepository';
import { upsertExhibitions } from '../../src/storage/library/exhibitionRepository';
import { insertFavourites } from '../../src/storage/library/favouriteRepository';
import { upsertHistoryEntries } from '../../src/storage/library/historyRepository';
import { upsertJournalEntries } from '../../src/storage/library/journalRepository';
import { openLibrary } from '../../src/storage/library/openLibrary';
import { upsertWishlistItems } from '../../src/storage/library/wishlistRepository';
import { buildWork } from '../builders/catalogueBuilders';
import { buildLibraryContent, buildWorkIds } from '../builders/libraryBuilders';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';

/** `nb-1` to `nb-51`, with the titles `Blatt 1` to `Blatt 51`. The first is the daily work. */
const NUMBERED_WORKS = buildWorkIds(51).map((id, index) =>
  buildWork({ id, title: `Blatt ${index + 1}`, bundled: index === 0 }),
);

/** Launches the app at `link`, with `records` in its library and the numbered works. */
export async function renderWithLibrary(link: string, records: Partial<LibraryContent> = {}) {
  const services = createFakeServices({ works: NUMBERED_WORKS });
  const content = buildLibraryContent(records);
  const library = await openLibrary(services.sqliteDriver);
  await insertFavourites(library, content.favourites);
  await upsertCollections(library, content.collections);
  await upsertExhibitions(library, content.exhibitions);
  await upsertJournalEntries(library, content.journalEntries);
  await upsertWishlistItems(library, content.wishlistItems);
  await upsertDayPlans(library, content.dayPlans);
  await upsertHistoryEntries(library, content.historyEntries);

  await renderApp({ services, link });
  return { services, dialogs: services.dialogs, library };
}

/** Presses a control twice before the app can render again. */
export async function doubleTapControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Returns the titles of the numbered works on the screen, in their order. */
export function getListedTitles() {
  return screen
    .queryAllByLabelText(/^Blatt \d+$/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
