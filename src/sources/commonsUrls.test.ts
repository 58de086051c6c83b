import { buildWork } from '../../test/builders/catalogueBuilders';
import { buildCommonsImageUrl } from './commonsUrls';

describe('buildCommonsImageUrl', () => {
  it('percent-encodes the file name', () => {
    const scan = buildWork({ commonsFileName: 'Zürich? 50% #1.tif' });

    expect(buildCommonsImageUrl(scan, 'thumbnail')).toBe(
      'https://commons.wikimedia.org/wiki/Special:FilePath/Z%C3%BCrich%3F%2050%25%20%231.tif?width=500',
    );
  });

  it.each([
    ['a large scan', 6000, 4000, '1920'],
    ['a scan narrower than the rendition', 1000, 800, '960'],
    ['a scan that would exceed 12 megapixels', 3000, 15000, '1280'],
    ['a scan of unknown size', null, null, '1920'],
  ])('selects a standard zoom width for %s', (_case, scanWidth, scanHeight, expectedWidth) => {
    const url = buildCommonsImageUrl(buildWork({ scanWidth, scanHeight }), 'zoom');

    expect(new URL(url).searchParams.get('width')).toBe(expectedWidth);
  });
});
