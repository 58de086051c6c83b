import { buildWork } from '../../../test/builders/catalogueBuilders';
import { createI18n } from '../../i18n/createI18n';
import { formatWorkTechniques } from './techniqueLabels';

const { t } = createI18n('it');

it('translates fixed vocabulary', () => {
  const techniques = [{ id: 'outlineEtching', qualifier: 'coloured' }, { id: 'sepia' }];

  expect(formatWorkTechniques(buildWork({ techniques }), t)).toBe(
    'Acquaforte a contorno, colorata a mano; Seppia',
  );
});

it('returns any other technique as recorded', () => {
  expect(formatWorkTechniques(buildWork({ technique: 'Collage' }), t)).toBe('Collage');
});
