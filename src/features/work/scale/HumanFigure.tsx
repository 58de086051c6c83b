import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../../ui/usePalette';
import { FIGURE_SIZE_CM } from './scaleLayout';

/** A visitor in a coat, in profile and facing right. One unit is one centimetre. */
const OUTLINE = [
  // Head and face
  'M25 0c5 0 8.8 2.4 9.4 6.2l-.8.9.7 3.3-.3 1.1 2 3.9-1.9 1 .3 1.5-.7.8.1 2.6c-.2 1.8-3 1.6-5.6 1.3l-.8 3',
  // Front of the coat
  'l1.6 1.6.2 2.6c3.6 4.6 6.2 10.4 6.6 16.6.3 6.4-.4 13-.2 19.6.5 11.6 2 25 2.6 39l-3.4.7',
  // Front leg
  'c.6 6.4 1.3 12.4 1.1 17.8l-.4 38.7c2.6 2 7 3.2 11 4.2 2.4.7 2.6 3.6.2 3.6H26.6l-.3-7.6c-.8-11-2.4-24-1.9-37.4l-1.5-9',
  // Rear leg
  'l-1.1 9.6c-2.2 12-5.4 24.4-7.6 36.4 2 2.2 5.4 3.6 8.4 4.6 2.2.8 2.2 3.4 0 3.4H4.6l.5-8.4c.5-12.6 1.7-25.6 4.9-38l.6-17.6-3.6-1',
  // Back, with the elbow
  'c.4-10 1-19.4 3.2-28.6L5.6 66c-.8-1.8-.8-3.4-.3-5.4C7.4 52.6 8.6 44 11.2 37c1.4-4 4.2-7.4 6-10l.2-3.4 1.4-.4',
  // Back of the head
  'c.4-1.6.2-3.2-.6-4.6-2-2.6-3.4-5.4-3.4-8.8C14.8 4 19 0 25 0z',
].join('');

export function HumanFigure({ width, height }: { width: number; height: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${FIGURE_SIZE_CM.width} ${FIGURE_SIZE_CM.height}`}
    >
      <Path d={OUTLINE} fill={palette.controlBorder} />
    </Svg>
  );
}
