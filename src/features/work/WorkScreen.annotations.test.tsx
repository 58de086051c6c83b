import { screen } from '@testing-library/react-native';

import { buildWork } from '../../../test/builders/catalogueBuilders';
import { SAMPLE_ARTIST, SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';

function renderWork(annotations) {
  const work = buildWork({ id: 'nb-2', artistIds: [SAMPLE_ARTIST.id], ...annotations });
  const services = createFakeServices({
    works: [SAMPLE_DAILY_WORK, work],
    artists: [SAMPLE_ARTIST],
  });
  return renderApp({ services, link: 'work/nb-2' });
}

describe('Work detail', () => {
  it.each([
    [/historical terms that are racist/, { hasRacistTerms: true }],
    [
      'A later print: Anna Muster died in 1830.',
      { posthumousArtistId: SAMPLE_ARTIST.id, techniques: [{ id: 'etching' }] },
    ],
    [/may be a later copy/, { posthumousArtistId: SAMPLE_ARTIST.id }],
    ['Public domain', { rights: 'Gemeinfrei', isPublicDomain: true }],
    ['Engraved by', { credits: [{ role: 'engraver', name: 'Beat Beispiel' }] }],
    ['Journey to Moscow (uncertain)', { journey: 'moscow', isJourneyUncertain: true }],
  ])('shows %s for %j', async (expectedText, annotations) => {
    await renderWork(annotations);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens directions to the depicted settlement', async () => {
    const { device } = await renderWork({ settlement: { name: 'Testwil (BE)', lat: 47, lon: 7 } });

    await pressControl('Directions to this place, Testwil (BE)');

    expect(device.openUrl).toHaveBeenCalledWith(expect.stringContaining('47,7'));
  });
});
