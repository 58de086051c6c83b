import { screen } from '@testing-library/react-native';

import {
  buildArtist,
  buildInstitution,
  buildPainting,
  buildWork,
} from '../../../test/builders/catalogueBuilders';
import { SAMPLE_ARTIST, SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';

const ENGRAVER = buildArtist({ id: 'sik-2', name: 'Beat Beispiel' });

function renderWork(overrides, catalogue = {}) {
  const services = createFakeServices({
    works: [SAMPLE_DAILY_WORK, buildWork({ id: 'nb-2', ...overrides })],
    artists: [SAMPLE_ARTIST, ENGRAVER],
    ...catalogue,
  });
  return renderApp({ services, link: 'work/nb-2' });
}

describe('Work detail', () => {
  it('shows the scan size beside unrecorded dimensions', async () => {
    await renderWork({ dimensions: '', scanWidth: 4000, scanHeight: 3000 });

    expect(await screen.findByText('Not recorded Scan: 4000 × 3000 pixels')).toBeOnTheScreen();
  });

  it.each([
    ['Public domain', { rights: 'Public domain' }],
    ['Open use (opendata.swiss)', { source: 'gugelmann' }],
    ['See Wikimedia Commons', { source: 'swissViews' }],
  ])('states the rights as "%s" for %j', async (expectedText, overrides) => {
    await renderWork(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the record URL of the publisher', async () => {
    const { device } = await renderWork({});

    await pressControl('Swiss National Library', 'link');

    expect(device.openUrl).toHaveBeenCalledWith('https://www.helveticarchives.ch/detail.aspx?ID=2');
  });

  it('shows an alert when no app opens a link', async () => {
    const { device, dialogs } = await renderWork({});
    device.openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));

    await pressControl('Swiss National Library', 'link');

    expect(dialogs.showAlert).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'No app can open this link' }),
    );
  });

  it('links to a secondary artist', async () => {
    await renderWork({ artistIds: [SAMPLE_ARTIST.id, ENGRAVER.id] });

    await pressControl(ENGRAVER.name, 'link');

    expect(await screen.findByRole('heading', { name: ENGRAVER.name })).toBeOnTheScreen();
  });

  it('shares the title and the permanent link', async () => {
    const { device } = await renderWork({ title: 'Am See' });

    await pressControl('Share');

    expect(device.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Am See\n.*helveticarchives\.ch\/detail\.aspx\?ID=2$/s),
    );
  });

  it('shows the reason of a connection', async () => {
    await renderWork({ artistIds: [SAMPLE_ARTIST.id] });

    expect(await screen.findByText('Also by Anna Muster')).toBeOnTheScreen();
  });

  it('labels the image with its model-written description', async () => {
    const works = { 'nb-2': { description: ['A lake.', 'Two boats.'], lookingPrompt: 'Look.' } };

    await renderWork(
      {},
      { guideTexts: { en: { works, artists: {}, places: {}, techniques: {} } } },
    );

    expect(await screen.findByRole('button', { name: 'A lake. Two boats.' })).toBeOnTheScreen();
  });

  it('opens the zoom screen from the image', async () => {
    await renderWork({ title: 'Am See' });

    await pressControl('Am See');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });
});

describe('Work detail of a painting', () => {
  const painting = buildPainting({
    id: 'kdb-1',
    source: 'federalArt',
    labels: { en: 'The Woodcutter', it: 'Il taglialegna' },
    recordUrl: 'https://kdb.example/r/1',
    commonsFileName: null,
    bundled: true,
  });

  function renderPainting() {
    const services = createFakeServices({
      works: [SAMPLE_DAILY_WORK, painting],
      institutions: [buildInstitution()],
    });
    return renderApp({ services, link: 'work/kdb-1' });
  }

  it("shows the label in the app's language", async () => {
    await renderPainting();

    expect(await screen.findByText('The Woodcutter')).toBeOnTheScreen();
  });

  it('shares the record URL when there is no Commons file', async () => {
    const { device } = await renderPainting();

    await pressControl('Share');

    expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining(painting.recordUrl));
  });
});
