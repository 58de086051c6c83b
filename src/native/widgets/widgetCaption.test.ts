import { buildWorkDetail } from '../../../test/builders/catalogueBuilders';
import { createI18n } from '../../i18n/createI18n';
import { buildWidgetCaption } from './widgetCaption';

const { t } = createI18n('de');

it('has the title, the artist and the localized years of the work', () => {
  const work = {
    ...buildWorkDetail(),
    title: 'Testberg',
    artistName: 'Anna Muster',
    date: { year: 1790, qualifier: 'before' },
  };

  expect(buildWidgetCaption(work, t)).toMatchObject({
    heading: 'Werk des Tages',
    title: 'Testberg',
    byline: 'Anna Muster, vor 1790',
  });
});

it.each([
  ['nb-1', 'swissart://work/nb-1'],
  ['nb/1 ?', 'swissart://work/nb%2F1%20%3F'],
])('links to the work with id %j', (id, expectedUrl) => {
  expect(buildWidgetCaption(buildWorkDetail({ id }), t).url).toBe(expectedUrl);
});

it('links to Today without a work', () => {
  expect(buildWidgetCaption(null, t)).toMatchObject({
    title: 'App öffnen',
    url: 'swissart://today',
  });
});
