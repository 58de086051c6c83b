import path from 'node:path';

import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { writeSortedJsonFile } from '../json';
import { readGuideContent } from './guideContent';

const WORK_TEXT = {
  description: ['A lake lies below a town.', 'A boat passes.', 'Clouds gather.'],
  lookingPrompt: 'Who is rowing?',
};
const WORK_FILE = { de: WORK_TEXT, en: WORK_TEXT, fr: WORK_TEXT, it: WORK_TEXT };
const PLACE_TEXT = ['A castle stands by the lake.', 'Look for the cellar.'];
const PLACE_FILE = {
  historicalDictionaryId: '000001',
  de: PLACE_TEXT,
  en: PLACE_TEXT,
  fr: PLACE_TEXT,
  it: PLACE_TEXT,
};

function createContentDirectory(workFile) {
  const contentDirectory = createTemporaryDirectory();
  writeSortedJsonFile(path.join(contentDirectory, 'guide/works/nb-1.json'), workFile);
  writeSortedJsonFile(path.join(contentDirectory, 'guide/artists.json'), {});
  writeSortedJsonFile(path.join(contentDirectory, 'guide/techniques.json'), {});
  writeSortedJsonFile(path.join(contentDirectory, 'guide/places/kgs-1.json'), PLACE_FILE);
  return contentDirectory;
}

describe('readGuideContent', () => {
  it('reads the file of a work', () => {
    const contentDirectory = createContentDirectory(WORK_FILE);

    const content = readGuideContent(contentDirectory);

    expect(content.works).toEqual({ 'nb-1': WORK_FILE });
  });

  it('reads the file of a place', () => {
    const content = readGuideContent(createContentDirectory(WORK_FILE));

    expect(content.places).toEqual({ 'kgs-1': PLACE_FILE });
  });

  it('names the file and the language of a missing translation', () => {
    const contentDirectory = createContentDirectory({ ...WORK_FILE, fr: undefined });

    expect(() => readGuideContent(contentDirectory)).toThrow(/nb-1\.json.*fr must be/);
  });

  it.each([2, 5])('rejects a description of %i sentences', (sentenceCount) => {
    const description = Array(sentenceCount).fill('A boat passes.');
    const contentDirectory = createContentDirectory({
      ...WORK_FILE,
      en: { ...WORK_TEXT, description },
    });

    expect(() => readGuideContent(contentDirectory)).toThrow('en.description must be');
  });

  it.each([
    ['a second sentence', 'Find the boat. Who is rowing?'],
    ['no final punctuation', 'Find the boat'],
    ['an abbreviation', 'Find St. Gallen.'],
    ['brackets', 'Find the boat (left).'],
    ['a straight apostrophe', "Find the boat's sail."],
    ['ß', 'Suchen Sie die Straße.'],
  ])('rejects a sentence with %s', (_defect, lookingPrompt) => {
    const contentDirectory = createContentDirectory({
      ...WORK_FILE,
      en: { ...WORK_TEXT, lookingPrompt },
    });

    expect(() => readGuideContent(contentDirectory)).toThrow(
      'en.lookingPrompt must be one sentence',
    );
  });
});
