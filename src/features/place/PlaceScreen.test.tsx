import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import {
  buildInstitution,
  buildOpeningHours,
  buildPainting,
  buildPhotograph,
  buildPlace,
  buildWork,
} from '../../../test/builders/catalogueBuilders';
import { buildJournalEntry, buildWishlistItem } from '../../../test/builders/libraryBuilders';
import { SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { getMapPlaceIds } from '../../../test/controls/mapControls';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { upsertJournalEntries } from '../../storage/library/journalRepository';
import { openLibrary } from '../../storage/library/openLibrary';
import { upsertWishlistItems } from '../../storage/library/wishlistRepository';

async function renderPlace(placeFields = {}, catalogue = {}) {
  const place = buildPlace(placeFields);
  const services = createFakeServices({ places: [place], ...catalogue });
  await renderApp({ services, link: `place/${place.id}` });
  await screen.findByRole('heading', { name: place.name });
  return services;
}

function buildViews(years) {
  return years.map((year) =>
    buildWork({
      id: `nb-${year}`,
      title: `Ansicht ${year}`,
      date: { year },
      placeId: 'kgs-1',
      bundled: true,
    }),
  );
}

afterEach(() => act(async () => onlineManager.setOnline(true)));

describe('Place detail', () => {
  it('shows the inventory entry', async () => {
    await renderPlace({ description: 'Schloss mit Ringmauer' });

    for (const text of [
      'Schloss mit Ringmauer',
      'Castle',
      'Testwil',
      'Bern',
      '46.76000, 7.63000',
      '1 September 2026',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['kgs-1', /Federal Office for Civil Protection/],
    ['isos-1', /Federal Office of Culture/],
    ['osm-n1', '© OpenStreetMap contributors'],
  ])('names the source of %s', async (id, expectedSource) => {
    await renderPlace({ id });

    expect(screen.getByText(expectedSource)).toBeOnTheScreen();
  });

  it('marks approximate coordinates', async () => {
    await renderPlace({ isApproximate: true });

    expect(screen.getByText('46.760, 7.630 (approximate)')).toBeOnTheScreen();
  });

  it('shows the place on a map', async () => {
    await renderPlace();

    await screen.findByTestId('map');
    expect(getMapPlaceIds('pins')).toEqual(['kgs-1']);
  });

  it('lists the works that depict the place, oldest first', async () => {
    await renderPlace({}, { works: buildViews([1850, 1790, 1820]) });

    const titles = await screen.findAllByText(/^Ansicht \d+$/);
    expect(titles.map((title) => title.props.children)).toEqual([
      'Ansicht 1790',
      'Ansicht 1820',
      'Ansicht 1850',
    ]);
  });

  it('opens a grid of all works when there are more than eight', async () => {
    const years = Array.from({ length: 9 }, (_, index) => 1801 + index);
    await renderPlace({}, { works: buildViews(years) });

    await pressControl('Show all 9 works', 'link');

    expect(await screen.findByText('Ansicht 1809')).toBeOnTheScreen();
  });

  it('opens directions in the maps app', async () => {
    const { device } = await renderPlace();

    await pressControl('Directions', 'link');

    expect(device.openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=46.76,7.63');
  });

  it('opens the choice of a day plan', async () => {
    await renderPlace();

    await pressControl('Add to day plan');

    expect(await screen.findByRole('heading', { name: /day plan/ })).toBeOnTheScreen();
  });

  it('keeps the place on the wishlist after a restart', async () => {
    const services = await renderPlace();
    await pressControl('Add to wishlist');
    await screen.findByLabelText('Remove from wishlist');

    await renderApp({ services, link: 'place/kgs-1' });

    expect(await screen.findByLabelText('Remove from wishlist')).toBeOnTheScreen();
  });

  it('removes the place from the wishlist', async () => {
    await renderPlace();
    await pressControl('Add to wishlist');

    await pressControl('Remove from wishlist');

    expect(await screen.findByLabelText('Add to wishlist')).toBeOnTheScreen();
  });

  it('shows the wishlist note after it is saved', async () => {
    await renderPlace();
    await pressControl('Add to wishlist');
    await pressControl('Add a note', 'link');
    await enterText('Note', 'Go in May');

    await pressControl('Save');

    expect(await screen.findByText('Go in May')).toBeOnTheScreen();
  });

  it('shares the name with a map link', async () => {
    const { device } = await renderPlace();

    await pressControl('Share');

    expect(device.shareText).toHaveBeenCalledWith(
      'Schloss Testberg\nCastle · Testwil BE\nhttps://www.openstreetmap.org/?mlat=46.76&mlon=7.63#map=16/46.76/7.63',
    );
  });

  it('opens a nearby place', async () => {
    const neighbour = buildPlace({ id: 'kgs-2', name: 'Burg Nebenan', lat: 46.77 });
    await renderPlace({}, { places: [buildPlace(), neighbour] });

    await pressControl(/Burg Nebenan.*1.1 km/);

    expect(await screen.findByRole('heading', { name: 'Burg Nebenan' })).toBeOnTheScreen();
  });

  it('lists only the tours that stop at the place', async () => {
    const tours = [
      { id: 'with', titleByLang: { en: 'Tour with it' }, stopIds: ['kgs-1'] },
      { id: 'without', titleByLang: { en: 'Tour without it' }, stopIds: ['kgs-2'] },
    ];

    await renderPlace({}, { tours });

    expect(await screen.findByText(/^Tour with/)).toHaveTextContent('Tour with it');
  });

  it('shows "No longer available" for a place that is missing from the catalogue', async () => {
    await renderApp({ link: 'place/kgs-404' });

    expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
  });
});

describe('lead picture', () => {
  const photograph = buildPhotograph();

  it('links the credit of the photograph to its page', async () => {
    const { device } = await renderPlace({ photograph });

    await pressControl('Photo: Test author, CC BY 4.0', 'link');

    expect(device.openUrl).toHaveBeenCalledWith(photograph.pageUrl);
  });

  it('does not open a page whose scheme is not http or https', async () => {
    const { device } = await renderPlace({ photograph: buildPhotograph({ pageUrl: 'tel:123' }) });

    await pressControl(/^Photo:/, 'link');

    expect(device.openUrl).not.toHaveBeenCalled();
  });

  it('replaces the photograph with a bundled view when offline', async () => {
    const { device } = await renderPlace({ photograph }, { works: buildViews([1790]) });

    await act(async () => device.setOnline(false));

    expect(await screen.findByRole('link', { name: /^Ansicht 1790/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Test author/)).not.toBeOnTheScreen();
  });

  it('repeats the photograph beside the oldest view', async () => {
    await renderPlace({ photograph }, { works: buildViews([1790]) });

    expect(screen.getByText('Present-day view')).toBeOnTheScreen();
  });
});

describe('description', () => {
  const summary = {
    text: 'Eine Burg.',
    articleTitle: 'Testberg',
    articleUrl: 'https://de.wikipedia.org/wiki/Testberg',
  };
  const guideText = {
    sentences: ['A castle.', 'Climb the tower.'],
    historicalDictionaryId: '000001',
  };
  const guideTexts = {
    en: { works: {}, artists: {}, techniques: {}, places: { 'kgs-1': guideText } },
  };

  it.each([
    [{ category: 'museum', isArtMuseum: true }, 'Art museum · Testwil BE'],
    [{ categories: ['castle', 'museum'] }, 'Castle · Museum · Testwil BE'],
  ])('describes %j as "%s"', async (placeFields, expectedSubtitle) => {
    await renderPlace(placeFields);

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });

  it('shows the whole guide text on request', async () => {
    await renderPlace({ summary }, { guideTexts });

    await pressControl('Read more', 'link');

    expect(screen.getByText('A castle. Climb the tower.')).toBeOnTheScreen();
  });

  it('shows a guide text that is stored under a merged id', async () => {
    await renderPlace({ id: 'osm-n1', mergedIds: ['kgs-1'] }, { guideTexts });

    expect(await screen.findByText(/^A castle\./)).toBeOnTheScreen();
  });

  it('links the Historical Dictionary', async () => {
    const { device } = await renderPlace({}, { guideTexts });

    await pressControl(/Historical Dictionary/, 'link');

    expect(device.openUrl).toHaveBeenCalledWith('https://hls-dhs-dss.ch/de/articles/000001');
  });

  it('starts the audio guide of the place', async () => {
    await renderPlace({}, { guideTexts });

    await pressControl('Listen');

    expect(await screen.findByText(/Sentence 1 of/)).toBeOnTheScreen();
  });

  it('shows the credited summary without a guide text', async () => {
    await renderPlace({ summary });

    expect(await screen.findByText('Eine Burg.')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /“Testberg”, CC BY-SA 4.0/ })).toBeOnTheScreen();
  });
});

describe('visitor information', () => {
  it('shows the hours of today with their data date', async () => {
    await renderPlace({ openingHours: buildOpeningHours() });

    expect(screen.getByLabelText(/Open today 10:00–17:00.*1 January 2024/)).toBeOnTheScreen();
  });

  it('shows the next seven days on request', async () => {
    await renderPlace({ openingHours: buildOpeningHours() });

    await pressControl(/Open today/);

    expect(screen.getAllByText('10:00–17:00')).toHaveLength(6);
    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  it.each([
    [{ openingHours: null }, 'Opening hours unknown'],
    [{ hasFee: true }, 'Paid admission'],
    [{ hasFee: false }, 'Free admission'],
    [{ isWheelchairAccessible: true }, 'Wheelchair accessible'],
    [{ isWheelchairAccessible: false }, 'No or limited wheelchair access'],
    [{ mergedIds: ['osm-n1'] }, '© OpenStreetMap contributors.'],
  ])('shows %j as "%s"', async (placeFields, expectedText) => {
    await renderPlace(placeFields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('omits an unknown fee and unknown wheelchair access', async () => {
    await renderPlace();

    expect(screen.queryByText(/admission|wheelchair/i)).not.toBeOnTheScreen();
  });

  it('opens the website', async () => {
    const { device } = await renderPlace({ website: 'https://www.testberg.example/visit' });

    await pressControl('Website, testberg.example', 'link');

    expect(device.openUrl).toHaveBeenCalledWith('https://www.testberg.example/visit');
  });

  it('states no distance from the stop to an approximate position', async () => {
    const nearestStop = { number: 1, name: 'Testwil Post', distanceKm: 0.4 };

    await renderPlace({ nearestStop, isApproximate: true });

    expect(screen.getByText('A stop nearby · Timetable')).toBeOnTheScreen();
  });

  it('opens the timetable of the nearest stop', async () => {
    const nearestStop = { number: 1, name: 'Testwil Post', distanceKm: 0.04 };
    const { device } = await renderPlace({ nearestStop });

    await pressControl(/Testwil Post, Nearest stop, 0.1 km/, 'link');

    expect(device.openUrl).toHaveBeenCalledWith('https://search.ch/fahrplan/?to=Testwil%20Post');
  });
});

describe('collection', () => {
  const catalogue = {
    institutions: [buildInstitution({ placeId: 'kgs-1' })],
    works: [
      SAMPLE_DAILY_WORK,
      ...Array.from({ length: 8 }, (_, index) =>
        buildPainting({ id: `wd-Q${index + 1}`, title: `Bild ${index + 1}` }),
      ),
      buildPainting({ id: 'wd-Q9', title: 'Bild 9', bundled: true }),
    ],
  };

  it('lists the featured works first', async () => {
    await renderPlace({}, catalogue);

    expect(screen.getAllByText(/^Bild \d$/)[0]).toHaveTextContent('Bild 9');
  });

  it('plays the featured works', async () => {
    await renderPlace({}, catalogue);
    expect(screen.getByText('1 highlight')).toBeOnTheScreen();

    await pressControl('Play all');

    expect(await screen.findByRole('heading', { name: 'Bild 9' })).toBeOnTheScreen();
  });

  it('opens the list of all works', async () => {
    await renderPlace({}, catalogue);

    await pressControl('Show all 9 works', 'link');

    expect(await screen.findByText(/^9 works/)).toBeOnTheScreen();
  });
});

it('shows the wishlist note and the journal entry that were saved under a merged id', async () => {
  const services = createFakeServices({ places: [buildPlace({ mergedIds: ['kgs-9'] })] });
  const library = await openLibrary(services.sqliteDriver);
  await upsertWishlistItems(library, [buildWishlistItem({ placeId: 'kgs-9', note: 'By boat' })]);
  await upsertJournalEntries(library, [buildJournalEntry({ placeId: 'kgs-9', text: 'Mist' })]);

  await renderApp({ services, link: 'place/kgs-1' });

  expect(await screen.findByText('By boat')).toBeOnTheScreen();
  expect(await screen.findByText('Mist')).toBeOnTheScreen();
});
