import { buildPlace, buildWork } from '../../test/builders/catalogueBuilders';
import { readCuratedContent } from '../curated/curatedContent';
import { CONTENT_DIRECTORY } from '../directories';
import { EMPTY_GAZETTEER } from '../geonames/gazetteer';
import { createWorkClassifier } from './classifyWork';

const THUN = { canton: 'BE', lat: 46.76, lon: 7.63 };
const BERN = { canton: 'BE', lat: 46.95, lon: 7.45 };

function buildEntry(name, overrides) {
  return {
    name,
    alternateNames: [],
    featureClass: 'P',
    featureCode: 'PPL',
    population: 1000,
    lat: 46,
    lon: 8,
    ...overrides,
  };
}

const gazetteer = {
  entries: [
    buildEntry('Thun', { ...THUN, population: 40_000, alternateNames: ['Thoune'] }),
    buildEntry('Thun', { canton: 'GR', population: 0 }),
    buildEntry('Testweiler', { ...THUN, lat: 46.82, population: 0 }),
    buildEntry('Bern', BERN),
    buildEntry('Bürglen', { canton: 'TG' }),
    buildEntry('Bürglen', { canton: 'UR' }),
    buildEntry('Altdorf', { canton: 'UR' }),
    buildEntry('Kirchberg', { canton: 'BE' }),
    buildEntry('Kirchberg', { canton: 'SG' }),
    buildEntry('Lungern', { canton: 'OW' }),
    buildEntry('Hütten', { canton: 'ZH' }),
    buildEntry('Weide', { canton: 'ZH', population: 0 }),
    buildEntry('Kreuzlingen', { canton: 'TG' }),
    buildEntry('Locarno', { canton: 'TI' }),
    buildEntry('Ascona', { canton: 'TI' }),
  ],
};

const places = [
  buildPlace({ ...THUN, id: 'isos-thun', category: 'townscape', name: 'Thun' }),
  buildPlace({ ...BERN, id: 'isos-bern', category: 'townscape', name: 'Bern' }),
  buildPlace({ ...THUN, id: 'kgs-thun', name: 'Schloss Thun' }),
  buildPlace({ ...THUN, id: 'kgs-schadau', name: 'Schloss Schadau' }),
  buildPlace({
    id: 'kgs-lungern',
    category: 'monastery',
    name: 'Kloster Lungern',
    canton: 'OW',
    lat: 46,
    lon: 8,
  }),
  buildPlace({ id: 'kgs-chillon', name: 'Château de Chillon', canton: 'VD' }),
  buildPlace({ id: 'kgs-5507', name: 'Castello Visconteo', canton: 'TI' }),
  buildPlace({ id: 'isos-sils', category: 'townscape', name: 'Sils im Domleschg', canton: 'GR' }),
];

const content = readCuratedContent(CONTENT_DIRECTORY);
const classifyWork = createWorkClassifier(gazetteer, places, content);

function buildRecord(overrides) {
  return { depictedLocation: '', ...buildWork(overrides) };
}

describe('the canton of a work', () => {
  it.each([
    ['a canton code in the shelf mark', { shelfMark: 'GS-GRAF-ANSI-TI-1' }, 'TI'],
    ['the album of a vignette', { title: 'Das Rathaus', shelfMark: 'GS-GUGE-83-7-99' }, 'ZH'],
    ['the place field', { depictedLocation: 'Thun' }, 'BE'],
    ['the most prominent homonym', { title: 'Thun' }, 'BE'],
    ['a name in another language', { title: 'Souvenir de Thoune' }, 'BE'],
    ['a historic spelling', { title: 'Altorf am Abend' }, 'UR'],
    ['a compound of a name', { title: 'Abend am Lungernsee' }, 'OW'],
    ['a hamlet that stands alone', { title: 'Testweiler, Kapelle' }, 'BE'],
    ['a canton beside an ambiguous name', { title: 'Bürglen (TG)' }, 'TG'],
    ['a neighbour beside an ambiguous name', { title: 'Bürglen bei Altdorf' }, 'UR'],
    ['a neighbour that contradicts a hamlet', { title: 'Weide, bei Thun' }, 'BE'],
    ['the album of an ambiguous name', { title: 'Kirchberg', shelfMark: 'GS-GUGE-199-999' }, 'BE'],
    ['the subject and not the viewpoint', { title: 'Von Thun aus: Lungern' }, 'OW'],
  ])('comes from %s', (_evidence, fields, expectedCanton) => {
    expect(classifyWork(buildRecord(fields)).canton).toBe(expectedCanton);
  });

  it.each([
    ['an ambiguous name', { title: 'Bürglen' }],
    ['a lake in several cantons', { title: 'Vierwaldstättersee' }],
    ['a foreign subject', { title: 'Konstanz, von Kreuzlingen aus' }],
    ['a foreign shelf mark', { title: 'Thun', shelfMark: 'GS-GRAF-ANSI-DE-1' }],
    ['a homonym abroad', { source: 'schwarzenbach', title: 'USA, Bern: Farm' }],
    ['a village name that is a common noun', { title: 'Hütten am Ufer' }],
    ['a hamlet name at an unknown location', { title: 'Ruine Weide', depictedLocation: 'Fernort' }],
    ['a hamlet name in running text', { title: 'Kühe auf der Weide' }],
    ['a shelf mark that only begins like an album', { shelfMark: 'GS-GUGE-83-70' }],
  ])('is null for %s', (_reason, fields) => {
    expect(classifyWork(buildRecord(fields)).canton).toBeNull();
  });

  it('comes from the places when the gazetteer is missing', () => {
    const classifyWithoutGazetteer = createWorkClassifier(EMPTY_GAZETTEER, places, content);

    const { canton } = classifyWithoutGazetteer(buildRecord({ title: 'Thun' }));

    expect(canton).toBe('BE');
  });
});

describe('the place of a work', () => {
  it('is the central monastery in an overall view of a settlement without a townscape', () => {
    expect(classifyWork(buildRecord({ title: 'Lungern, mit Umgebung' })).placeId).toBe(
      'kgs-lungern',
    );
  });

  it.each([
    ['Chillon', 'kgs-chillon'],
    ['Le château de Chillon au soir', 'kgs-chillon'],
    ['Thun, Schloss', 'kgs-thun'],
    ['Thun, Pfarrhaus und Schlosskirche', 'kgs-thun'],
    ['Thun, Schloss Thun', 'kgs-thun'],
    ['Thun, Schloss Schadau', 'kgs-schadau'],
    ['Locarno, Castello', 'kgs-5507'],
  ])('is the building that "%s" names', (title, expectedPlaceId) => {
    expect(classifyWork(buildRecord({ title })).placeId).toBe(expectedPlaceId);
  });

  it.each(['Thun', 'Vue de Thoune', 'Thun, Kirche', 'Thun, vom Schloss aus'])(
    'is the townscape for "%s"',
    (title) => {
      expect(classifyWork(buildRecord({ title })).placeId).toBe('isos-thun');
    },
  );

  it('is the capital of a canton when the title describes a view', () => {
    expect(classifyWork(buildRecord({ title: 'Bern, von Osten' })).placeId).toBe('isos-bern');
  });

  it.each([
    ['a lake named after the town', { title: 'Le lac de Thoune' }],
    ['the viewpoint', { title: 'Alpen, von Thun aus' }],
    ['the surroundings of the town', { title: 'Thun, Umgebung' }],
    ['a hamlet filed under the town', { title: 'Thun, Testweiler' }],
    ['a costume plate', { title: 'Thun', catalogueText: 'Mädchen in Tracht' }],
    ['a name that may mean the canton', { title: 'Bern' }],
    ['a building far from the town in the title', { title: 'Schadau, bei Bern' }],
    ['an unlisted castle with a name of its own', { title: 'Thun, Schloss Testegg' }],
    ['a sight outside the town', { title: 'Thun, Siechenhaus' }],
    ['the terms of a sight in another town', { title: 'Ascona, Castello' }],
    ['a sight that is the viewpoint', { title: 'Locarno, vom Schloss aus' }],
    ['another castle in the town of a sight', { title: 'Locarno, Schloss Testegg' }],
    ['the town in an imprint', { title: 'Sechs Blätter, in Thun zu finden' }],
    ['a short name that two villages share', { title: 'Sils, Kirche' }],
  ])('is null for %s', (_reason, fields) => {
    expect(classifyWork(buildRecord(fields)).placeId).toBeNull();
  });
});

it.each(['Thun, Rathaus', "L'Hôtel de ville de Thoune", 'La maison de la ville'])(
  'does not give the single building "%s" the theme towns',
  (title) => {
    expect(classifyWork(buildRecord({ title })).themes).not.toContain('towns');
  },
);

it.each([
  ['Altdorf, Kirche', { name: 'Altdorf (UR)', lat: 46, lon: 8 }],
  ['Altdorf, Tracht', undefined],
  ['Mühle bei Altdorf', undefined],
  ['Thun', undefined],
])('gives "%s" the settlement %j', (title, expectedSettlement) => {
  expect(classifyWork(buildRecord({ title })).settlement).toEqual(expectedSettlement);
});
