import { computeScaleLayout } from './scaleLayout';

const MAX_SIZE = { width: 250, height: 200 };

describe.each([
  { height: 9.5, width: 8 },
  { height: 327, width: 108 },
  { height: 320, width: 540 },
])('a work of $height × $width cm', (sizeCm) => {
  const { figure, work } = computeScaleLayout(sizeCm, MAX_SIZE);

  it('has the scale of the 170 cm figure', () => {
    expect(work.height / figure.height).toBeCloseTo(sizeCm.height / 170);
    expect(work.width / figure.height).toBeCloseTo(sizeCm.width / 170);
  });

  it('fits beside the figure', () => {
    expect(Math.round(figure.width + work.marginLeft + work.width)).toBeLessThanOrEqual(
      MAX_SIZE.width,
    );
    expect(Math.round(work.marginBottom + work.height)).toBeLessThanOrEqual(MAX_SIZE.height);
  });
});
