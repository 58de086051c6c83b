import type { TFunction } from 'i18next';

import type { Technique } from '../../../../domain/catalogue/annotations/technique';
import {
  MEDIUM_IDS,
  SUPPORT_IDS,
  type MaterialId,
} from '../../../../domain/catalogue/paintings/material';
import type { Work } from '../../../../domain/catalogue/work';
import type { Language } from '../../../../domain/language';
import { quoteCatalogueText } from './catalogueSentences';
import {
  formatList,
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

/** A support without a medium is not worth a sentence. */
export function describeMaterials({ materials = [] }: Work, { t }: ScriptContext): string[] {
  const [media, supports] = [MEDIUM_IDS, SUPPORT_IDS].map((ids: readonly MaterialId[]) => {
    const names = materials
      .filter((id) => ids.includes(id))
      .map((id) => t(`vocabulary.materials.${id}`));
    return formatList(names, t);
  });
  if (!media) return [];
  const text = supports ? t('vocabulary.mediaOnSupports', { media, supports }) : media;
  return [t('audioGuide.script.materials', { materials: text })];
}

export function describeTechnique(
  { technique, techniques = [] }: Work,
  { language, texts, t }: ScriptContext,
): ScriptPart[] {
  const techniqueIds = [...new Set(techniques.map(({ id }) => id))];
  if (techniqueIds.includes('blackAndWhitePhotograph'))
    return [t('audioGuide.script.blackAndWhite')];

  if (techniqueIds.length === 0) {
    const leadIn = t('audioGuide.script.leadIn.technique');
    return introduceQuotation(leadIn, quoteCatalogueText(technique), language);
  }
  const names = techniqueIds.map((id) => t(`vocabulary.techniques.${id}`));
  const explanations = techniqueIds.flatMap((id) => texts.techniques[id] ?? []);
  return [
    t('audioGuide.script.technique', { techniques: names.join('; ') }),
    ...markModelWritten(explanations, language),
    ...describeColouring(techniques, t),
  ];
}

/** Voices expect the decimal separator of their language, not the Swiss one. */
function formatSpokenNumber(value: number, language: Language): string {
  return value.toLocaleString(language, { useGrouping: false });
}

export function describeDimensions(
  { dimensions, heightCm, widthCm }: Work,
  { language, t }: ScriptContext,
): ScriptPart[] {
  if (heightCm && widthCm) {
    const [height, width] = [heightCm, widthCm].map((length) =>
      formatSpokenNumber(length, language),
    );
    return [t('audioGuide.script.dimensions.heightAndWidth', { height, width })];
  }
  if (!dimensions) return [];
  const match = PLAIN_DIMENSIONS.exec(dimensions);
  if (!match) {
    const leadIn = t('audioGuide.script.leadIn.dimensions');
    return introduceQuotation(leadIn, quoteCatalogueText(dimensions), language);
  }
  const [first, second] = match
    .slice(1, 3)
    .map((length) => formatSpokenNumber(Number(length.replace(',', '.')), language));
  return [t(`audioGuide.script.dimensions.${match[3] === 'mm' ? 'mm' : 'cm'}`, { first, second })];
}
