import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WorkImage } from '../../../components/work/WorkImage';
import type { WorkDetail } from '../../../domain/catalogue/work';
import { formatDimensions } from '../../../i18n/paintingLabels';
import { useLanguage } from '../../../i18n/useLanguage';
import { Section } from '../../../ui/layout/Section';
import { layout, spacing } from '../../../ui/tokens';
import { usePalette } from '../../../ui/usePalette';
import { HumanFigure } from './HumanFigure';
import { computeScaleLayout, FIGURE_SIZE_CM } from './scaleLayout';

const MAX_HEIGHT = 180;
const WALL_PADDING = spacing.md;

/** The work on a wall beside a human figure. Renders nothing without both dimensions. */
export function ScaleDrawing({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const columnWidth = Math.min(useWindowDimensions().width, layout.maxContentWidth);
  if (!work.heightCm || !work.widthCm) return null;

  const scaleLayout = computeScaleLayout(
    { width: work.widthCm, height: work.heightCm },
    { width: columnWidth - 2 * (layout.margin + WALL_PADDING), height: MAX_HEIGHT },
  );
  const caption = t('work.scale.caption', {
    dimensions: formatDimensions(work, language),
    figureHeight: FIGURE_SIZE_CM.height,
  });
  return (
    <Section title={t('work.scale.title')} footnote={caption}>
      <View
        aria-hidden
        style={[
          styles.wall,
          { backgroundColor: palette.surface, borderColor: palette.controlBorder },
        ]}
      >
        <HumanFigure {...scaleLayout.figure} />
        <View style={[styles.frame, scaleLayout.work, { borderColor: palette.textPrimary }]}>
          <WorkImage work={work} rendition="thumbnail" isCompact style={styles.image} />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  wall: {
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: WALL_PADDING,
    paddingTop: spacing.lg,
  },
  frame: { borderWidth: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
