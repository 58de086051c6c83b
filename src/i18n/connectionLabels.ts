import type { TFunction } from 'i18next';

import type { ConnectionReason } from '../domain/catalogue/connection';
import { formatArtistName } from './workLabels';

export function formatConnectionReason(reason: ConnectionReason, t: TFunction): string {
  switch (reason.type) {
    case 'version':
    case 'series':
      return t(`work.reasons.${reason.type}`);
    case 'place':
      return t('work.reasons.place', { name: reason.placeName });
    case 'artist':
      return t('work.reasons.artist', { name: formatArtistName(reason.artistName, t) });
    case 'theme':
      return t('work.reasons.theme', { name: t(`vocabulary.themes.${reason.theme}`) });
    case 'canton':
      return t('work.reasons.canton', { name: t(`vocabulary.cantons.${reason.canton}`) });
  }
}
