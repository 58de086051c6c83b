import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '../../ui/controls/IconButton';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** The current page and its two neighbours. */
const MOUNTED_PAGE_COUNT = 3;

/** Fills its parent with one of `pages` at a time. A swipe or a button changes the page. */
export function Pager({ pages }: { pages: ReactElement[] }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<ReactElement>>(null);
  /** The page that a button is scrolling to, or null. */
  const targetIndexRef = useRef<number | null>(null);
  const windowSize = useWindowDimensions();
  const [{ width, height }, setPageSize] = useState({ width: windowSize.width, height: 0 });
  const [selectedIndex, setSelectedIndex] = useState(0);
  // The user can remove the last page while it is selected.
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const positionLabel = t('exhibitions.page', { position: pageIndex + 1, total: pages.length });
  useAnnouncement(positionLabel);

  function clearTargetIndex(): void {
    targetIndexRef.current = null;
  }

  function selectVisiblePage(scrollOffset: number): void {
    const visibleIndex = Math.max(0, Math.round(scrollOffset / width));
    if (visibleIndex === targetIndexRef.current) clearTargetIndex();
    // A page that the animation only passes must not undo a later button press.
    if (targetIndexRef.current === null) setSelectedIndex(visibleIndex);
  }

  function updatePageSize({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen has no width.
    if (nativeEvent.layout.width > 0) setPageSize(nativeEvent.layout);
  }

  function scrollToPage(index: number): void {
    targetIndexRef.current = index;
    setSelectedIndex(index);
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  return (
    <>
      <View style={styles.fill} onLayout={updatePageSize}>
        <FlatList
          // After a rotation, a new list starts at the current page.
          key={width}
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={pages}
          renderItem={({ item: page, index }) => (
            <View aria-hidden={index !== pageIndex} style={{ height, width }}>
              {page}
            </View>
          )}
          getItemLayout={(_pages, index) => ({ index, length: width, offset: index * width })}
          initialScrollIndex={pageIndex}
          initialNumToRender={MOUNTED_PAGE_COUNT}
          windowSize={MOUNTED_PAGE_COUNT}
          onScroll={(event) => selectVisiblePage(event.nativeEvent.contentOffset.x)}
          onScrollBeginDrag={clearTargetIndex}
        />
      </View>
      <View style={styles.controls}>
        <Text variant="caption" colour="textSecondary" style={styles.fill}>
          {positionLabel}
        </Text>
        <IconButton
          label={t('exhibitions.previousPage')}
          icon={ChevronLeft}
          isDisabled={pageIndex === 0}
          onPress={() => scrollToPage(pageIndex - 1)}
        />
        <IconButton
          label={t('exhibitions.nextPage')}
          icon={ChevronRight}
          isDisabled={pageIndex === pages.length - 1}
          onPress={() => scrollToPage(pageIndex + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: spacing.xs,
    paddingLeft: layout.margin,
  },
});
