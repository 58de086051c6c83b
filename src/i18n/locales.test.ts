import { LANGUAGES } from '../domain/language';
import { createI18n } from './createI18n';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getMessages(language) {
  return flattenMessages(createI18n(language).getResourceBundle(language, 'translation'));
}

function getBaseKeys(language) {
  return new Set(getMessages(language).map(([key]) => key.replace(PLURAL_SUFFIX, '')));
}

function getPlaceholdersByKey(language) {
  const messages = getMessages(language).filter(([key]) => !/_(one|many)$/.test(key));
  return Object.fromEntries(messages.map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]));
}

describe.each(LANGUAGES)('locale %s', (language) => {
  it('has the keys of the English locale', () => {
    expect(getBaseKeys(language)).toEqual(getBaseKeys('en'));
  });

  it('has the placeholders of the English locale', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('has every plural form of the language', () => {
    const keys = getMessages(language).map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
});

it('writes German without ß', () => {
  expect(getMessages('de').filter(([, text]) => text.includes('ß'))).toEqual([]);
});
