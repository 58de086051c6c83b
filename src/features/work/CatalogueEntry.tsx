import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HOLDING_COLLECTIONS } from '../../domain/catalogue/holdingCollection';
import type { Work } from '../../domain/catalogue/work';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatWorkTechniques } from '../../i18n/techniqueLabels';
import { formatWorkDate } from '../../i18n/workLabels';
import { buildCommonsPageUrl } from '../../sources/commonsUrls';
import { Section } from '../../ui/layout/Section';
import { FieldRow } from '../../ui/lists/FieldRow';
import { Text } from '../../ui/Text';
import { CreditRows, JourneyRow } from './AnnotationRows';
import { RacistTermsNote } from './RecordNotes';

/** Shows `work.rights`, else the holding collection's terms, else a link to the Commons page. */
function RightsRow({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const label = t('vocabulary.fields.rights');
  if (work.isPublicDomain) return <FieldRow label={label} value={t('work.publicDomain')} />;
  if (work.rights) return <FieldRow label={label} value={work.rights} />;

  const { terms } = HOLDING_COLLECTIONS[work.source];
  const { value, url } = terms
    ? { value: t(terms.nameKey), url: terms.url }
    : { value: t('work.seeCommons'), url: buildCommonsPageUrl(work.commonsFileName) };
  return <FieldRow label={label} value={value} onPress={() => openUrl(url)} />;
}

function DimensionsRow({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const { dimensions, scanWidth: width, scanHeight: height } = work;
  const lines = [dimensions || t('common.notRecorded')];
  if (width && height) lines.push(t('work.scanSize', { width, height }));
  return <FieldRow label={t('vocabulary.fields.dimensions')} value={lines.join('\n')} />;
}

/** The publisher's record. Its texts are in their original language. */
export function CatalogueEntry({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { nameKey, publisher } = HOLDING_COLLECTIONS[work.source];
  return (
    <Section title={t('work.catalogueEntry')}>
      {work.hasRacistTerms && <RacistTermsNote />}
      {work.catalogueText !== '' && (
        <Text variant="prose" selectable>
          {work.catalogueText}
        </Text>
      )}
      <CreditRows work={work} />
      <FieldRow label={t('vocabulary.fields.date')} value={formatWorkDate(work.date, t)} />
      <JourneyRow work={work} />
      <FieldRow label={t('vocabulary.fields.series')} value={work.seriesTitle ?? ''} />
      <FieldRow label={t('vocabulary.fields.technique')} value={formatWorkTechniques(work, t)} />
      <DimensionsRow work={work} />
      <FieldRow label={t('vocabulary.fields.holdingCollection')} value={t(nameKey)} />
      <FieldRow label={t('vocabulary.fields.shelfMark')} value={work.shelfMark} />
      <FieldRow
        label={t('vocabulary.fields.source')}
        value={t(publisher.nameKey)}
        onPress={() => openUrl(publisher.buildRecordUrl(work))}
      />
      <RightsRow work={work} />
    </Section>
  );
}
