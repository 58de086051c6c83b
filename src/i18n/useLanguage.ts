import { useTranslation } from 'react-i18next';

import { selectLanguage, type Language } from '../domain/language';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return selectLanguage([i18n.language]);
}
