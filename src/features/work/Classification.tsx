import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Work } from '../../domain/catalogue/work';
import { Section } from '../../ui/layout/Section';
import { FieldRow } from '../../ui/lists/FieldRow';

/** The fields that the catalogue build derives, kept apart from the publisher's record. */
export function Classification({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const canton = work.canton ? t(`vocabulary.cantons.${work.canton}`) : '';
  const themes = work.themes.map((theme) => t(`vocabulary.themes.${theme}`)).join(', ');
  const colour = work.colour ? t(`vocabulary.colours.${work.colour}`) : '';
  if (!canton && !themes && !colour) return null;

  return (
    <Section title={t('work.classification')} footnote={t('work.classificationNote')}>
      <FieldRow label={t('vocabulary.fields.canton')} value={canton} />
      <FieldRow label={t('vocabulary.fields.themes')} value={themes} />
      <FieldRow label={t('vocabulary.fields.colour')} value={colour} />
    </Section>
  );
}
