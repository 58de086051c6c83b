import type { TFunction } from 'i18next';

import type { Work } from '../../domain/catalogue/work';
import { WORK_SOURCES } from '../../domain/catalogue/workSource';
import { buildCommonsPageUrl } from '../../sources/commonsUrls';

interface RightsStatement {
  text: string;
  /** The page with the terms, where `text` only refers to them. */
  url?: string;
}

/** Returns `work.rights`, else the holding collection's terms, else a link to the Commons page. */
export function getRightsStatement(work: Work, t: TFunction): RightsStatement | null {
  if (work.isPublicDomain) return { text: t('work.publicDomain') };
  if (work.rights) return { text: work.rights };
  if (!work.commonsFileName) return null;

  const { terms } = WORK_SOURCES[work.source];
  return terms
    ? { text: t(terms.nameKey), url: terms.url }
    : { text: t('work.seeCommons'), url: buildCommonsPageUrl(work.commonsFileName) };
}
