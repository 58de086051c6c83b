import { buildArtist, buildWorkDetail } from '../../../../test/builders/catalogueBuilders';
import { createI18n } from '../../../i18n/createI18n';
import { buildGuide } from './guide';
import { getAdjacentPosition, recordArtist } from './playlistPosition';

const WORK = buildWorkDetail({ id: 'nb-1', artists: [buildArtist({ id: 'sik-1' })] });
const ITEM = { kind: 'work', id: WORK.id };
const CONTEXT = {
  language: 'en',
  t: createI18n('en').t,
  texts: {
    works: { [WORK.id]: { description: ['A tower stands by a lake.'], lookingPrompt: 'Look.' } },
    artists: { 'sik-1': ['She painted lakes.'] },
    techniques: {},
  },
};

function buildSentences(playlist, itemIndex = 0) {
  return buildGuide({ kind: 'work', work: WORK }, { playlist, itemIndex }, CONTEXT).script
    .sentences;
}

function hasSentence(text, playlist, itemIndex = 0) {
  return buildSentences(playlist, itemIndex).some((sentence) => sentence.text === text);
}

describe('buildGuide', () => {
  it('speaks the introduction in the first item only', () => {
    const playlist = { introduction: 'Welcome.', items: [ITEM, ITEM] };

    expect([0, 1].map((index) => hasSentence('Welcome.', playlist, index))).toEqual([true, false]);
  });

  it('speaks the looking prompt in the last item only', () => {
    const playlist = { items: [ITEM, ITEM] };

    expect([0, 1].map((index) => hasSentence('Look.', playlist, index))).toEqual([false, true]);
  });

  it.each([
    ['replaces the description with a model-written text', true, false],
    ['keeps the description after a note of the user', false, true],
  ])('%s', (_, isModelWritten, expectedHasDescription) => {
    const playlist = { isModelWritten, items: [{ ...ITEM, text: 'The light is low.' }] };

    expect(hasSentence('A tower stands by a lake.', playlist)).toBe(expectedHasDescription);
  });

  it('reads a note of the user sentence by sentence, in its own language', () => {
    const text = 'Das Licht ist tief. Ein Boot\nSchön!';

    const sentences = buildSentences({ items: [{ ...ITEM, text }] });

    expect(sentences.filter(({ kind }) => kind === 'userWritten')).toMatchObject([
      { text: 'Das Licht ist tief.', language: 'de' },
      { text: 'Ein Boot', language: 'de' },
      { text: 'Schön!', language: 'de' },
    ]);
  });
});

describe('the biography in a playlist', () => {
  const firstPosition = { playlist: { items: [ITEM, ITEM] }, itemIndex: 0 };

  function stepFromArtist(position, artistId, step) {
    return getAdjacentPosition(recordArtist(position, artistId), step);
  }

  function hasBiography(position) {
    const { script } = buildGuide({ kind: 'work', work: WORK }, position, CONTEXT);
    return script.sentences.some(({ text }) => text === 'She painted lakes.');
  }

  it('is omitted after an item by the same artist', () => {
    expect(hasBiography(stepFromArtist(firstPosition, 'sik-1', 1))).toBe(false);
  });

  it('is spoken after an item by another artist', () => {
    expect(hasBiography(stepFromArtist(firstPosition, 'sik-2', 1))).toBe(true);
  });

  it('stays in the first item after a step back to it', () => {
    const secondPosition = stepFromArtist(firstPosition, 'sik-1', 1);

    expect(hasBiography(stepFromArtist(secondPosition, 'sik-1', -1))).toBe(true);
  });
});
