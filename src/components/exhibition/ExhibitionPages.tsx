import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WorkSummary } from '../../domain/catalogue/work';
import { useOpenWork } from '../../hooks/useOpenWork';
import { formatHolderName } from '../../i18n/paintingLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { formatFullByline, formatWorkTitle } from '../../i18n/workLabels';
import { useWorkQuery } from '../../queries/works';
import { useServices } from '../../services/services';
import { TextLink } from '../../ui/controls/TextLink';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { UnavailableRow } from '../states/UnavailableRow';
import { useImageAspectRatio } from '../work/useImageAspectRatio';
import { useImageLabel } from '../work/useImageLabel';
import { WorkImage } from '../work/WorkImage';

/** Of the window's height. Each leaves the text visible below a portrait-format work. */
const MAX_IMAGE_HEIGHT_FRACTIONS = {
  cover: 0.3,
  compactCover: 0.2,
  withNote: 0.4,
  withoutNote: 0.55,
};
/** Below this window height, the title page shrinks so that its buttons stay visible. */
const COMPACT_WINDOW_HEIGHT = 600;
/** On a 320 pt window, a word of this length overflows a line of the larger title style. */
const LONG_WORD_PATTERN = /\S{15}/;

/** Centres its content vertically, and scrolls when it is too long. */
function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <ContentColumn style={styles.column}>{children}</ContentColumn>
    </ScrollView>
  );
}

interface PageImageProps {
  work: WorkSummary;
  size: keyof typeof MAX_IMAGE_HEIGHT_FRACTIONS;
}

function PageImage({ work, size }: PageImageProps): ReactNode {
  const aspectRatio = useImageAspectRatio(work);
  const maxWidth = useWindowDimensions().height * MAX_IMAGE_HEIGHT_FRACTIONS[size] * aspectRatio;
  return (
    <View style={[styles.image, { maxWidth }]}>
      <WorkImage
        work={work}
        rendition="display"
        accessibilityLabel={useImageLabel(work)}
        style={{ aspectRatio }}
      />
    </View>
  );
}

interface TitlePageProps {
  title: string;
  subtitle: string;
  workCount: number;
  coverWork: WorkSummary | null;
  children: ReactNode;
}

export function TitlePage({
  title,
  subtitle,
  workCount,
  coverWork,
  children,
}: TitlePageProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const hasSmallTitle = isCompact || LONG_WORD_PATTERN.test(title);
  return (
    <Page>
      {coverWork && <PageImage work={coverWork} size={isCompact ? 'compactCover' : 'cover'} />}
      <View style={[styles.rule, { borderColor: palette.textPrimary }]} />
      <Text variant={hasSmallTitle ? 'title' : 'screenTitle'} role="heading">
        {title}
      </Text>
      <View>
        <Text>{t('common.workCount', { count: workCount })}</Text>
        <Text variant="caption" colour="textSecondary">
          {subtitle}
        </Text>
      </View>
      {children}
    </Page>
  );
}

export function IntroPage({ intro }: { intro: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <Text variant="heading" role="heading" colour="textSecondary">
        {t('exhibitions.intro')}
      </Text>
      <Text variant="transcript">{intro}</Text>
    </Page>
  );
}

export function WorkPage({ work, note }: { work: WorkSummary; note: string }): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  const { institutions } = useServices().snapshot;
  const institution = institutions.find(({ id }) => id === work.institutionId) ?? null;
  const language = useLanguage();
  const subtitle = useWorkQuery(work.id).data?.labels?.[language];
  return (
    <Page>
      <PageImage work={work} size={note === '' ? 'withoutNote' : 'withNote'} />
      <View>
        <Text variant="heading" role="heading">
          {formatWorkTitle(work, t)}
        </Text>
        {subtitle !== undefined && <Text colour="textSecondary">{subtitle}</Text>}
        <Text>{formatFullByline(work, t)}</Text>
        <Text variant="caption" colour="textSecondary">
          {formatHolderName({ ...work, institution }, t)}
        </Text>
      </View>
      {note !== '' && <Text variant="prose">{note}</Text>}
      <TextLink label={t('exhibitions.openWork')} onPress={() => openWork(work.id)} />
    </Page>
  );
}

interface UnavailablePageProps {
  note: string;
  onRemove?: () => void;
}

export function UnavailablePage({ note, onRemove }: UnavailablePageProps): ReactNode {
  return (
    <Page>
      <UnavailableRow onRemove={onRemove} />
      {note !== '' && <Text variant="prose">{note}</Text>}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
  column: { gap: spacing.sm },
  rule: { borderTopWidth: 2 },
  image: { alignSelf: 'center', marginBottom: spacing.sm, width: '100%' },
});
