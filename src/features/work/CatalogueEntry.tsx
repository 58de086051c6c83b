import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Work, WorkSourceId } from '../../domain/catalogue/work';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildCommonsPageUrl } from '../../sources/commonsUrls';
import { buildLibraryRecordUrl, OPEN_USE_TERMS_URL } from '../../sources/recordUrls';
import { Section } from '../../ui/layout/Section';
import { FieldRow } from '../../ui/lists/FieldRow';
import { Text } from '../../ui/Text';

/** Whether the library publishes the collection's data set under the "Open use" terms. */
const HAS_OPEN_USE_TERMS: Record<WorkSourceId, boolean> = {
  gugelmann: true,
  swissViews: false,
  vanBerchem: true,
  spelterini: true,
  schwarzenbach: true,
};

/** Shows the record's statement, else the collection's terms, else a link to the scan's page. */
function RightsRow({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const label = t('vocabulary.fields.rights');
  if (work.rights) return <FieldRow label={label} value={work.rights} />;

  const { value, url } = HAS_OPEN_USE_TERMS[work.source]
    ? { value: t('work.openTerms'), url: OPEN_USE_TERMS_URL }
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

/** The library's record, in its original language. */
export function CatalogueEntry({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Section title={t('work.catalogueEntry')}>
      {work.catalogueText !== '' && (
        <Text variant="prose" selectable>
          {work.catalogueText}
        </Text>
      )}
      <FieldRow label={t('vocabulary.fields.date')} value={work.dateText} />
      <FieldRow label={t('vocabulary.fields.technique')} value={work.technique} />
      <DimensionsRow work={work} />
      <FieldRow
        label={t('vocabulary.fields.collection')}
        value={t(`vocabulary.workSources.${work.source}`)}
      />
      <FieldRow label={t('vocabulary.fields.shelfMark')} value={work.shelfMark} />
      <FieldRow
        label={t('vocabulary.fields.source')}
        value={t('vocabulary.nationalLibrary')}
        onPress={() => openUrl(buildLibraryRecordUrl(work.id))}
      />
      <RightsRow work={work} />
    </Section>
  );
}
