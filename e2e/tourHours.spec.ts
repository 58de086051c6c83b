import fs from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { readTours } from '../catalogue/curated/tourContent';
import { CONTENT_DIRECTORY, OUTPUT_DIRECTORY } from '../catalogue/directories';
import { EXTRACT_DATE } from '../catalogue/openstreetmap/extract';
import { listHoursConflicts } from '../catalogue/tours/tourHours';
import type { Place } from '../src/domain/catalogue/place';

const places: Place[] = fs
  .readdirSync(OUTPUT_DIRECTORY)
  .filter((fileName) => fileName.startsWith('places-'))
  .flatMap((fileName) =>
    JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')),
  );
const dataDates = places.flatMap((place) => place.openingHours?.dataDate ?? []);

test.skip(
  dataDates.some((date) => date !== EXTRACT_DATE),
  'The hours come from Overpass, so the catalogue build reports their conflicts.',
);

test('the catalogue has opening hours to check the tours against', () => {
  expect(dataDates.length).toBeGreaterThan(500);
});

for (const tour of readTours(CONTENT_DIRECTORY)) {
  test(`every time slot of ${tour.id} is open on a Saturday in each month of its season`, () => {
    expect(listHoursConflicts(tour, places)).toEqual([]);
  });
}
