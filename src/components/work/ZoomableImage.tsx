import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { WorkSummary } from '../../domain/catalogue/work';
import { IconButton } from '../../ui/controls/IconButton';
import { spacing } from '../../ui/tokens';
import { useImageAspectRatio } from './useImageAspectRatio';
import { useImageLabel } from './useImageLabel';
import { WorkImage } from './WorkImage';

const BUTTON_ZOOM_FACTOR = 2;
const BUTTON_PAN_DISTANCE = 120;

/** The image moves opposite to the direction in which the view pans. */
const PAN_BUTTONS = [
  { direction: 'left', icon: ArrowLeft, offset: { x: BUTTON_PAN_DISTANCE, y: 0 } },
  { direction: 'up', icon: ArrowUp, offset: { x: 0, y: BUTTON_PAN_DISTANCE } },
  { direction: 'down', icon: ArrowDown, offset: { x: 0, y: -BUTTON_PAN_DISTANCE } },
  { direction: 'right', icon: ArrowRight, offset: { x: -BUTTON_PAN_DISTANCE, y: 0 } },
] as const;

interface ZoomableImageProps {
  work: WorkSummary;
  onAvailabilityChange?: (isAvailable: boolean) => void;
}

/** Fills its parent. Zooms and pans by gesture, and with buttons. */
export function ZoomableImage({ work, onAvailabilityChange }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  // The zoom rendition and the cropped bundled image differ in aspect ratio, and either one can load.
  const [aspectRatio, setAspectRatio] = useState(useImageAspectRatio(work));
  const [hasPanButtons, setHasPanButtons] = useState(false);

  function multiplyScale(factor: number): void {
    if (!zoomRef.current) return;
    const scale = zoomRef.current.getState().scale * factor;
    zoomRef.current.zoom(scale);
    setHasPanButtons(scale > 1);
  }

  function updatePanButtons(): void {
    if (zoomRef.current) setHasPanButtons(zoomRef.current.getState().scale > 1);
  }

  function translateImage({ x, y }: { x: number; y: number }): void {
    if (!zoomRef.current) return;
    const { scale, translateX, translateY } = zoomRef.current.getState();
    zoomRef.current.setTransformState({
      scale,
      translateX: translateX + x,
      translateY: translateY + y,
    });
  }

  return (
    <View style={styles.container}>
      <View style={styles.viewport} onLayout={(event) => setViewportSize(event.nativeEvent.layout)}>
        <ResumableZoom ref={zoomRef} extendGestures onGestureEnd={updatePanButtons}>
          <WorkImage
            work={work}
            rendition="zoom"
            accessibilityLabel={useImageLabel(work)}
            onLoad={setAspectRatio}
            onAvailabilityChange={onAvailabilityChange}
            style={fitContainer(aspectRatio, viewportSize)}
          />
        </ResumableZoom>
      </View>
      <View style={styles.buttons}>
        {hasPanButtons &&
          PAN_BUTTONS.map(({ direction, icon, offset }) => (
            <IconButton
              key={direction}
              label={t(`common.pan.${direction}`)}
              icon={icon}
              onPress={() => translateImage(offset)}
            />
          ))}
        <IconButton
          label={t('common.zoomOut')}
          icon={ZoomOut}
          onPress={() => multiplyScale(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          label={t('common.zoomIn')}
          icon={ZoomIn}
          onPress={() => multiplyScale(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: spacing.xs },
});
