import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { HorizontalScroll } from '../layout/HorizontalScroll';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { usePalette } from '../usePalette';
import { Touchable } from './Touchable';

/** iOS ignores the roles `tablist` and `tab`. VoiceOver reads the children of a `tabbar` as tabs. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface SegmentedTabsProps<Segment> {
  segments: readonly Segment[];
  selectedSegment: Segment;
  getLabel: (segment: Segment) => string;
  onSelect: (segment: Segment) => void;
}

export function SegmentedTabs<Segment extends string>({
  segments,
  selectedSegment,
  getLabel,
  onSelect,
}: SegmentedTabsProps<Segment>): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      collapsable={false}
      style={[styles.tabList, { borderColor: palette.separator }]}
    >
      <HorizontalScroll gap={spacing.md}>
        {segments.map((segment) => {
          const isSelected = segment === selectedSegment;
          return (
            <Touchable
              key={segment}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(segment)}
              style={[styles.tab, isSelected && { borderColor: palette.accent }]}
            >
              <Text
                variant={isSelected ? 'heading' : 'body'}
                colour={isSelected ? 'textPrimary' : 'textSecondary'}
              >
                {getLabel(segment)}
              </Text>
            </Touchable>
          );
        })}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { borderBottomWidth: 1 },
  tab: { borderBottomWidth: 2, borderColor: 'transparent', justifyContent: 'center' },
});
