import { buildPlace } from '../../../../../test/builders/catalogueBuilders';
import { createI18n } from '../../../../i18n/createI18n';
import { buildPlaceScript } from './buildPlaceScript';

const TEXTS = { places: { 'kgs-7': { sentences: ['Its keep has four turrets.'] } } };

function buildSentences(fields) {
  const place = buildPlace({
    id: 'kgs-1',
    category: 'castle',
    name: 'Schloss Testberg',
    municipality: 'Testwil (BE)',
    canton: 'BE',
    ...fields,
  });
  return buildPlaceScript(place, { language: 'en', texts: TEXTS, t: createI18n('en').t }).sentences;
}

describe('buildPlaceScript', () => {
  it('builds a short guide from the facts of a place without a text', () => {
    expect(buildSentences({}).map(({ text }) => text)).toEqual([
      'This guide is about a castle:',
      'Schloss Testberg.',
      'It is in Testwil, in the canton of Bern.',
      'It is listed in the Swiss Inventory of Cultural Property.',
    ]);
  });

  it.each([{ id: 'kgs-7' }, { id: 'osm-n1', mergedIds: ['kgs-7'] }])(
    'speaks the text of %j',
    (ids) => {
      expect(buildSentences(ids).at(-1)).toMatchObject({
        text: 'Its keep has four turrets.',
        kind: 'modelWritten',
      });
    },
  );

  it('claims no inventory entry for a place from OpenStreetMap', () => {
    expect(buildSentences({ id: 'osm-n1' }).at(-1).text).toMatch(/^It is in Testwil/);
  });

  it('names only the canton when the municipality is unknown', () => {
    expect(buildSentences({ municipality: '' })[2].text).toBe('It is in the canton of Bern.');
  });

  it('reads a bare name in the language of its region', () => {
    expect(buildSentences({ name: 'Tourbillon', canton: 'VS', lon: 7.37 })[1].language).toBe('fr');
  });
});
