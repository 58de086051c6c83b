import { screen, waitFor } from '@testing-library/react-native';

import {
  buildArtist,
  buildInstitution,
  buildPainting,
  buildPlace,
} from '../../../test/builders/catalogueBuilders';
import { SAMPLE_ARTIST, SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';

function renderArtist(overrides) {
  const artists = [SAMPLE_ARTIST, buildArtist({ id: 'sik-2', ...overrides })];
  return renderApp({ services: createFakeServices({ artists }), link: 'artist/sik-2' });
}

describe('Artist', () => {
  it.each([
    ['life dates', { birthYear: 1723, deathYear: 1786 }, '1723–1786'],
    ['places', { places: ['Testwil', 'Bern'] }, 'Testwil, Bern'],
    ['biography', { bio: 'Malerin und Radiererin' }, 'Malerin und Radiererin'],
  ])('shows the %s', async (_field, overrides, expectedText) => {
    await renderArtist(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('lists the works', async () => {
    await renderApp({ link: `artist/${SAMPLE_ARTIST.id}` });

    expect(await screen.findByText(SAMPLE_DAILY_WORK.title)).toBeOnTheScreen();
  });

  it('shows the empty state for an artist without works', async () => {
    await renderArtist({});

    expect(await screen.findByText('This catalogue has no works by this artist')).toBeOnTheScreen();
  });

  it('opens the SIKART record', async () => {
    const { device } = await renderArtist({ sikartId: 2 });

    await pressControl('SIKART, SIK-ISEA', 'link');

    expect(device.openUrl).toHaveBeenCalledWith('https://recherche.sik-isea.ch/sik:person-2');
  });
});

describe('Artist with works', () => {
  function renderWorks(workFields) {
    const works = workFields.map((fields, index) =>
      buildPainting({ id: `wd-Q${index}`, artistIds: ['sik-2'], ...fields }),
    );
    const services = createFakeServices({
      works: [SAMPLE_DAILY_WORK, ...works],
      artists: [SAMPLE_ARTIST, buildArtist({ id: 'sik-2', name: 'Beat Beispiel' })],
      institutions: [buildInstitution({ placeId: 'kgs-9' })],
      places: [buildPlace({ id: 'kgs-9', name: 'Kunsthaus', municipality: 'Testwil' })],
    });
    return renderApp({ services, link: 'artist/sik-2' });
  }

  it('leads to a museum that holds the works', async () => {
    await renderWorks([{}, {}]);

    await pressControl('Kunsthaus, Testwil, 2 works');

    expect(await screen.findByRole('heading', { name: 'Kunsthaus' })).toBeOnTheScreen();
  });

  it('omits the name of the artist from a card', async () => {
    await renderWorks([{ title: 'Wald', date: { year: 1905 } }]);

    expect(await screen.findByRole('button', { name: 'Wald, 1905' })).toBeOnTheScreen();
  });

  it('begins with a row of works when none of many is bundled', async () => {
    await renderWorks([
      { title: 'Wald', date: { year: 1890 } },
      ...Array(23).fill({ date: { year: 1905 } }),
    ]);

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: 'Wald, 1890' })).toHaveLength(2),
    );
  });

  it('groups many works by decade', async () => {
    await renderWorks(Array(24).fill({ date: { year: 1905 } }));

    expect(await screen.findByRole('heading', { name: '1900–1909' })).toBeOnTheScreen();
  });

  it('groups photographs by journey, in chronological order', async () => {
    await renderWorks([{ journey: 'africa' }, { journey: 'spain' }]);

    const headings = await screen.findAllByRole('heading', { name: /^Journey/ });

    expect(headings.map(({ props }) => props.children)).toEqual([
      'Journey to Spain',
      'Journey to Africa',
    ]);
  });

  it('shows only the selected journey', async () => {
    await renderWorks([{ journey: 'africa' }, { journey: 'spain' }]);

    await pressControl('Journey to Africa');

    await waitFor(() =>
      expect(screen.getByRole('heading', { name: /^Journey/ })).toHaveTextContent(
        'Journey to Africa',
      ),
    );
  });
});
