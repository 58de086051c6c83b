import { buildPlace } from '../../test/builders/catalogueBuilders';
import { createWorkClassifier } from '../classification/classifyWork';
import { readPaintingRules } from '../curated/paintingRules';
import { readThemeRules } from '../curated/themes';
import { readToponymRules } from '../curated/toponymRules';
import { CONTENT_DIRECTORY } from '../directories';
import { EMPTY_GAZETTEER } from '../geonames/gazetteer';
import { createPaintingClassifier } from './classifyPainting';

const content = {
  themeRules: readThemeRules(CONTENT_DIRECTORY),
  toponymRules: readToponymRules(CONTENT_DIRECTORY),
  paintingRules: readPaintingRules(CONTENT_DIRECTORY),
};
const thun = buildPlace({ id: 'isos-1', category: 'townscape', name: 'Thun', canton: 'BE' });
const classifyPainting = createPaintingClassifier(
  createWorkClassifier(EMPTY_GAZETTEER, [thun], content),
  content,
);

function classifyTitle(title, fields = {}) {
  return classifyPainting({
    id: 'wd-Q1',
    source: 'wikidata',
    title,
    depictedLabels: [],
    ...fields,
  });
}

describe('the canton', () => {
  it.each([
    ['View of Basel', 'BS'],
    ['Abend am Thunersee', 'BE'],
    ['The Dents du Midi from Caux', 'VS'],
    ['Lake Geneva from Lutry', 'VD'],
  ])('of "%s" is %s', (title, expectedCanton) => {
    expect(classifyTitle(title).canton).toBe(expectedCanton);
  });

  it.each([
    'Portrait of a Lady from Basel',
    'Anna von Bern',
    'The Solothurn Madonna',
    'Evening (Basel)',
    'Evening, Kunsthaus Zürich',
    'Bern Kunsthalle, Plakat',
    'Entwurf zum Wandgemälde in Bern',
    'Modern Rütli',
    'Das moderne Rütli',
    'Le Grütli moderne',
    'Farm near New Glarus',
    'Sketch for "Oath on the Rütli", Female Figure',
    'Three Apples',
    'Orchard in Provence',
    'Lake Geneva',
    'Mont Blanc seen from Geneva',
    'Studie für ein Wandbild in Zürich',
  ])('of "%s" is null', (title) => {
    expect(classifyTitle(title).canton).toBeNull();
  });

  it('can come from a label', () => {
    expect(classifyTitle('Abend', { labels: { en: 'Evening at Davos' } }).canton).toBe('GR');
  });
});

it.each([
  ['View of Thun', 'isos-1'],
  ['A Wedding in Thun', null],
  ['Lake Thun', null],
])('links "%s" to the place %s', (title, expectedPlaceId) => {
  expect(classifyTitle(title).placeId).toBe(expectedPlaceId);
});

it.each([
  ['Nature morte', {}, ['stillLife']],
  ['Saint George', {}, ['religion']],
  ['Saint-Tropez', {}, []],
  ['The Fall of Icarus', {}, []],
  ['Bildnis Anna Fischer', {}, ['portraits']],
  ['Evening', { genres: ['landscape'] }, ['landscapes']],
  ['Evening', { depictedLabels: ['horse'] }, ['animals']],
])('derives the themes of "%s" with %j', (title, fields, expectedThemes) => {
  expect(classifyTitle(title, fields).themes).toEqual(expectedThemes);
});
