import type { TFunction } from 'i18next';

import type { ConnectionReason } from '../domain/catalogue/connection';
import { formatArtistName } from './workLabels';

function getSharedValueName(reason: ConnectionReason, t: TFunction): string {
  switch (reason.type) {
    case 'version':
    case 'series':
      return t(`work.reasons.${reason.type}`);
    case 'place':
      return reason.placeName;
    case 'artist':
      return formatArtistName(reason.artistName, t);
    case 'theme':
      return t(`vocabulary.themes.${reason.theme}`);
    case 'canton':
      return t(`vocabulary.cantons.${reason.canton}`);
  }
}

export function formatConnectionReason(reason: ConnectionReason, t: TFunction): string {
  return t(`work.reasons.${reason.type}`, { name: getSharedValueName(reason, t) });
}
