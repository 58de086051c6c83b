import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuideButtons } from '../../components/work/GuideButtons';
import { HeroImage } from '../../components/work/HeroImage';
import type { WorkSummary } from '../../domain/catalogue/work';
import { useOpenWork } from '../../hooks/useOpenWork';
import { formatWorkByline, formatWorkTitle } from '../../i18n/workLabels';
import { Touchable } from '../../ui/controls/Touchable';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function DailyWorkCard({ work }: { work: WorkSummary }): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  return (
    <View>
      <HeroImage work={work} onPress={() => openWork(work.id)} />
      <Touchable onPress={() => openWork(work.id)} style={styles.label}>
        <Text variant="title" numberOfLines={4}>
          {formatWorkTitle(work, t)}
        </Text>
        <Text colour="textSecondary">{formatWorkByline(work, t)}</Text>
      </Touchable>
      <GuideButtons workId={work.id} primaryScreen="LookClosely" />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { gap: spacing.xxs, paddingVertical: spacing.md },
});
