import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGES, type Language } from '../../domain/language';
import { getSwissLocale } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { useLibraryMutation } from '../../queries/libraryQuery';
import { setSetting } from '../../storage/library/settingsRepository';
import { Section } from '../../ui/layout/Section';
import { OptionRow } from '../../ui/lists/OptionRow';

/** Each name is in its own language, so that users find theirs whatever the current one is. */
const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
};

export function LanguageSection(): ReactNode {
  const { t, i18n } = useTranslation();
  const currentLanguage = useLanguage();
  const { mutate: saveLanguage } = useLibraryMutation('settings', (library, language: Language) =>
    setSetting(library, 'language', language),
  );

  function changeLanguage(language: Language): void {
    void i18n.changeLanguage(getSwissLocale(language));
    saveLanguage(language);
  }

  return (
    <Section title={t('settings.language')} footnote={t('settings.languageNote')}>
      <View role="radiogroup">
        {LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            isChecked={language === currentLanguage}
            onPress={() => changeLanguage(language)}
          />
        ))}
      </View>
    </Section>
  );
}
