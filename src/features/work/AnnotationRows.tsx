import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ARTIST_ROLES } from '../../domain/catalogue/annotations/credit';
import type { Work } from '../../domain/catalogue/work';
import { FieldRow } from '../../ui/lists/FieldRow';

/** One row for each role that the record credits. */
export function CreditRows({ work: { credits = [] } }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  return ARTIST_ROLES.map((role) => {
    const names = credits.filter((credit) => credit.role === role).map((credit) => credit.name);
    return <FieldRow key={role} label={t(`vocabulary.roles.${role}`)} value={names.join('\n')} />;
  });
}

export function JourneyRow({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  if (!work.journey) return null;
  const name = t(`vocabulary.journeys.${work.journey}`);
  const value = work.isJourneyUncertain ? t('work.uncertainValue', { value: name }) : name;
  return <FieldRow label={t('vocabulary.fields.journey')} value={value} />;
}
