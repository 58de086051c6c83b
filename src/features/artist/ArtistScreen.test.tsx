import { screen } from '@testing-library/react-native';

import { buildArtist } from '../../../test/builders/catalogueBuilders';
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
