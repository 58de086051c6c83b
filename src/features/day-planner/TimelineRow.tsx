import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing, typography } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

/** Below this window width, measured in unscaled text points, the times move above the stop. */
const MIN_TWO_COLUMN_WIDTH = 280;
const TIME_COLUMN_WIDTH = 50;
const DOT_SIZE = 12;

export function useHasTimeColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_TWO_COLUMN_WIDTH;
}

interface TimelineRowProps {
  /** A stop has a dot and a solid line, and travel has a dotted line. */
  kind: 'stop' | 'travel';
  /** Rendered only when `useHasTimeColumn` returns true. */
  times?: ReactNode;
  children: ReactNode;
}

export function TimelineRow({ kind, times, children }: TimelineRowProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const hasTimeColumn = useHasTimeColumn();
  const isStop = kind === 'stop';
  const dotTop = spacing.sm + (typography.heading.lineHeight * fontScale - DOT_SIZE) / 2;

  return (
    <View style={styles.row}>
      {hasTimeColumn && <View style={{ width: TIME_COLUMN_WIDTH * fontScale }}>{times}</View>}
      <View aria-hidden style={[styles.rail, isStop && { marginTop: dotTop }]}>
        {/* iOS cannot dot a border on one side only, so the line is an SVG. */}
        <View style={[StyleSheet.absoluteFill, !isStop && { bottom: -dotTop }]}>
          <Svg width="100%" height="100%">
            <Line
              x1="50%"
              x2="50%"
              y2="100%"
              stroke={isStop ? palette.textPrimary : palette.controlBorder}
              strokeWidth={2}
              strokeDasharray={isStop ? undefined : '2 3'}
            />
          </Svg>
        </View>
        {isStop && <View style={[styles.dot, { backgroundColor: palette.textPrimary }]} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs },
  rail: { marginRight: spacing.xs, width: DOT_SIZE },
  dot: { borderRadius: DOT_SIZE / 2, height: DOT_SIZE },
  content: { flex: 1 },
});
