import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import { ZoomableImage } from '../../components/work/ZoomableImage';
import { useWorkQuery } from '../../queries/works';
import { PromptPanel } from './PromptPanel';

/** Fits the longest prompt at the default text size. */
const PANEL_HEIGHT = 300;

export function LookCloselyScreen({ route }: StaticScreenProps<{ workId: string }>): ReactNode {
  const workQuery = useWorkQuery(route.params.workId);
  const [hasImage, setHasImage] = useState(false);
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  // The panel's size is independent of its text, so that a new prompt does not move the image.
  const panelStyle = isLandscape
    ? styles.sidePanel
    : [styles.bottomPanel, { height: PANEL_HEIGHT * fontScale }];

  return (
    <QueryContent query={workQuery}>
      {(work) => (
        <View key={work.id} style={[styles.screen, isLandscape && styles.row]}>
          <ZoomableImage work={work} onAvailabilityChange={setHasImage} />
          <View style={panelStyle}>
            <PromptPanel work={work} hasImage={hasImage} />
          </View>
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: { flexDirection: 'row' },
  bottomPanel: { maxHeight: '58%' },
  sidePanel: { width: '42%' },
});
