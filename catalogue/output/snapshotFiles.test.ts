import path from 'node:path';

import { buildWork } from '../../test/builders/catalogueBuilders';
import { buildSnapshotFiles } from './snapshotFiles';

const IMAGES = ['nb-1', 'nb-11'].map((workId) => ({
  workId,
  display: Buffer.from('display'),
  thumbnail: Buffer.from('thumbnail'),
  width: 4,
  height: 3,
}));

function buildFiles(works = [buildWork()]) {
  const catalogue = {
    works,
    artists: [],
    places: [],
    dailyWorks: [],
    featuredWorks: [],
    institutions: [],
    tours: [],
    stories: { de: [], en: [], fr: [], it: [] },
    outlines: {},
    placeSourceDates: {},
    guideTexts: { de: {}, en: {}, fr: {}, it: {} },
  };
  return buildSnapshotFiles(catalogue, IMAGES, []);
}

function readVersion(files) {
  return files['snapshot.ts'].match(/"version":"(\w+)"/)[1];
}

it('writes 2,000 records to a file', () => {
  const files = buildFiles(Array(2001).fill(buildWork()));

  expect(JSON.parse(files['works-0.snapshot'])).toHaveLength(2000);
  expect(JSON.parse(files['works-1.snapshot'])).toHaveLength(1);
});

it.each([
  [null, '', null, null],
  [{ year: 1790, end: { year: 1797 } }, '1790–1797', 1790, 1797],
  [{ year: 1824, month: 7, qualifier: 'before' }, 'vor Juli 1824', null, 1824],
  [{ year: 1935, qualifier: 'until' }, 'bis 1935', null, 1935],
  [{ year: 1840, qualifier: 'from' }, 'ab 1840', 1840, null],
])('writes the public date fields of %j', (date, dateText, yearFrom, yearTo) => {
  const files = buildFiles([buildWork({ date })]);

  expect(JSON.parse(files['works-0.snapshot'])).toMatchObject([{ dateText, yearFrom, yearTo }]);
});

it('requires every other file from the module', () => {
  const { 'snapshot.ts': moduleText, ...assets } = buildFiles();

  const requiredPaths = moduleText.match(/(?<=require\("\.\/)[^"]+/g);

  expect(requiredPaths.sort()).toEqual(Object.keys(assets).sort());
});

it('has paths that stay distinct as Android resource names', () => {
  const filePaths = Object.keys(buildFiles());

  const resourceNames = filePaths.map((filePath) =>
    path.parse(filePath).name.toLowerCase().replace(/\W/g, ''),
  );

  expect(new Set(resourceNames).size).toBe(filePaths.length);
});

it('changes the version when a record changes', () => {
  const changedFiles = buildFiles([buildWork({ title: 'Andere Ansicht' })]);

  expect(readVersion(changedFiles)).not.toBe(readVersion(buildFiles()));
});
