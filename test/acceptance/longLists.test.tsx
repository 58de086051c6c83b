import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIBRARY_PAGE_SIZE } from '../../src/storage/library/rowRange';
import { List } from '../../src/ui/lists/List';
import {
  buildCollection,
  buildDayPlan,
  buildExhibition,
  buildWorkIds,
  EARLIER_TIME,
} from '../builders/libraryBuilders';
import { renderWithLibrary } from '../controls/libraryControls';
import { pressControl } from '../renderApp';

const IDS = buildWorkIds(LIBRARY_PAGE_SIZE + 2);
const TIMESTAMP = EARLIER_TIME.toISOString();
const RECORDS = {
  favourites: IDS.map((workId) => ({ workId, createdAt: TIMESTAMP })),
  collections: IDS.map((id) => buildCollection({ id, name: id })),
  exhibitions: IDS.map((id) => buildExhibition({ id })),
  wishlistItems: IDS.map((placeId) => ({
    placeId,
    note: '',
    addedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  })),
  dayPlans: IDS.map((id) => buildDayPlan({ id })),
};

function getList() {
  return screen.UNSAFE_getAllByType(List).at(-1);
}

async function scrollToEnd() {
  await waitFor(() =>
    expect(getList().props.data.length).toBeGreaterThanOrEqual(LIBRARY_PAGE_SIZE),
  );
  await act(async () => fireEvent(getList(), 'endReached'));
}

it.each([
  'library/favourites',
  'library/collections',
  'library/exhibitions',
  'library/wishlist',
  'day-plans',
])('loads the next page at the end of %s', async (link) => {
  await renderWithLibrary(link, RECORDS);

  await scrollToEnd();

  await waitFor(() => expect(getList().props.data).toHaveLength(IDS.length));
});

it('keeps the loaded pages when a favourite is removed', async () => {
  await renderWithLibrary('library/favourites', RECORDS);
  await scrollToEnd();
  await waitFor(() => expect(getList().props.data).toHaveLength(IDS.length));

  await act(async () => fireEvent.press(screen.getAllByText('Remove')[0]));

  await waitFor(() => expect(getList().props.data).toHaveLength(IDS.length - 1));
});

it('offers a collection of the second page when a work is added', async () => {
  await renderWithLibrary('work/nb-1/add', { collections: RECORDS.collections });

  for (let pressCount = 0; pressCount < 3; pressCount++) await pressControl('Show more', 'link');

  expect(await screen.findByLabelText('nb-1, 0 works')).toBeOnTheScreen();
});
