import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRightsStatement } from '../../components/work/rightsStatement';
import type { Work, WorkDetail } from '../../domain/catalogue/work';
import { getRecordUrl, getShelfMarkField, WORK_SOURCES } from '../../domain/catalogue/workSource';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import {
  formatDimensions,
  formatGenres,
  formatHolderName,
  formatMaterials,
} from '../../i18n/paintingLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { formatWorkDate } from '../../i18n/workLabels';
import { Section } from '../../ui/layout/Section';
import { FieldRow } from '../../ui/lists/FieldRow';
import { Text } from '../../ui/Text';
import { CreditRows, JourneyRow } from './AnnotationRows';
import { CopyCitationButton } from './CopyCitationButton';
import { RacistTermsNote } from './RecordNotes';
import { formatWorkTechniques } from './techniqueLabels';

function RightsRow({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const statement = getRightsStatement(work, t);
  if (!statement) return null;

  const { text, url } = statement;
  const openTerms = url ? () => openUrl(url) : undefined;
  return <FieldRow label={t('vocabulary.fields.rights')} value={text} onPress={openTerms} />;
}

function DimensionsRow({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { scanWidth: width, scanHeight: height } = work;
  const dimensions = formatDimensions(work, language);
  const lines = [dimensions || t('common.notRecorded')];
  if (!dimensions && width && height) lines.push(t('work.scanSize', { width, height }));
  return <FieldRow label={t('vocabulary.fields.dimensions')} value={lines.join('\n')} />;
}

/** The publisher's record. Its texts are in their original language. */
export function CatalogueEntry({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { publisher } = WORK_SOURCES[work.source];
  const shelfMarkField = getShelfMarkField(work);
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
      <FieldRow
        label={t('vocabulary.fields.technique')}
        value={formatWorkTechniques(work, t) || formatMaterials(work, t)}
      />
      <FieldRow label={t('vocabulary.fields.genre')} value={formatGenres(work, t)} />
      <DimensionsRow work={work} />
      <FieldRow
        label={t('vocabulary.fields.holdingCollection')}
        value={formatHolderName(work, t)}
      />
      <FieldRow label={t(`vocabulary.fields.${shelfMarkField}`)} value={work.shelfMark} />
      <FieldRow label={t('vocabulary.fields.creditLine')} value={work.creditLine ?? ''} />
      <FieldRow
        label={t('vocabulary.fields.source')}
        value={t(publisher.nameKey)}
        onPress={() => openUrl(getRecordUrl(work))}
      />
      <RightsRow work={work} />
      <CopyCitationButton work={work} />
    </Section>
  );
}
