import { buildArtist, buildWork } from '../../test/builders/catalogueBuilders';
import { annotateWorks } from './annotateWorks';

const ARTIST = buildArtist({ birthYear: 1735, deathYear: 1783 });

function annotateTestWorks(...overrides) {
  const works = overrides.map((fields, index) =>
    buildWork({ id: `nb-${index}`, artistIds: [ARTIST.id], ...fields }),
  );
  return annotateWorks(works, [ARTIST]);
}

function annotateWork(overrides) {
  return annotateTestWorks(overrides)[0];
}

it.each([
  ['Umrissradierung, koloriert', [{ id: 'outlineEtching', qualifier: 'coloured' }]],
  ['Aquatinta, unkoloriert; Sepia', [{ id: 'aquatint', qualifier: 'uncoloured' }, { id: 'sepia' }]],
  ['Bleistift und Rötel', [{ id: 'pencilDrawing' }, { id: 'redChalkDrawing' }]],
  ['Kreidelithographie', [{ id: 'chalkLithograph' }]],
  [
    'schwarz-weiss, nicht aufgezogen auf Karton',
    [{ id: 'blackAndWhitePhotograph', qualifier: 'unmounted' }],
  ],
  ['Aquarell; Hinterglasmalerei', undefined],
  ['', undefined],
])('structures the technique "%s"', (technique, expectedTechniques) => {
  expect(annotateWork({ technique }).techniques).toEqual(expectedTechniques);
});

it.each([
  ['Public domain', true],
  ['Die Bilder sind gemeinfrei.', true],
  ['Das Bild ist nicht gemeinfrei.', undefined],
  ['CC BY-SA 4.0', undefined],
])('sets isPublicDomain for the rights "%s" to %s', (rights, expectedValue) => {
  expect(annotateWork({ rights }).isPublicDomain).toBe(expectedValue);
});

it.each([
  ['Ein Mohr mit Fahne', true],
  ['Drei farbige Bahnarbeiter', true],
  ['Mädchen mit farbigen Tüchern', undefined],
  ['Ein Kaffeehaus mit schwarzem Dach', undefined],
])('sets hasRacistTerms for the text "%s" to %s', (catalogueText, expectedValue) => {
  expect(annotateWork({ catalogueText }).hasRacistTerms).toBe(expectedValue);
});

it.each([
  [{ year: 1785 }, ARTIST.id],
  [{ year: 1783 }, undefined],
  [{ year: 1785, qualifier: 'before' }, undefined],
])('sets posthumousArtistId for the date %j to %s', (date, expectedId) => {
  expect(annotateWork({ date }).posthumousArtistId).toBe(expectedId);
});

it("removes a date that is the artist's life span", () => {
  expect(annotateWork({ date: { year: 1735, end: { year: 1783 } } }).date).toBeNull();
});

it.each([
  [{ title: 'Persien, Testort: Markt' }, 'IR'],
  [{ title: 'Britisch-Indien, Agra: Markt' }, 'IN'],
  [{ title: 'Britisch-Indien, bei Peshawar: Markt' }, 'PK'],
  [{ title: 'Britisch-Indien: Markt' }, undefined],
  [{ title: 'Nordatlantik: Schiff aus Danzig' }, undefined],
  [{ canton: 'BE' }, 'CH'],
])('sets the country of the photograph %j to %s', (fields, expectedCountry) => {
  expect(annotateWork({ kind: 'photo', ...fields }).country).toBe(expectedCountry);
});

describe('a series', () => {
  it('orders the sheets of a volume by number', () => {
    const works = annotateTestWorks({ shelfMark: 'GS-GUGE-7-10' }, { shelfMark: 'GS-GUGE-7-9' });

    expect(works).toMatchObject([
      { seriesKey: 'GS-GUGE-7', seriesIndex: 1 },
      { seriesKey: 'GS-GUGE-7', seriesIndex: 0 },
    ]);
  });

  it('joins loose sheets by their series title', () => {
    const works = annotateTestWorks(
      { seriesTitle: 'Seen (Blatt 1)' },
      { seriesTitle: 'Seen (Blatt 2)' },
    );

    expect(works.map((work) => work.seriesKey)).toEqual(['seen', 'seen']);
  });

  it('does not join the loose sheets of an artist', () => {
    const [work] = annotateTestWorks(
      { shelfMark: 'GS-GUGE-MUSTER-A-1' },
      { shelfMark: 'GS-GUGE-MUSTER-A-2' },
    );

    expect(work.seriesKey).toBeUndefined();
  });
});

describe('versions of a view', () => {
  const view = { title: 'Testwil', canton: 'BE', placeId: 'isos-1' };
  const northView = { ...view, title: 'Testwil, von Norden' };

  it.each([
    ['a title and an artist', view, view],
    ['a title with a viewpoint', northView, { ...northView, artistIds: [] }],
    ['a sheet number', { shelfMark: 'GS-GUGE-MUSTER-D-2a' }, { shelfMark: 'GS-GUGE-MUSTER-D-2b' }],
  ])('share %s', (_evidence, firstFields, secondFields) => {
    const [first, second] = annotateTestWorks(firstFields, secondFields);

    expect([first.viewKey, second.viewKey]).toEqual([expect.any(String), first.viewKey]);
  });

  it.each([
    ['a bare title by two artists', view, { ...view, artistIds: ['sik-2'] }],
    ['a heading of genre scenes', { canton: 'BE' }, { canton: 'BE' }],
  ])('exclude %s', (_reason, firstFields, secondFields) => {
    expect(annotateTestWorks(firstFields, secondFields)[0].viewKey).toBeUndefined();
  });
});
