interface Size {
  width: number;
  height: number;
}

export interface WidgetLayout {
  /** The caption is beside the image in a row, and below it in a column. */
  direction: 'row' | 'column';
  imageSize: Size;
}

/** The padding of the widget, and the gap between its image and its caption, in dp. */
export const WIDGET_SPACING = 12;

const MIN_CAPTION_WIDTH = 110;
/** One line each for the title and the artist. */
const MIN_CAPTION_HEIGHT = 34;
const MIN_ROW_ASPECT_RATIO = 1.5;

/** Android rejects a bitmap without pixels, and a launcher can report a widget size of 0. */
function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return {
    width: Math.max(1, Math.round(content.width * scale)),
    height: Math.max(1, Math.round(content.height * scale)),
  };
}

/** Returns the largest undistorted size of `image` that leaves room for the caption, in dp. */
export function getWidgetLayout(widget: Size, image: Size): WidgetLayout {
  const isRow = widget.width >= MIN_ROW_ASPECT_RATIO * widget.height;
  const width = widget.width - 2 * WIDGET_SPACING;
  const height = widget.height - 2 * WIDGET_SPACING;
  const bounds = isRow
    ? { width: width - WIDGET_SPACING - MIN_CAPTION_WIDTH, height }
    : { width, height: height - WIDGET_SPACING - MIN_CAPTION_HEIGHT };
  return { direction: isRow ? 'row' : 'column', imageSize: fitSize(image, bounds) };
}
