import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { COLOUR_IDS } from '../../src/domain/catalogue/colour';
import {
  buildCuratedDailyWork,
  createContentDirectory,
} from '../../test/builders/catalogueFixtures';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { CONTENT_DIRECTORY } from '../directories';
import { readCuratedContent } from './curatedContent';

it('names the file and the field of an invalid entry', () => {
  const contentDirectory = createContentDirectory([buildCuratedDailyWork({ canton: 'XX' })]);

  expect(() => readCuratedContent(contentDirectory)).toThrow(/daily-works.json is invalid.*canton/);
});

it.each([
  'guide/techniques.json',
  'places/categories.json',
  'stories/99-test.json',
  'theme-search-terms.json',
  'themes.json',
  'toponyms/aliases.json',
  'tours/99-test.json',
])('reads %s from contentDirectory', (relativePath) => {
  const contentDirectory = createTemporaryDirectory();
  const filePath = path.join(contentDirectory, relativePath);
  cpSync(CONTENT_DIRECTORY, contentDirectory, { recursive: true });
  writeFileSync(filePath, 'null');

  expect(() => readCuratedContent(contentDirectory)).toThrow(`${filePath} is invalid`);
});

describe('the daily works', () => {
  const { dailyWorks, sources, imageMetrics } = readCuratedContent(CONTENT_DIRECTORY);

  it('each have an image with a checksum', () => {
    const pinnedFileNames = sources.filter(({ sha256 }) => sha256).map(({ fileName }) => fileName);

    expect(dailyWorks.filter((work) => !pinnedFileNames.includes(work.imageFile))).toEqual([]);
  });

  it('are all measured, and cover every swatch', () => {
    const colours = new Set(dailyWorks.map((work) => imageMetrics[work.id]?.colour));

    expect(colours).toEqual(new Set(COLOUR_IDS));
  });

  it.each([
    ['principal artist', (work) => work.artistIds[0]],
    ['canton', (work) => work.canton],
  ])('change the %s every day', (_fieldName, readField) => {
    const repeatingWorks = dailyWorks.filter(
      (work, index) => readField(work) === readField(dailyWorks.at(index - 1)),
    );

    expect(repeatingWorks).toEqual([]);
  });
});

describe('the featured works', () => {
  const { featuredWorks, sources, imageMetrics } = readCuratedContent(CONTENT_DIRECTORY);

  it('each have an image with a checksum', () => {
    const pinnedFileNames = sources.filter(({ sha256 }) => sha256).map(({ fileName }) => fileName);

    expect(featuredWorks.filter((work) => !pinnedFileNames.includes(work.imageFile))).toEqual([]);
  });

  it('are all measured', () => {
    expect(featuredWorks.filter((work) => !imageMetrics[work.id])).toEqual([]);
  });

  it('have no adjacent entries with the same artist', () => {
    const repeatingWorks = featuredWorks.filter(
      (work, index) => work.artistIds[0] === featuredWorks[index - 1]?.artistIds[0],
    );

    expect(repeatingWorks).toEqual([]);
  });
});
