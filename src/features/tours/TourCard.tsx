import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useImageAspectRatio } from '../../components/work/useImageAspectRatio';
import { WorkImage } from '../../components/work/WorkImage';
import type { Tour } from '../../domain/catalogue/tour';
import type { WorkSummary } from '../../domain/catalogue/work';
import { useLanguage } from '../../i18n/useLanguage';
import { Touchable } from '../../ui/controls/Touchable';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatSeason } from './formatSeason';
import { useCoverWork } from './useCoverWork';

function CoverImage({ work }: { work: WorkSummary }): ReactNode {
  const aspectRatio = useImageAspectRatio(work);
  return <WorkImage work={work} rendition="display" style={[styles.cover, { aspectRatio }]} />;
}

export function TourCard({ tour }: { tour: Tour }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const coverWork = useCoverWork(tour);
  const title = tour.titleByLang[language];
  const subtitle = [
    t(`tours.themes.${tour.theme}`),
    t('dayPlanner.stopCount', { count: tour.stopIds.length }),
    ...(tour.season ? [formatSeason(tour.season, language, t)] : []),
  ].join(' · ');

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate('Tour', { tourId: tour.id })}
      style={styles.card}
    >
      {coverWork && <CoverImage work={coverWork} />}
      <Text variant="title">{title}</Text>
      <Text colour="textSecondary">{subtitle}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.lg, paddingTop: spacing.xs },
  cover: { marginBottom: spacing.xs, width: '100%' },
});
