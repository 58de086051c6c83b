import type { TFunction } from 'i18next';

import type { TourSeason } from '../../domain/catalogue/tour';
import type { Language } from '../../domain/language';
import { formatDate } from '../../i18n/format';

function formatMonth(month: number, language: Language): string {
  return formatDate(`2000-${String(month).padStart(2, '0')}-01`, language, 'month');
}

export function formatSeason(season: TourSeason | null, language: Language, t: TFunction): string {
  if (!season) return t('tours.allYear');
  return t('tours.seasonMonths', {
    firstMonth: formatMonth(season.firstMonth, language),
    lastMonth: formatMonth(season.lastMonth, language),
  });
}
