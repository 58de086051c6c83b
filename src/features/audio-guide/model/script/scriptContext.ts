import type { TFunction } from 'i18next';

import type { GuideTexts } from '../../../../domain/catalogue/guideTexts';
import type { Language } from '../../../../domain/language';
import type { GuideScript, GuideSentence } from '../guideScript';

/** `texts` and `t` are in `language`. */
export interface ScriptContext {
  language: Language;
  texts: GuideTexts;
  t: TFunction;
}

/** A string is a template sentence in the guide's language. */
export type ScriptPart = GuideSentence | string;

export function joinScriptParts(language: Language, parts: ScriptPart[]): GuideScript {
  return {
    language,
    sentences: parts.map((part) =>
      typeof part === 'string' ? { text: part, language, kind: 'template' } : part,
    ),
  };
}

export function markModelWritten(sentences: string[], language: Language): GuideSentence[] {
  return sentences.map((text) => ({ text, language, kind: 'modelWritten' }));
}

/** Returns no sentence when `quotation` is empty. */
export function introduceQuotation(
  leadIn: string,
  quotation: GuideSentence[],
  language: Language,
): GuideSentence[] {
  return quotation.length > 0 ? [{ text: leadIn, language, kind: 'leadIn' }, ...quotation] : [];
}

/** Returns `A, B and C`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[], t: TFunction): string {
  if (items.length < 2) return items.join('');
  return t('audioGuide.script.list', { head: items.slice(0, -1).join(', '), last: items.at(-1) });
}
