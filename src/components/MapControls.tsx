import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { usePalette } from '../ui/usePalette';

interface MapControlsProps {
  onChangeZoom: (zoomDelta: number) => void;
  /** Shown above the attribution. */
  children: ReactNode;
}

/** The attribution and the zoom buttons, along the bottom of a map. */
export function MapControls({ onChangeZoom, children }: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const { background: backgroundColor, controlBorder: borderColor } = usePalette();

  return (
    <View style={styles.row}>
      <View style={styles.startColumn}>
        {children}
        <Text
          colour="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={[styles.attribution, { backgroundColor }]}
        >
          {t('map.attribution')}
        </Text>
      </View>
      <View style={[styles.zoomButtons, { backgroundColor, borderColor }]}>
        <IconButton label={t('common.zoomOut')} icon={Minus} onPress={() => onChangeZoom(-1)} />
        <IconButton label={t('common.zoomIn')} icon={Plus} onPress={() => onChangeZoom(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    padding: spacing.xs,
    pointerEvents: 'box-none',
  },
  startColumn: { alignItems: 'flex-start', flex: 1, pointerEvents: 'box-none' },
  attribution: { fontSize: 10, lineHeight: 16, paddingHorizontal: spacing.xxs },
  zoomButtons: { borderWidth: 1, flexDirection: 'row' },
});
