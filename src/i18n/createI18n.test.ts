function createI18nWithoutPluralRules(language) {
  delete Intl.PluralRules;
  jest.resetModules();
  return jest.requireActual('./createI18n').createI18n(language);
}

describe('createI18n on a runtime without Intl.PluralRules', () => {
  it.each([
    ['fr', 0, '0 œuvre'],
    ['fr', 2, '2 œuvres'],
    ['en', 0, '0 works'],
    ['it', 1, '1 opera'],
  ])('selects the %s plural form for %i', (language, count, expectedText) => {
    const { t } = createI18nWithoutPluralRules(language);

    expect(t('common.workCount', { count })).toBe(expectedText);
  });

  it('interpolates an apostrophe without escaping it', () => {
    const { t } = createI18nWithoutPluralRules('en');

    expect(t('work.reasons.place', { name: "Château-d'Oex" })).toBe("Same place: Château-d'Oex");
  });
});
