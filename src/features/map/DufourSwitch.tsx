import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/controls/Chip';
import { IconButton } from '../../ui/controls/IconButton';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { usePalette } from '../../ui/usePalette';

interface DufourSwitchProps {
  isSelected: boolean;
  onPress: () => void;
}

/** With large text it is an icon, because its label would cover the map. */
export function DufourSwitch(switchProps: DufourSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { background: backgroundColor, controlBorder: borderColor } = usePalette();
  const isTextLarge = useIsTextLarge();
  const fullLabel = t('map.dufourMapWithYears');

  return isTextLarge ? (
    <View style={[styles.frame, { backgroundColor, borderColor }]}>
      <IconButton label={fullLabel} icon={Layers} {...switchProps} />
    </View>
  ) : (
    <Chip label={t('map.dufourMap')} accessibilityLabel={fullLabel} {...switchProps} />
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1 },
});
