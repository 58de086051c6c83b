import fc from 'fast-check';

import { CANTON_CODES } from '../../src/domain/catalogue/canton';
import { DATE_QUALIFIERS } from '../../src/domain/catalogue/workDate';
import { buildArtist, buildWorkDetail } from './catalogueBuilders';

const RANDOM_RESOLUTION = 2 ** 30;
const IMAGE = { display: 1, thumbnail: 2, width: 1200, height: 900 };

/** Six families with two artists each. */
const ARTISTS = ['Amsler', 'Bucher', 'Furrer', 'Huber', 'Imhof', 'Zeller'].flatMap(
  (surname, index) => [
    buildArtist({ id: `anna-${index}`, name: `Anna ${surname}`, birthYear: 1700 + 20 * index }),
    buildArtist({ id: `beat-${index}`, name: `Beat ${surname} (Sohn)` }),
  ],
);

/** A function with the range of `Math.random`, determined by the seed of the property. */
export const randomFunctionArbitrary = fc
  .infiniteStream(fc.noBias(fc.nat(RANDOM_RESOLUTION - 1)), { noHistory: true })
  .map((integers) => () => integers.next().value / RANDOM_RESOLUTION);

/** Returns the same `count` random functions on every call. */
export function createRandomFunctions(count: number) {
  return fc.sample(randomFunctionArbitrary, { numRuns: count, seed: 1 });
}

const workArbitrary = fc
  .record({
    title: fc.nat(99).map((letterCount) => 'x'.repeat(letterCount)),
    artists: fc.shuffledSubarray(ARTISTS, { maxLength: 3 }),
    canton: fc.option(fc.constantFrom(...CANTON_CODES)),
    year: fc.option(fc.integer({ min: 1490, max: 1900 })),
    yearCount: fc.nat(25),
    qualifier: fc.constantFrom(undefined, undefined, ...DATE_QUALIFIERS),
  })
  .map(({ year, yearCount, qualifier, ...fields }) => {
    const date = year === null ? null : { year, end: { year: year + yearCount }, qualifier };
    return buildWorkDetail({ ...fields, date });
  });

export function buildImages(works: { id: string }[]) {
  return Object.fromEntries(works.map((work) => [work.id, IMAGE]));
}

/** Daily works with missing fields, repeated titles, related artists and missing images. */
export const quizInputArbitrary = fc
  .tuple(fc.array(workArbitrary, { minLength: 40, maxLength: 60 }), fc.nat(60))
  .map(([works, imageCount]) => {
    const dailyWorks = works.map((work, index) => ({ ...work, id: `nb-${index}` }));
    return { dailyWorks, featuredWorks: [], images: buildImages(dailyWorks.slice(0, imageCount)) };
  });
