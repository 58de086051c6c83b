import type { MultiPolygon } from 'geojson';

import { buildOutlines } from './buildOutlines';

const outlines = buildOutlines();

describe('buildOutlines', () => {
  it('lists the 26 cantons before the lakes', () => {
    const kinds = outlines.features.map((feature) => feature.properties?.kind);

    expect(kinds.lastIndexOf('canton')).toBe(25);
    expect(kinds.indexOf('lake')).toBe(26);
  });

  it('gives positions as longitude and latitude with at most four decimals', () => {
    const positions = outlines.features.flatMap((feature) =>
      (feature.geometry as MultiPolygon).coordinates.flat(2),
    );

    const pattern = /^([5-9]|10)(\.\d{1,4})?,4[5-7](\.\d{1,4})?$/;
    expect(positions.filter((position) => !pattern.test(position.join()))).toEqual([]);
  });
});
