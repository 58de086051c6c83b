import { computeMarkerOffsets, MARKER_SPACING, projectToScreen } from './markerOffsets';

const TICINO_STOPS = [
  { lat: 46.192, lon: 9.022 },
  { lat: 46.191, lon: 9.027 },
  { lat: 46.188, lon: 9.03 },
  { lat: 46.168, lon: 8.793 },
  { lat: 46.175, lon: 8.794 },
];

function getMinMarkerDistance(locations, zoom) {
  const markers = computeMarkerOffsets(locations, zoom).map(([offsetX, offsetY], index) => {
    const [x, y] = projectToScreen(locations[index], zoom);
    return { x: x + offsetX, y: y + offsetY };
  });
  const distances = markers.flatMap((marker, index) =>
    markers.slice(0, index).map(({ x, y }) => Math.hypot(marker.x - x, marker.y - y)),
  );
  return Math.min(...distances);
}

describe('projectToScreen', () => {
  it('projects the north-east corner of the world', () => {
    expect(projectToScreen({ lat: 85.0511, lon: 180 }, 1).map(Math.round)).toEqual([512, -512]);
  });
});

describe('computeMarkerOffsets', () => {
  it.each([5, 8, 9, 11, 13])('separates the stops in Bellinzona and Locarno at zoom %d', (zoom) => {
    expect(getMinMarkerDistance(TICINO_STOPS, zoom)).toBeGreaterThanOrEqual(MARKER_SPACING);
  });

  it('separates 20 stops at one location', () => {
    const locations = Array(20).fill(TICINO_STOPS[0]);

    expect(getMinMarkerDistance(locations, 17)).toBeGreaterThanOrEqual(MARKER_SPACING);
  });

  it('does not move markers that are apart', () => {
    expect(computeMarkerOffsets(TICINO_STOPS, 14)).toEqual(Array(5).fill([0, 0]));
  });

  it('moves a marker to the side on which its stop lies', () => {
    const [, [offsetX]] = computeMarkerOffsets(
      [
        { lat: 46, lon: 9 },
        { lat: 46, lon: 8.999 },
      ],
      9,
    );

    expect(offsetX).toBeLessThan(-MARKER_SPACING / 2);
  });
});
