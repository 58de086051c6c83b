import fc from 'fast-check';

import { getWidgetLayout, WIDGET_SPACING } from './layout';

const IMAGE = { width: 1200, height: 900 };

function buildSizeArbitrary(min: number, max: number) {
  return fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
}

const widgetSizes = buildSizeArbitrary(110, 900);
const imageSizes = buildSizeArbitrary(300, 1400);

it.each([
  [{ width: 320, height: 150 }, 'row', { width: 168, height: 126 }],
  [{ width: 160, height: 200 }, 'column', { width: 136, height: 102 }],
])('lays out a widget of %j as a %s', (widget, direction, imageSize) => {
  expect(getWidgetLayout(widget, IMAGE)).toEqual({ direction, imageSize });
});

it('keeps the aspect ratio of the image, apart from rounding', () => {
  const property = fc.property(widgetSizes, imageSizes, (widget, image) => {
    const { imageSize } = getWidgetLayout(widget, image);

    const scaleDifference = imageSize.width / image.width - imageSize.height / image.height;
    expect(Math.abs(scaleDifference)).toBeLessThanOrEqual(0.5 / image.width + 0.5 / image.height);
  });
  fc.assert(property, { seed: 1 });
});

it('keeps the image inside the padding', () => {
  const property = fc.property(widgetSizes, imageSizes, (widget, image) => {
    const { imageSize } = getWidgetLayout(widget, image);

    expect(imageSize.width).toBeLessThanOrEqual(widget.width - 2 * WIDGET_SPACING);
    expect(imageSize.height).toBeLessThanOrEqual(widget.height - 2 * WIDGET_SPACING);
  });
  fc.assert(property, { seed: 1 });
});

it('returns 1 dp when the launcher reports a widget size of 0', () => {
  const { imageSize } = getWidgetLayout({ width: 0, height: 0 }, IMAGE);

  expect(imageSize).toEqual({ width: 1, height: 1 });
});
