import type { TFunction } from 'i18next';

import type { Technique } from '../../../../domain/catalogue/annotations/technique';
import type { Work } from '../../../../domain/catalogue/work';
import { quoteCatalogueText } from './catalogueSentences';
import {
  introduceQuotation,
  markModelWritten,
  type ScriptContext,
  type ScriptPart,
} from './scriptContext';

const PLAIN_DIMENSIONS = /^(\d+(?:[.,]\d+)?) ?[x×] ?(\d+(?:[.,]\d+)?) ?(cm|mm)$/;

function describeColouring(techniques: Technique[], t: TFunction): string[] {
  const qualifiers = techniques.map((technique) => technique.qualifier);
  if (qualifiers.includes('gouached')) return [t('audioGuide.script.colouring.gouache')];
  if (!qualifiers.includes('coloured')) return [];
  return [
    t(`audioGuide.script.colouring.${qualifiers.includes('uncoloured') ? 'both' : 'byHand'}`),
  ];
}

export function describeTechnique(
  { technique, techniques = [] }: Work,
  { language, texts, t }: ScriptContext,
): ScriptPart[] {
  const techniqueIds = [...new Set(techniques.map(({ id }) => id))];
  if (techniqueIds.includes('blackAndWhitePhotograph'))
    return [t('audioGuide.script.blackAndWhite')];

  const explanations = techniqueIds.flatMap((id) => texts.techniques[id] ?? []);
  if (explanations.length === 0) {
    const leadIn = t('audioGuide.script.leadIn.technique');
    return introduceQuotation(leadIn, quoteCatalogueText(technique), language);
  }
  return [
    t('audioGuide.script.technique', { count: explanations.length }),
    ...markModelWritten(explanations, language),
    ...describeColouring(techniques, t),
  ];
}

export function describeDimensions(
  { dimensions }: Work,
  { language, t }: ScriptContext,
): ScriptPart[] {
  if (!dimensions) return [];
  const match = PLAIN_DIMENSIONS.exec(dimensions);
  if (!match) {
    const leadIn = t('audioGuide.script.leadIn.dimensions');
    return introduceQuotation(leadIn, quoteCatalogueText(dimensions), language);
  }
  // Voices expect the decimal separator of their language, not the Swiss one.
  const [first, second] = match
    .slice(1, 3)
    .map((length) => Number(length.replace(',', '.')).toLocaleString(language));
  return [t(`audioGuide.script.dimensions.${match[3] === 'mm' ? 'mm' : 'cm'}`, { first, second })];
}
