import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { WorkSummary } from '../../domain/catalogue/work';
import { HorizontalScroll } from '../../ui/layout/HorizontalScroll';
import { layout } from '../../ui/tokens';
import { WorkCard } from './WorkCard';

const CARD_WIDTH = 156;

interface WorkCarouselProps {
  /** All are mounted, so pass about a dozen at most. */
  items: { work: WorkSummary; caption?: string }[];
}

export function WorkCarousel({ items }: WorkCarouselProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = Math.min(CARD_WIDTH * Math.max(1, fontScale), width - 3 * layout.margin);
  return (
    <HorizontalScroll gap={layout.gutter}>
      {items.map((item) => (
        <View key={item.work.id} style={{ width: cardWidth }}>
          <WorkCard {...item} />
        </View>
      ))}
    </HorizontalScroll>
  );
}
