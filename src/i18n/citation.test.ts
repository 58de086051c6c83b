import {
  buildArtist,
  buildInstitution,
  buildPainting,
  buildWorkDetail,
} from '../../test/builders/catalogueBuilders';
import { formatCitation, formatShareText } from './citation';
import { createI18n } from './createI18n';

const { t } = createI18n('en');
const PRINT_URL = 'https://www.helveticarchives.ch/detail.aspx?ID=7';
const PRINT = buildWorkDetail({
  id: 'nb-7',
  title: 'Am See',
  artists: [buildArtist(), buildArtist({ id: 'sik-2', name: 'Beat Stecher' })],
  date: { year: 1806, qualifier: 'about' },
  institution: buildInstitution({ id: 'nb' }),
  shelfMark: 'GS-1',
});

describe('formatCitation', () => {
  it('gives all artists, the title, date, holder, shelf mark and link', () => {
    expect(formatCitation(PRINT, t)).toBe(
      `Anna Muster; Beat Stecher: Am See, about 1806. Swiss National Library, Gugelmann Collection, GS-1. ${PRINT_URL}`,
    );
  });

  it('gives the museum and the inventory number of a painting', () => {
    const painting = buildWorkDetail({ ...buildPainting(), institution: buildInstitution() });

    expect(formatCitation(painting, t)).toContain('. Kunstmuseum Testwil, Inv. 1. ');
  });

  it('omits unrecorded parts with their punctuation', () => {
    const painting = buildWorkDetail(buildPainting({ shelfMark: '' }));

    expect(formatCitation(painting, t)).toBe(
      'Testgemälde, undated. https://www.wikidata.org/wiki/Q1',
    );
  });

  it('brackets a title that the record does not contain', () => {
    expect(formatCitation({ ...PRINT, title: '' }, t)).toContain(
      '[Untitled, Gugelmann Collection]',
    );
  });
});

describe('formatShareText', () => {
  it('names all artists and the permanent link', () => {
    expect(formatShareText(PRINT, t).split('\n')).toEqual([
      'Am See',
      'Anna Muster; Beat Stecher, about 1806',
      'Swiss National Library, Gugelmann Collection',
      PRINT_URL,
    ]);
  });
});
