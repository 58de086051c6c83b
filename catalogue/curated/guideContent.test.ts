import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { writeJsonFile } from '../json';
import { readGuideContent } from './guideContent';

const WORK_TEXT = {
  description: ['A lake lies below a town.', 'A boat passes.', 'Clouds gather.'],
  lookingPrompt: 'Who is rowing?',
};
const WORK_FILE = { de: WORK_TEXT, en: WORK_TEXT, fr: WORK_TEXT, it: WORK_TEXT };

function createGuideDirectory(workFile) {
  const guideDirectory = createTemporaryDirectory();
  mkdirSync(path.join(guideDirectory, 'works'));
  writeJsonFile(path.join(guideDirectory, 'works/nb-1.json'), workFile);
  writeJsonFile(path.join(guideDirectory, 'artists.json'), {});
  writeJsonFile(path.join(guideDirectory, 'techniques.json'), {});
  return guideDirectory;
}

describe('readGuideContent', () => {
  it('reads the file of a work', () => {
    const guideDirectory = createGuideDirectory(WORK_FILE);

    const content = readGuideContent(guideDirectory, ['nb-1']);

    expect(content.works).toEqual({ 'nb-1': WORK_FILE });
  });

  it('omits a work that has no file', () => {
    const guideDirectory = createGuideDirectory(WORK_FILE);

    const content = readGuideContent(guideDirectory, ['nb-2']);

    expect(content.works).toEqual({});
  });

  it('names the file and the language of a missing translation', () => {
    const guideDirectory = createGuideDirectory({ ...WORK_FILE, fr: undefined });

    expect(() => readGuideContent(guideDirectory, ['nb-1'])).toThrow(/nb-1\.json.*fr must be/);
  });

  it.each([2, 5])('rejects a description of %i sentences', (sentenceCount) => {
    const description = Array(sentenceCount).fill('A boat passes.');
    const guideDirectory = createGuideDirectory({
      ...WORK_FILE,
      en: { ...WORK_TEXT, description },
    });

    expect(() => readGuideContent(guideDirectory, ['nb-1'])).toThrow('en.description must be');
  });

  it.each([
    ['a second sentence', 'Find the boat. Who is rowing?'],
    ['no final punctuation', 'Find the boat'],
    ['an abbreviation', 'Find St. Gallen.'],
    ['brackets', 'Find the boat (left).'],
    ['a straight apostrophe', "Find the boat's sail."],
    ['ß', 'Suchen Sie die Straße.'],
  ])('rejects a sentence with %s', (_defect, lookingPrompt) => {
    const guideDirectory = createGuideDirectory({
      ...WORK_FILE,
      en: { ...WORK_TEXT, lookingPrompt },
    });

    expect(() => readGuideContent(guideDirectory, ['nb-1'])).toThrow(
      'en.lookingPrompt must be one sentence',
    );
  });
});
