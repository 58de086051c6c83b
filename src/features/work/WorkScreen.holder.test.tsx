import { screen } from '@testing-library/react-native';

import {
  buildInstitution,
  buildOpeningHours,
  buildPainting,
  buildPlace,
} from '../../../test/builders/catalogueBuilders';
import { SAMPLE_DAILY_WORK } from '../../../test/builders/sampleCatalogue';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';

function renderPainting({ work = {}, institution = {}, place = {}, device = {} } = {}) {
  const services = createFakeServices({
    works: [SAMPLE_DAILY_WORK, buildPainting(work)],
    institutions: [buildInstitution({ placeId: 'kgs-9', ...institution })],
    places: [buildPlace({ id: 'kgs-9', name: 'Kunstmuseum Testwil', ...place })],
  });
  Object.assign(services.device, device);
  return renderApp({ services, link: 'work/wd-Q1' });
}

describe('holder', () => {
  it('leads to the museum', async () => {
    await renderPainting();

    await pressControl('In the collection of, Kunstmuseum Testwil');

    expect(await screen.findByRole('heading', { name: 'Kunstmuseum Testwil' })).toBeOnTheScreen();
  });

  it.each([
    [
      'the hours of the day',
      { place: { openingHours: buildOpeningHours() } },
      'Open today 10:00–17:00',
    ],
    [
      'the museum that keeps a foundation',
      { institution: { name: 'Stiftung' } },
      'Kunstmuseum Testwil',
    ],
    ['that the work may be in storage', {}, 'Check with the museum whether it is on display.'],
  ])('states %s', async (_description, records, expectedText) => {
    await renderPainting(records);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is not a button without a place', async () => {
    await renderPainting({ institution: { placeId: null } });

    await screen.findByText('In the collection of');

    expect(screen.queryByRole('button', { name: /In the collection of/ })).toBeNull();
  });
});

describe('scale drawing', () => {
  it('states the dimensions and the height of the figure', async () => {
    await renderPainting({ work: { heightCm: 262, widthCm: 212 } });

    expect(
      await screen.findByText('262 × 212 cm, to scale beside a person 170 cm tall'),
    ).toBeOnTheScreen();
  });

  it('is omitted when a dimension is unknown', async () => {
    await renderPainting({ work: { heightCm: 262 } });

    await screen.findByText('Catalogue entry');

    expect(screen.queryByText(/to scale/)).toBeNull();
  });
});

describe('Copy citation', () => {
  it('copies the citation', async () => {
    const { device } = await renderPainting();

    await pressControl('Copy citation');

    expect(device.copyText).toHaveBeenCalledWith(
      'Testgemälde, undated. Kunstmuseum Testwil, Inv. 1. https://www.wikidata.org/wiki/Q1',
    );
  });

  it.each([
    [false, 'Copied'],
    [true, 'Copy citation'],
  ])('with hasCopyConfirmation %s, reads "%s" after a copy', async (hasCopyConfirmation, name) => {
    await renderPainting({ device: { hasCopyConfirmation } });

    await pressControl('Copy citation');

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows an alert when the clipboard rejects', async () => {
    const { device, dialogs } = await renderPainting();
    device.copyText.mockRejectedValue(new Error('Clipboard unavailable'));

    await pressControl('Copy citation');

    expect(dialogs.showAlert).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'The citation could not be copied' }),
    );
  });
});
