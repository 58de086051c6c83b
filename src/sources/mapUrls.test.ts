import { buildPlace } from '../../test/builders/catalogueBuilders';
import { buildDirectionsUrl } from './mapUrls';

describe('buildDirectionsUrl', () => {
  it.each([
    ['ios', 'Schloss', 'https://maps.apple.com/?daddr=46.76,7.63'],
    ['android', 'Schloss', 'geo:46.76,7.63?q=46.76,7.63(Schloss)'],
    [
      'android',
      'Château & parc (#1)',
      'geo:46.76,7.63?q=46.76,7.63(Ch%C3%A2teau%20%26%20parc%20%231)',
    ],
  ])('builds the %s link to "%s"', (platform, name, expectedUrl) => {
    expect(buildDirectionsUrl(buildPlace({ name, lat: 46.76, lon: 7.63 }), platform)).toBe(
      expectedUrl,
    );
  });
});
