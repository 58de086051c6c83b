import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PanOffset } from '../../domain/map/bounds';
import { IconButton } from '../../ui/controls/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

const PAN_STEP = 0.4;

const PAN_BUTTONS = [
  { direction: 'west', icon: ArrowLeft, offset: { east: -PAN_STEP, north: 0 } },
  { direction: 'north', icon: ArrowUp, offset: { east: 0, north: PAN_STEP } },
  { direction: 'south', icon: ArrowDown, offset: { east: 0, north: -PAN_STEP } },
  { direction: 'east', icon: ArrowRight, offset: { east: PAN_STEP, north: 0 } },
] as const;

interface MapControlsProps {
  /** Adds buttons as the alternative to a drag. */
  canPan: boolean;
  onPan: (offset: PanOffset) => void;
  onChangeZoom: (zoomDelta: number) => void;
}

/** The attribution and the camera buttons, along the bottom of a map. */
export function MapControls({ canPan, onPan, onChangeZoom }: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const { background: backgroundColor, controlBorder: borderColor } = usePalette();
  const [arePanButtonsVisible, setArePanButtonsVisible] = useState(false);
  const groupStyle = [styles.buttonGroup, { backgroundColor, borderColor }];

  return (
    <View style={styles.container}>
      {canPan && arePanButtonsVisible && (
        <View style={groupStyle}>
          {PAN_BUTTONS.map(({ direction, icon, offset }) => (
            <IconButton
              key={direction}
              label={t(`map.pan.${direction}`)}
              icon={icon}
              onPress={() => onPan(offset)}
            />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <Text
          colour="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={[styles.attribution, { backgroundColor }]}
        >
          {t('map.attribution')}
        </Text>
        <View style={groupStyle}>
          {canPan && (
            <IconButton
              label={t('map.pan.toggle')}
              icon={Move}
              isSelected={arePanButtonsVisible}
              onPress={() => setArePanButtonsVisible(!arePanButtonsVisible)}
            />
          )}
          <IconButton label={t('common.zoomOut')} icon={Minus} onPress={() => onChangeZoom(-1)} />
          <IconButton label={t('common.zoomIn')} icon={Plus} onPress={() => onChangeZoom(1)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, padding: spacing.xs, pointerEvents: 'box-none' },
  row: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  attribution: { flexShrink: 1, fontSize: 10, lineHeight: 16, paddingHorizontal: spacing.xxs },
  buttonGroup: { alignSelf: 'flex-end', borderWidth: 1, flexDirection: 'row' },
});
