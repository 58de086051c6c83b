import { parseScanFileName } from './scanFileName';

it.each([
  ['Collection Gugelmann', 'GS-GUGE-TEST-1', 'gugelmann', 'artwork'],
  ['Grafiken Orts- und Landschaftsansichten', 'GS-GRAF-ANSI-BE-0', 'swissViews', 'artwork'],
  ['Collection Max van Berchem', 'EAD-1', 'vanBerchem', 'photo'],
  ['Eduard Spelterini', 'EAD-WEHR-1-A', 'spelterini', 'photo'],
])('parses an untitled scan of "%s"', (label, shelfMark, source, kind) => {
  const fields = parseScanFileName(`CH-NB - ${label} - ${shelfMark}.tif`);

  expect(fields).toEqual({ title: '', shelfMark, source, kind });
});

it.each([
  ['-Testwiese-', '[Testwiese]'],
  ['-Blick auf Ober-Testwil-', '[Blick auf Ober-Testwil]'],
  ['Das Tor = La porte  -Vignette links-', 'Das Tor = La porte [Vignette links]'],
  ['Das Tohr -sic- am See -Vignette-', 'Das Tohr [sic] am See [Vignette]'],
  ['-Tor- am See -Vignette-', '[Tor] am See [Vignette]'],
  ['Testberg- from the bridge', 'Testberg: from the bridge'],
  ['Wohn- und Gasthaus', 'Wohn- und Gasthaus'],
  ['Test-les-Bains - am See', 'Test-les-Bains - am See'],
  ['Le pont St„ Test', 'Le pont St. Test'],
  ['Testwil,Kirche', 'Testwil, Kirche'],
  ['Vallon de Test-', 'Vallon de Test'],
])('reads the title "%s" as "%s"', (fileNameTitle, expectedTitle) => {
  const { title } = parseScanFileName(`CH-NB - ${fileNameTitle} - Collection Gugelmann - GS-1.tif`);

  expect(title).toBe(expectedTitle);
});

it('drops stray characters before the shelf mark', () => {
  expect(parseScanFileName('CH-NB - Collection Gugelmann - xxGS-1.tiff').shelfMark).toBe('GS-1');
});

it('throws for an unknown holding collection', () => {
  expect(() => parseScanFileName('CH-NB - Testsammlung - GS-1.tif')).toThrow('Testsammlung');
});
