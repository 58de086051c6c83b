import { LANGUAGES } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';

/** One translation function for each language, so that a label is found in all of them. */
export const TRANSLATORS = LANGUAGES.map((language) => createI18n(language).t);
