import {
  buildInstitution,
  buildPainting,
  buildWorkDetail,
} from '../../test/builders/catalogueBuilders';
import { createI18n } from './createI18n';
import { formatDimensions, formatHolderName, formatMaterials } from './paintingLabels';

it.each([
  ['en', ['canvas', 'oil'], 'Oil on canvas'],
  ['de', ['ink', 'watercolour', 'paper'], 'Aquarell, Tusche auf Papier'],
  ['fr', ['wood'], 'Bois'],
  ['it', [], ''],
])('formats materials in %s: %j', (language, materials, expectedText) => {
  expect(formatMaterials(buildPainting({ materials }), createI18n(language).t)).toBe(expectedText);
});

it('formats the height before the width', () => {
  expect(formatDimensions(buildPainting({ heightCm: 50.5, widthCm: 70 }), 'fr')).toBe(
    '50,5 × 70 cm',
  );
});

it.each([
  [{ source: 'gugelmann' }, 'Gugelmann Collection'],
  [{ source: 'wikidata', institution: buildInstitution() }, 'Kunstmuseum Testwil'],
  [{ source: 'wikidata' }, ''],
])('names the holder of %j', (fields, expectedName) => {
  expect(formatHolderName(buildWorkDetail(fields), createI18n('en').t)).toBe(expectedName);
});
