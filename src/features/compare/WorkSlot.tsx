import { useNavigation } from '@react-navigation/native';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_ASPECT_RATIO } from '../../components/work/useImageAspectRatio';
import { useImageLabel } from '../../components/work/useImageLabel';
import { WorkImage } from '../../components/work/WorkImage';
import type { WorkSummary } from '../../domain/catalogue/work';
import { useOpenWork } from '../../hooks/useOpenWork';
import { formatWorkTitle } from '../../i18n/workLabels';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { usePalette } from '../../ui/usePalette';
import type { Slot } from './model/slots';

interface WorkSlotProps {
  slot: Slot;
  work: WorkSummary;
  onReplace: () => void;
}

export function WorkSlot({ slot, work, onReplace }: WorkSlotProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const openWork = useOpenWork();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={useImageLabel(work)}
        accessibilityHint={t('work.openZoom')}
        onPress={() => navigation.navigate('WorkZoom', { workId: work.id })}
      >
        <WorkImage
          work={work}
          rendition="display"
          // In large text, the caption of a missing image does not fit its frame.
          isCompact={isTextLarge}
          style={styles.image}
        />
      </Touchable>
      <Touchable role="link" onPress={() => openWork(work.id)} style={styles.title}>
        <Text variant="captionStrong" numberOfLines={5}>
          {formatWorkTitle(work, t)}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t(`compare.replaceSlot.${slot}`)}
        onPress={onReplace}
        style={[styles.replaceButton, { borderColor: palette.controlBorder }]}
      >
        <Icon icon={Repeat2} size={20} />
        <Text variant="caption">{t('compare.replace')}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  image: { aspectRatio: DEFAULT_ASPECT_RATIO },
  // The shorter title grows, which aligns the buttons of both slots.
  title: { flexGrow: 1, paddingVertical: spacing.xs },
  replaceButton: {
    alignContent: 'center',
    alignItems: 'center',
    borderWidth: 1,
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: spacing.xxs,
  },
});
