import { parseCommonsRecord } from './commonsRecord';

function parseFields(htmlByKey: Record<string, string>) {
  return parseCommonsRecord(
    Object.fromEntries(Object.entries(htmlByKey).map(([key, value]) => [key, { value }])),
  );
}

it('leaves absent fields empty', () => {
  expect(parseFields({})).toEqual({
    title: '',
    artistNames: [],
    date: null,
    catalogueText: '',
    rights: '',
  });
});

it.each([
  ['1801<div style="display: none;">date QS:P571,+1799-00-00T00:00:00Z/9</div>', { year: 1801 }],
  ['1,801 st century date QS:P571,+180050-00-00T00:00:00Z/7', { year: 1801 }],
  ['1,804<sup>th</sup> century', { year: 1804 }],
  ['1.801. Jahrhundert', { year: 1801 }],
  ['1801-12-05', { year: 1801, month: 12, day: 5 }],
  ['5. Dezember 1801', { year: 1801 }],
  ['between 1791 and 1801', { year: 1791, end: { year: 1801 } }],
  ['zwischen 1791 und 1801', { year: 1791, end: { year: 1801 } }],
  ['circa 1791-1801', { year: 1791, end: { year: 1801 }, qualifier: 'about' }],
  ['1790er', { year: 1790, end: { year: 1799 } }],
  ['before 1801', { year: 1801, qualifier: 'before' }],
  ['bis 1801', { year: 1801, qualifier: 'until' }],
  ['nach 1801', { year: 1801, qualifier: 'from' }],
  ['19 th century', { year: 1800, end: { year: 1899 } }],
  ['18./19. Jahrhundert', { year: 1700, end: { year: 1899 } }],
  ['Unknown date', null],
  ['2014-05-06 10:11:12', null],
])('parses the date %s', (html, expectedDate) => {
  expect(parseFields({ DateTimeOriginal: html }).date).toEqual(expectedDate);
});

it.each([
  ['<bdi><a href="//wiki.test">Anna Muster</a></bdi> / Hans Test', ['Anna Muster', 'Hans Test']],
  ['<ul><li>Anna Muster</li><li>Hans Test</li></ul>', ['Anna Muster', 'Hans Test']],
  ['Muster, Anna [MalerIn/ZeichnerIn] Test, Hans [graveur]', ['Muster, Anna', 'Test, Hans']],
  ['[Muster, Anna] oder [Test, Hans]', ['Muster, Anna', 'Test, Hans']],
  ['Exemple, Anne, d&#39 [peintre]', ["Exemple, Anne, d'"]],
  ['Exemple, Anne, d&amp;#39 [peintre]', ["Exemple, Anne, d'"]],
  ['Attributed to Anna Muster', ['Anna Muster']],
  ['Unknown author, Verlag: Test', []],
  ['Autor/-in unbekannt<span style="display: none;">Unknown author</span>', []],
])('parses the artists %s', (html, expectedNames) => {
  expect(parseFields({ Artist: html }).artistNames).toEqual(expectedNames);
});

it.each([
  ['<i>Testwil</i><div style="display: none;">label QS:Lde,"Testwil"</div>', '', 'Testwil', ''],
  ['Testwil', 'Testwil', 'Testwil', ''],
  ['Testwil', 'Testwiler Bucht', 'Testwil', 'Testwiler Bucht'],
  ['CH-NB - Collection Gugelmann - GS-1', 'Testwil; Ein Boot', 'Testwil', 'Ein Boot'],
  ['CH-NB - Collection Gugelmann - GS-1', 'Ein Boot am Ufer.', '', 'Ein Boot am Ufer.'],
  [
    '',
    '<span class="language de">Deutsch:</span> See &amp; Berg; Ein Boot',
    'See & Berg',
    'Ein Boot',
  ],
])('separates title and text for "%s" and "%s"', (name, description, title, catalogueText) => {
  const record = parseFields({ ObjectName: name, ImageDescription: description });

  expect(record).toMatchObject({ title, catalogueText });
});
