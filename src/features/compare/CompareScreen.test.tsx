import { screen, waitFor, within } from '@testing-library/react-native';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import { SAMPLE_ARTIST } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { addFavourite } from '../../storage/library/favouriteRepository';
import { recordView } from '../../storage/library/historyRepository';
import { openLibrary } from '../../storage/library/openLibrary';

const WORKS = [
  buildWork({
    id: 'nb-1',
    title: 'Schloss',
    artistIds: [SAMPLE_ARTIST.id],
    canton: 'BE',
    bundled: true,
  }),
  buildWork({ id: 'nb-2', title: 'Hafen', artistIds: [SAMPLE_ARTIST.id], themes: ['boats'] }),
  buildWork({ id: 'nb-3', title: 'Kirche', canton: 'BE' }),
  buildWork({ id: 'nb-4', title: 'Segler', themes: ['boats'] }),
  buildWork({ id: 'nb-5', title: 'Karawane', kind: 'photo', source: 'schwarzenbach' }),
];

async function renderCompare({ workId = 'nb-1', favouriteIds = [], recentIds = [] } = {}) {
  const services = createFakeServices({ works: WORKS });
  const library = await openLibrary(services.sqliteDriver);
  const now = services.clock.getCurrentTime();
  for (const id of favouriteIds) await addFavourite(library, id, now);
  for (const id of recentIds) await recordView(library, id, now);
  await renderApp({ services, link: `work/${workId}/compare` });
}

function expectComparedTitles(expectedTitles) {
  return waitFor(() => {
    const titles = screen
      .getAllByRole('link')
      .map((link) => within(link).getByText(/./).props.children);
    expect(titles).toEqual(expectedTitles);
  });
}

describe('Compare', () => {
  it('opens with the work and its first connection', async () => {
    await renderCompare();

    await expectComparedTitles(['Schloss', 'Hafen']);
  });

  it('prefers a connection with a bundled image', async () => {
    const works = [
      buildWork({ id: 'nb-1', title: 'Schloss', artistIds: [SAMPLE_ARTIST.id], canton: 'BE' }),
      buildWork({ id: 'nb-2', title: 'Hafen', artistIds: [SAMPLE_ARTIST.id] }),
      buildWork({ id: 'nb-3', title: 'Kirche', canton: 'BE', bundled: true }),
    ];

    await renderApp({ services: createFakeServices({ works }), link: 'work/nb-1/compare' });

    await expectComparedTitles(['Schloss', 'Kirche']);
  });

  it.each([
    ['a shared value', 'Artist. Left: Anna Muster (in common). Right: Anna Muster (in common)'],
    ['an unrecorded value', 'Canton. Left: Bern. Right: Not recorded'],
  ])('states %s in the label of its row', async (_description, expectedLabel) => {
    await renderCompare();

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('counts the shared values', async () => {
    await renderCompare();

    expect(await screen.findByText('2 things in common')).toBeOnTheScreen();
  });

  it('opens the zoom screen from an image', async () => {
    await renderCompare();

    await pressControl('Hafen');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  it('opens Work detail from a title', async () => {
    await renderCompare();

    await pressControl('Hafen', 'link');

    expect(await screen.findByRole('heading', { name: 'Hafen' })).toBeOnTheScreen();
  });

  it('shows "No longer available" for an unknown work', async () => {
    await renderCompare({ workId: 'nb-404' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('Compare picker', () => {
  it.each([
    ['right', 'Kirche, Same canton: Bern', ['Schloss', 'Kirche']],
    ['left', 'Segler, Same theme: Boats and harbours', ['Segler', 'Hafen']],
  ])('replaces the %s work with a connection of the other', async (slot, row, expectedTitles) => {
    await renderCompare();

    await pressControl(`Replace the ${slot} work`);
    await pressControl(row);

    await expectComparedTitles(expectedTitles);
  });

  it.each([
    ['Favourites', { favouriteIds: ['nb-5'] }],
    ['Recent', { recentIds: ['nb-5'] }],
  ])('replaces a work from the %s tab', async (tabName, libraryContent) => {
    await renderCompare(libraryContent);

    await pressControl('Replace the left work');
    await pressControl(tabName, 'tab');
    await pressControl('Karawane');

    await expectComparedTitles(['Karawane', 'Hafen']);
  });

  it('fills the empty slot of a work without connections from the search', async () => {
    await renderCompare({ workId: 'nb-5' });

    await pressControl('Choose a second work');
    await pressControl('Search the catalogue');
    await enterText('Title, artist or theme', 'Segler');
    await screen.findByText('1 work');
    await pressControl('Segler');

    await expectComparedTitles(['Karawane', 'Segler']);
  });

  it('offers no favourite that is already compared or no longer in the catalogue', async () => {
    await renderCompare({ favouriteIds: ['nb-1', 'nb-2', 'nb-404'] });

    await pressControl('Replace the right work');
    await pressControl('Favourites', 'tab');

    expect(await screen.findByText('No favourites to choose from')).toBeOnTheScreen();
  });

  it('keeps both works when it is closed', async () => {
    await renderCompare();

    await pressControl('Replace the right work');
    await pressControl('Close');

    await expectComparedTitles(['Schloss', 'Hafen']);
  });
});
