import { parsePhotograph, parseSummary, parseWebsite } from './visitorFields';

describe('parseWebsite', () => {
  it.each([
    ['https://example.ch/besuch', 'https://example.ch/besuch'],
    ['http://example.ch', 'http://example.ch/'],
    ['www.example.ch', 'https://www.example.ch/'],
    ['https://example.ch, https://example.org', 'https://example.ch/'],
    ['https://example.ch;https://example.org', 'https://example.ch/'],
    ['javascript:alert(1)', null],
    ['tel:+41000000000', null],
    ['https://', null],
    [undefined, null],
  ])('converts %s to %s', (value, expected) => {
    expect(parseWebsite(value)).toBe(expected);
  });
});

describe('parsePhotograph', () => {
  const image = {
    page: 'https://commons.wikimedia.org/wiki/File:Gr%C3%BCnes_Haus.jpg',
    w: 600,
    h: 400,
    by: 'Anna Muster',
    lic: 'CC BY 4.0',
  };

  it('returns the file name with its credit', () => {
    expect(parsePhotograph(image)).toEqual({
      commonsFileName: 'Grünes Haus.jpg',
      aspectRatio: 1.5,
      author: 'Anna Muster',
      licence: 'CC BY 4.0',
      pageUrl: image.page,
    });
  });

  it("extracts the author's name from a standard sentence", () => {
    const by = 'No machine-readable author provided. Muster assumed (based on copyright claims).';

    expect(parsePhotograph({ ...image, by })?.author).toBe('Muster');
  });

  it.each([
    ['no author', undefined],
    ['a truncated author field', 'x'.repeat(80)],
  ])('omits a photograph with %s', (_description, by) => {
    expect(parsePhotograph({ ...image, by })).toBeNull();
  });
});

describe('parseSummary', () => {
  const articleUrl = 'https://de.wikipedia.org/wiki/Burg_Gr%C3%BCnau';

  it('names the article', () => {
    expect(parseSummary('Eine Burg.', articleUrl)).toMatchObject({
      articleTitle: 'Burg Grünau',
      articleUrl,
    });
  });

  it('omits a text without an article', () => {
    expect(parseSummary('Eine Burg.', undefined)).toBeNull();
  });

  it.each([
    'Sie besteht seit 2003.',
    'Sie steht an der Hauptstrasse 12.',
    'Sie liegt auf 600 m ü. M.',
  ])('keeps the complete text "%s"', (text) => {
    expect(parseSummary(text, articleUrl)?.text).toBe(text);
  });

  it.each([
    ['Grünau ist eine Burg. Sie stammt aus dem 11.', 'Grünau ist eine Burg.'],
    ['Grünau ist eine Burg. Sie fiel an St. Gallen im 12. und 13.', 'Grünau ist eine Burg.'],
    ['Grünau ist eine Burg aus dem 11.', 'Grünau ist eine Burg …'],
  ])('repairs the truncated text "%s"', (text, expected) => {
    expect(parseSummary(text, articleUrl)?.text).toBe(expected);
  });
});
