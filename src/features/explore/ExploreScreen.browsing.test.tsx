import { screen, waitFor } from '@testing-library/react-native';

import {
  buildInstitution,
  buildPainting,
  buildWork,
} from '../../../test/builders/catalogueBuilders';
import { getListedTexts } from '../../../test/controls/listControls';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';

const WORKS = [
  buildWork({ id: 'nb-1', title: 'Bild Thun', date: { year: 1790 }, bundled: true }),
  buildPainting({ title: 'Bild Wald', date: { year: 1910 } }),
  buildWork({
    id: 'nb-2',
    title: 'Bild Basar',
    kind: 'photo',
    date: { year: 1934 },
    country: 'IR',
    journey: 'firstPersia',
  }),
  buildWork({
    id: 'nb-3',
    title: 'Bild Fluss',
    kind: 'photo',
    date: { year: 1941 },
    country: 'CD',
    journey: 'africa',
  }),
];

async function renderSegment(segmentName) {
  const institutions = [buildInstitution({ name: 'Musée Testwil' })];
  await renderApp({
    services: createFakeServices({ works: WORKS, institutions }),
    link: 'explore',
  });
  await pressControl(segmentName, 'tab');
}

function expectTitles(expectedTitles) {
  return waitFor(() => expect(getListedTexts(/^Bild /)).toEqual(expectedTitles));
}

it.each([
  ['Artworks', 'Collection', 'Musée Testwil', 'Bild Wald'],
  ['Artworks', 'Collection', 'Gugelmann Collection', 'Bild Thun'],
  ['Photographs', 'Country', 'Iran', 'Bild Basar'],
  ['Photographs', 'Decade', '1940–1949', 'Bild Fluss'],
  ['Photographs', 'Journey', 'Journey to Africa', 'Bild Fluss'],
])('filters %s by %s: %s', async (segmentName, filterName, optionName, expectedTitle) => {
  await renderSegment(segmentName);

  await pressControl(filterName);
  await pressControl(`${optionName}, 1 work`, 'radio');

  await expectTitles([expectedTitle]);
});

it('finds a holder without regard to accents or word order', async () => {
  await renderSegment('Artworks');
  await pressControl('Collection');

  await enterText('Museum or collection', 'testwil musee');

  expect(await screen.findByRole('radio')).toHaveAccessibleName('Musée Testwil, 1 work');
});

it('does not apply a filter of the photographs to the artworks', async () => {
  await renderSegment('Photographs');
  await pressControl('Country');
  await pressControl('Iran, 1 work', 'radio');

  await pressControl('Artworks', 'tab');

  await expectTitles(['Bild Thun', 'Bild Wald']);
});

it('sorts by date', async () => {
  await renderSegment('Artworks');

  await pressControl('Sort order: Highlights first');
  await pressControl('Newest first', 'radio');

  await expectTitles(['Bild Wald', 'Bild Thun']);
});
