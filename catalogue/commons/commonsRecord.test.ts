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
    dateText: '',
    yearFrom: null,
    yearTo: null,
    catalogueText: '',
    rights: '',
  });
});

it.each([
  [
    '1801<div style="display: none;">date QS:P571,+1799-00-00T00:00:00Z/9</div>',
    '1801',
    1801,
    1801,
  ],
  ['1,801 st century date QS:P571,+180050-00-00T00:00:00Z/7', '1801', 1801, 1801],
  ['1,804<sup>th</sup> century', '1804', 1804, 1804],
  ['1.801. Jahrhundert', '1801', 1801, 1801],
  ['1801-12-05', '5. Dezember 1801', 1801, 1801],
  ['5. Dezember 1801', '1801', 1801, 1801],
  ['between 1791 and 1801', '1791–1801', 1791, 1801],
  ['zwischen 1791 und 1801', '1791–1801', 1791, 1801],
  ['circa 1791-1801', 'um 1791–1801', 1791, 1801],
  ['1790er', '1790–1799', 1790, 1799],
  ['before 1801', 'vor 1801', null, 1801],
  ['nach 1801', 'ab 1801', 1801, null],
  ['19 th century', '19. Jahrhundert', 1800, 1899],
  ['18./19. Jahrhundert', '18./19. Jahrhundert', 1700, 1899],
  ['Unknown date', '', null, null],
  ['2014-05-06 10:11:12', '', null, null],
])('parses the date %s', (html, dateText, yearFrom, yearTo) => {
  expect(parseFields({ DateTimeOriginal: html })).toMatchObject({ dateText, yearFrom, yearTo });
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
