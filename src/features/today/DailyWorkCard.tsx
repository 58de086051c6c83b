import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettlementBanner } from '../../components/place/SettlementBanner';
import { VisitPlaceBanner } from '../../components/place/VisitPlaceBanner';
import { FavouriteButton } from '../../components/work/FavouriteButton';
import { GuideButtons } from '../../components/work/GuideButtons';
import { HeroImage } from '../../components/work/HeroImage';
import type { WorkDetail } from '../../domain/catalogue/work';
import { useOpenWork } from '../../hooks/useOpenWork';
import { formatFullByline, formatWorkTitle } from '../../i18n/workLabels';
import { useGuideTextsQuery } from '../../queries/snapshotFiles';
import { Touchable } from '../../ui/controls/Touchable';
import { FieldRow } from '../../ui/lists/FieldRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const EXCERPT_SENTENCE_COUNT = 2;

function DescriptionExcerpt({ workId }: { workId: string }): ReactNode {
  const { t } = useTranslation();
  const sentences = useGuideTextsQuery().data?.works[workId]?.description;
  if (!sentences) return null;

  return (
    <View style={styles.texts}>
      <Text variant="prose">{sentences.slice(0, EXCERPT_SENTENCE_COUNT).join(' ')}</Text>
      <Text variant="caption" colour="textSecondary">
        {t('common.modelWritten')}
      </Text>
    </View>
  );
}

/** The most precise location that the catalogue has for `work`. */
function DepictedPlace({ work: { placeId, settlement, canton } }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  if (placeId) return <VisitPlaceBanner placeId={placeId} />;
  if (settlement) return <SettlementBanner settlement={settlement} />;
  if (!canton) return null;
  return (
    <FieldRow label={t('vocabulary.fields.canton')} value={t(`vocabulary.cantons.${canton}`)} />
  );
}

export function DailyWorkCard({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  return (
    <View style={styles.card}>
      <HeroImage work={work} onPress={() => openWork(work.id)} />
      <View style={styles.labelRow}>
        <Touchable onPress={() => openWork(work.id)} style={[styles.texts, styles.label]}>
          <Text variant="title" numberOfLines={4}>
            {formatWorkTitle(work, t)}
          </Text>
          <Text colour="textSecondary">{formatFullByline(work, t)}</Text>
        </Touchable>
        <FavouriteButton workId={work.id} />
      </View>
      <GuideButtons workId={work.id} primaryScreen="LookClosely" />
      <DescriptionExcerpt workId={work.id} />
      <DepictedPlace work={work} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  // The negative margin aligns the icon, not its touch target, with the screen margin.
  labelRow: { alignItems: 'flex-start', flexDirection: 'row', marginRight: -spacing.sm },
  label: { flex: 1 },
  texts: { gap: spacing.xxs },
});
