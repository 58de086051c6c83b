import type { TFunction } from 'i18next';

import type { Work } from '../../../../domain/catalogue/work';
import { quoteCatalogueText } from './catalogueSentences';
import {
  introduceQuotation,
  markModelWritten,
  type ScriptContext,
  type ScriptPart,
} from './scriptContext';

const PLAIN_DIMENSIONS = /^(\d+(?:[.,]\d+)?) ?[x×] ?(\d+(?:[.,]\d+)?) ?(cm|mm)$/;

function describeColouring(terms: string[], t: TFunction): string[] {
  if (terms.includes('gouachiert')) return [t('audioGuide.script.colouring.gouache')];
  if (!terms.includes('koloriert')) return [];
  return [t(`audioGuide.script.colouring.${terms.includes('unkoloriert') ? 'both' : 'byHand'}`)];
}

/** `technique` is a list of German terms, such as `Umrissradierung, koloriert; Aquarell`. */
export function describeTechnique(
  { technique }: Work,
  { language, texts, t }: ScriptContext,
): ScriptPart[] {
  if (!technique) return [];
  const terms = [...new Set(technique.split(/[,;] /))];
  if (terms.includes('schwarz-weiss')) return [t('audioGuide.script.blackAndWhite')];

  const explanations = terms.flatMap((term) => texts.techniques[term] ?? []);
  if (explanations.length === 0) {
    const leadIn = t('audioGuide.script.leadIn.technique');
    return introduceQuotation(leadIn, quoteCatalogueText(technique), language);
  }
  return [
    t('audioGuide.script.technique', { count: explanations.length }),
    ...markModelWritten(explanations, language),
    ...describeColouring(terms, t),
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
