import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { WorkSummary } from '../domain/work';
import { IconButton } from '../ui/IconButton';
import { spacing } from '../ui/tokens';
import { useImageAspectRatio } from './useImageAspectRatio';
import { useImageLabel } from './useImageLabel';
import { WorkImage } from './WorkImage';

const BUTTON_ZOOM_FACTOR = 2;

/** Fills its parent. Zooms by pinch, by double tap and with two buttons. */
export function ZoomableImage({ work }: { work: WorkSummary }): ReactNode {
  const { t } = useTranslation();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  // The full sheet and the cropped bundled image differ in shape, and either one can load.
  const [aspectRatio, setAspectRatio] = useState(useImageAspectRatio(work));

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <View style={styles.container}>
      <View style={styles.viewport} onLayout={(event) => setViewportSize(event.nativeEvent.layout)}>
        <ResumableZoom ref={zoomRef} extendGestures>
          <WorkImage
            work={work}
            rendition="zoom"
            accessibilityLabel={useImageLabel(work)}
            onLoad={setAspectRatio}
            style={fitContainer(aspectRatio, viewportSize)}
          />
        </ResumableZoom>
      </View>
      <View style={styles.buttons}>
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
