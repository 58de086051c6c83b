import { buildWorkDetail } from '../../../../../test/builders/catalogueBuilders';
import { formatCitation } from '../../../../i18n/citation';
import { createI18n } from '../../../../i18n/createI18n';
import { buildExhibitionHtml } from './buildExhibitionHtml';

const { t } = createI18n('en');
const ENTRY = { work: buildWorkDetail(), imageUri: 'data:image/jpeg;base64,AA==', note: '' };
const MARKUP = '"><script>&';

function buildHtml(overrides = {}) {
  const defaults = { title: 'Ice', intro: '', entries: [ENTRY], language: 'en', pageCss: '' };
  return buildExhibitionHtml({ ...defaults, ...overrides }, t);
}

describe('buildExhibitionHtml', () => {
  it.each([
    ['title', { title: MARKUP }],
    ['introduction', { intro: MARKUP }],
    ['note', { entries: [{ ...ENTRY, note: MARKUP }] }],
    ['title of a work', { entries: [{ ...ENTRY, work: buildWorkDetail({ title: MARKUP }) }] }],
  ])('escapes the %s', (_fieldName, overrides) => {
    const html = buildHtml(overrides);

    expect(html).toContain('&quot;&gt;&lt;script&gt;&amp;');
    expect(html).not.toContain('<script>');
  });

  it('cites each work', () => {
    expect(buildHtml()).toContain(formatCitation(ENTRY.work, t));
  });

  it.each([
    [{ isPublicDomain: true }, 'Rights: Public domain'],
    [{ rights: 'CC BY 4.0', creditLine: 'Gift of A. Muster' }, 'CC BY 4.0 · Gift of A. Muster'],
    [{ rights: '', source: 'wikidata' }, 'See Wikimedia Commons · https://commons.wikimedia.org/'],
    [{ rights: '', commonsFileName: null }, 'Rights: Not recorded'],
  ])('states the rights of %j', (fields, expectedText) => {
    const entries = [{ ...ENTRY, work: buildWorkDetail(fields) }];

    expect(buildHtml({ entries })).toContain(expectedText);
  });

  it('marks a missing image', () => {
    expect(buildHtml({ entries: [{ ...ENTRY, imageUri: null }] })).toContain(
      'Picture not available',
    );
  });

  it('keeps the note of a work that the catalogue no longer has', () => {
    const entries = [{ work: null, imageUri: null, note: 'Seen in May.' }];

    expect(buildHtml({ entries })).toContain('Seen in May.');
  });
});
