import type { Language } from '../src/domain/language';

export function mapLanguages<Value>(
  getValue: (language: Language) => Value,
): Record<Language, Value> {
  return { de: getValue('de'), en: getValue('en'), fr: getValue('fr'), it: getValue('it') };
}
