import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { EndpointRole } from '../../../domain/library/dayPlan';
import { spacing, typography } from '../../../ui/tokens';
import { useMeetsBreakpoint } from '../../../ui/useMeetsBreakpoint';
import { usePalette } from '../../../ui/usePalette';

const TIME_COLUMN_WIDTH = 50;
const DOT_SIZE = 12;
const LINE_WIDTH = 2;

export function useHasTimeColumn(): boolean {
  return useMeetsBreakpoint('timelineColumns');
}

/** An SVG, because iOS cannot dot a border on one side only. Its viewport clips the line. */
function DottedLine(): ReactNode {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  return (
    <Svg width={DOT_SIZE} height="100%">
      <Line
        x1={DOT_SIZE / 2}
        x2={DOT_SIZE / 2}
        y2={height}
        stroke={palette.controlBorder}
        strokeWidth={LINE_WIDTH}
        strokeDasharray="2 3"
      />
    </Svg>
  );
}

interface TimelineRowProps {
  /** A stop has a dot and a solid line, an endpoint a ring, and a leg a dotted line. */
  kind: 'stop' | 'leg' | EndpointRole;
  /** Rendered only when `useHasTimeColumn` returns true. */
  times?: ReactNode;
  children: ReactNode;
}

export function TimelineRow({ kind, times, children }: TimelineRowProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const hasTimeColumn = useHasTimeColumn();
  const dotTop = spacing.sm + (typography.heading.lineHeight * fontScale - DOT_SIZE) / 2;
  const dotColours = {
    backgroundColor: kind === 'stop' ? palette.textPrimary : palette.background,
    borderColor: palette.textPrimary,
  };

  return (
    <View style={styles.row}>
      {hasTimeColumn && <View style={{ width: TIME_COLUMN_WIDTH * fontScale }}>{times}</View>}
      <View aria-hidden style={[styles.rail, kind !== 'leg' && { marginTop: dotTop }]}>
        {(kind === 'leg' || kind === 'origin') && (
          // The line of a leg extends into the next row, as far as its dot.
          <View style={[StyleSheet.absoluteFill, kind === 'leg' && { bottom: -dotTop }]}>
            <DottedLine />
          </View>
        )}
        {kind !== 'leg' && <View style={[styles.dot, dotColours]} />}
        {kind === 'stop' && (
          <View style={[styles.solidLine, { backgroundColor: palette.textPrimary }]} />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs },
  rail: { alignItems: 'center', marginRight: spacing.xs, width: DOT_SIZE },
  dot: { borderRadius: DOT_SIZE / 2, borderWidth: LINE_WIDTH, height: DOT_SIZE, width: DOT_SIZE },
  solidLine: { flex: 1, width: LINE_WIDTH },
  content: { flex: 1 },
});
