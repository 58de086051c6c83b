import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildArtist, buildWork } from '../../../test/builders/catalogueBuilders';
import { SAMPLE_ARTIST, SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { searchWorks } from '../../storage/catalogue/search/searchWorks';

jest.mock('../../storage/catalogue/search/searchWorks', () => ({
  searchWorks: jest.fn(
    jest.requireActual('../../storage/catalogue/search/searchWorks').searchWorks,
  ),
}));

const SEARCH_LABEL = 'Title, artist or theme';
const OTHER_ARTIST = buildArtist({ id: 'sik-2', name: 'Beat Beispiel' });
const ARTISTS = [SAMPLE_ARTIST, OTHER_ARTIST, buildArtist({ id: 'sik-3', name: 'Carla Einsam' })];
const WORKS = [
  SAMPLE_DAILY_WORK,
  buildWork({ id: 'nb-2', title: 'Grindelwald', artistIds: [OTHER_ARTIST.id] }),
  buildWork({ id: 'nb-3', title: 'Basar', kind: 'photo' }),
];

async function renderExplore(works = WORKS) {
  const services = createFakeServices({ works, artists: ARTISTS });
  await renderApp({ services, link: 'explore' });
  await screen.findByText(/^\d+ works$/);
}

/** Leaves the next search pending, and returns the function that resolves it without results. */
function deferNextSearch() {
  let resolveSearch;
  jest.mocked(searchWorks).mockReturnValueOnce(new Promise((resolve) => (resolveSearch = resolve)));
  return () => act(async () => resolveSearch({ items: [], totalCount: 0, correctedText: null }));
}

describe('search', () => {
  it('announces the number of results', async () => {
    await renderExplore();

    await enterText(SEARCH_LABEL, 'grindel');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 work'),
    );
  });

  it('announces nothing while another tab is selected', async () => {
    await renderExplore();
    const resolveSearch = deferNextSearch();
    await enterText(SEARCH_LABEL, 'x');
    await pressControl('Today');

    await resolveSearch();

    await screen.findByText('0 works', { includeHiddenElements: true });
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('0 works');
  });

  it('shows the spelling correction of a misspelled query', async () => {
    await renderExplore();

    await enterText(SEARCH_LABEL, 'grindelwlad');

    expect(await screen.findByText(/Showing results for “grindelwald”/)).toBeOnTheScreen();
  });

  it('explains an empty result without advice to clear a filter', async () => {
    await renderExplore();

    await enterText(SEARCH_LABEL, '"xyzzy*');

    expect(await screen.findByText('No works match')).toBeOnTheScreen();
  });

  it('opens a matching artist from above the works', async () => {
    await renderExplore();
    await enterText(SEARCH_LABEL, 'beat beispiel');

    await pressControl(/^Beat Beispiel, .*1 work$/);

    expect(await screen.findByRole('heading', { name: 'Beat Beispiel' })).toBeOnTheScreen();
  });

  it('keeps the previous results while a search is pending', async () => {
    await renderExplore();
    deferNextSearch();

    await enterText(SEARCH_LABEL, 'x');

    expect(screen.getByText('2 works')).toBeOnTheScreen();
  });

  it('ignores a response that arrives after a newer one', async () => {
    await renderExplore();
    const resolveStaleSearch = deferNextSearch();
    await enterText(SEARCH_LABEL, 'g');
    await enterText(SEARCH_LABEL, 'grindel');
    await screen.findByText('1 work');

    await resolveStaleSearch();

    expect(screen.getByText('1 work')).toBeOnTheScreen();
  });

  it('appends the next page at the end of the list', async () => {
    const works = Array.from({ length: 45 }, (_, index) =>
      buildWork({ id: `nb-${index}`, bundled: index === 0 }),
    );
    await renderExplore(works);

    await act(async () => screen.UNSAFE_getByType(FlashList.type).props.onEndReached());

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(FlashList.type).props.data).toHaveLength(45),
    );
  });
});

describe('segments', () => {
  it('lists photographs apart from artworks', async () => {
    await renderExplore();

    await pressControl('Photographs', 'tab');

    expect(await screen.findByText('Basar')).toBeOnTheScreen();
    expect(screen.queryByText('Grindelwald')).toBeNull();
  });

  it.each([
    ['basar', 'Photographs, 1 work', 'Basar'],
    ['bassar', 'Photographs, Showing results for “basar”, 1 work', 'Basar'],
    ['einsam', 'Artists, 1 artist', 'Carla Einsam'],
  ])(
    'navigates from "%s" to the segment that has matches',
    async (text, linkName, expectedText) => {
      await renderExplore();
      await enterText(SEARCH_LABEL, text);

      await pressControl(linkName);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('explains a segment that is empty without a filter', async () => {
    await renderExplore(WORKS.filter((work) => work.kind === 'artwork'));

    await pressControl('Photographs', 'tab');

    expect(await screen.findByText(/only part of the catalogue/)).toBeOnTheScreen();
  });

  it('lists artists with their work count', async () => {
    await renderExplore();

    await pressControl('Artists', 'tab');

    expect(await screen.findByLabelText('Anna Muster, 1760–1830 · 1 work')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    ['Artist', 'Anna Muster'],
    ['Period', '1700–1799'],
    ['Theme', 'Castles'],
  ])('filters the results by %s', async (filterLabel, optionLabel) => {
    await renderExplore();

    await pressControl(filterLabel);
    await pressControl(`${optionLabel}, 1 work`, 'radio');

    expect(await screen.findByText('1 work')).toBeOnTheScreen();
  });

  it('disables an option without works', async () => {
    await renderExplore();

    await pressControl('Canton');

    expect(await screen.findByRole('radio', { name: 'Aargau, 0 works' })).toBeDisabled();
  });

  it('filters the artist options by name', async () => {
    await renderExplore();
    await pressControl('Artist');
    await screen.findByRole('radio', { name: /Anna Muster/ });

    await enterText('Artist’s name', 'beisp');

    await waitFor(() =>
      expect(screen.getByRole('radio')).toHaveAccessibleName('Beat Beispiel, 1 work'),
    );
  });

  it('states how many works the colour filter covers', async () => {
    await renderExplore();

    await pressControl('Colour');

    expect(await screen.findByText('Colour is known for 1 of 2 works.')).toBeOnTheScreen();
  });
});
