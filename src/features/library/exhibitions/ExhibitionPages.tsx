import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { UnavailableRow } from '../../../components/states/UnavailableRow';
import { useImageAspectRatio } from '../../../components/work/useImageAspectRatio';
import { useImageLabel } from '../../../components/work/useImageLabel';
import { WorkImage } from '../../../components/work/WorkImage';
import type { WorkSummary } from '../../../domain/catalogue/work';
import { useOpenWork } from '../../../hooks/useOpenWork';
import { formatHolderName } from '../../../i18n/paintingLabels';
import { formatWorkByline, formatWorkTitle } from '../../../i18n/workLabels';
import { useServices } from '../../../services/services';
import { TextLink } from '../../../ui/controls/TextLink';
import { ContentColumn } from '../../../ui/layout/ContentColumn';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { usePalette } from '../../../ui/usePalette';

/** Leaves the label visible below a portrait-format work. */
const MAX_IMAGE_HEIGHT_FRACTION = 0.55;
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

export function TitlePage({ title, workCount }: { title: string; workCount: number }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Page>
      <View style={[styles.rule, { borderColor: palette.textPrimary }]} />
      <Text variant={LONG_WORD_PATTERN.test(title) ? 'title' : 'screenTitle'} role="heading">
        {title}
      </Text>
      <View>
        <Text>{t('exhibitions.personalExhibition')}</Text>
        <Text colour="textSecondary">{t('common.workCount', { count: workCount })}</Text>
      </View>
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

export function WorkPage({ work }: { work: WorkSummary }): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  const aspectRatio = useImageAspectRatio(work);
  const maxWidth = useWindowDimensions().height * MAX_IMAGE_HEIGHT_FRACTION * aspectRatio;
  const byline = formatWorkByline(work, t);
  const { institutions } = useServices().snapshot;
  const institution = institutions.find(({ id }) => id === work.institutionId) ?? null;
  return (
    <Page>
      <View style={[styles.image, { maxWidth }]}>
        <WorkImage
          work={work}
          rendition="display"
          accessibilityLabel={useImageLabel(work)}
          style={{ aspectRatio }}
        />
      </View>
      <View>
        <Text variant="heading" role="heading">
          {formatWorkTitle(work, t)}
        </Text>
        {byline !== '' && <Text>{byline}</Text>}
        <Text variant="caption" colour="textSecondary">
          {formatHolderName({ ...work, institution }, t)}
        </Text>
        <TextLink label={t('exhibitions.openWork')} onPress={() => openWork(work.id)} />
      </View>
    </Page>
  );
}

export function UnavailablePage({ onRemove }: { onRemove: () => void }): ReactNode {
  return (
    <Page>
      <UnavailableRow onRemove={onRemove} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
  column: { gap: spacing.sm },
  rule: { borderTopWidth: 2 },
  image: { alignSelf: 'center', marginBottom: spacing.sm, width: '100%' },
});
