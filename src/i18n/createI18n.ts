// Hermes has no `Intl.PluralRules`, and without it i18next applies the English rule to French.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/language';
import { getSwissLocale } from './format';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { it } from './locales/it';

const RESOURCES: Record<Language, { translation: typeof en }> = {
  de: { translation: de },
  en: { translation: en },
  fr: { translation: fr },
  it: { translation: it },
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: getSwissLocale(language),
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React Native renders no HTML, and escaping would display `d'Oex` as `d&#39;Oex`.
    interpolation: { escapeValue: false },
  });
  return instance;
}
