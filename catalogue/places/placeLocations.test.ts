import { buildPlace, buildTransportStop } from '../../test/builders/catalogueBuilders';
import { correctApproximateLocation, createStopFinder, localizePlace } from './placeLocations';

function buildStop(overrides = {}) {
  return { ...buildTransportStop(), municipality: 'Testwil', ...overrides };
}

describe('localizePlace', () => {
  const findStopsInRange = createStopFinder([
    buildStop({ name: 'Oberdorf, Post' }),
    buildStop({ municipality: 'Musterau', lat: 46.77 }),
  ]);

  it.each([
    ['Oberdorf', 'Testwil'],
    ['Musterau BE', 'Musterau'],
    ['', 'Testwil'],
  ])('converts the locality "%s" to the municipality %s', (locality, municipality) => {
    expect(localizePlace(buildPlace({ municipality: locality }), findStopsInRange)).toMatchObject({
      municipality,
    });
  });

  it('adds the village to a generic name', () => {
    const place = buildPlace({ name: 'Ortsmuseum', municipality: 'Oberdorf' });

    expect(localizePlace(place, findStopsInRange).name).toBe('Ortsmuseum Oberdorf');
  });
});

describe('correctApproximateLocation', () => {
  const distantStop = buildStop({ name: 'Grünthal', lat: 46.9 });
  const village = buildPlace({ name: 'Grüntal', isApproximate: true });

  it('moves a point outside its municipality to the stop of its name', () => {
    expect(correctApproximateLocation(village, [distantStop]).lat).toBe(distantStop.lat);
  });

  it('keeps a point near a stop of its municipality', () => {
    expect(correctApproximateLocation(village, [distantStop, buildStop()])).toEqual(village);
  });

  it("keeps the inventory's own point", () => {
    const place = { ...village, isApproximate: false };

    expect(correctApproximateLocation(place, [distantStop])).toEqual(place);
  });
});
