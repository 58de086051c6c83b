export const FIGURE_SIZE_CM = { width: 50, height: 170 };

const GAP_CM = 30;
/** Museums hang a picture with its centre at eye level. */
const CENTRE_HEIGHT_CM = 150;
const MIN_FLOOR_DISTANCE_CM = 30;

interface Size {
  width: number;
  height: number;
}

/** In points. */
interface ScaleLayout {
  figure: Size;
  work: Size & { marginBottom: number; marginLeft: number };
}

/** Returns the figure and the work at the largest common scale that fits `maxSize`. */
export function computeScaleLayout(workSizeCm: Size, maxSize: Size): ScaleLayout {
  const floorDistanceCm = Math.max(MIN_FLOOR_DISTANCE_CM, CENTRE_HEIGHT_CM - workSizeCm.height / 2);
  const pointsPerCm = Math.min(
    maxSize.width / (FIGURE_SIZE_CM.width + GAP_CM + workSizeCm.width),
    maxSize.height / Math.max(FIGURE_SIZE_CM.height, floorDistanceCm + workSizeCm.height),
  );
  const scaleSize = ({ width, height }: Size): Size => ({
    width: width * pointsPerCm,
    height: height * pointsPerCm,
  });
  return {
    figure: scaleSize(FIGURE_SIZE_CM),
    work: {
      ...scaleSize(workSizeCm),
      marginBottom: floorDistanceCm * pointsPerCm,
      marginLeft: GAP_CM * pointsPerCm,
    },
  };
}
