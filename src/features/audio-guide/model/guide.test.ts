import { buildWorkDetail } from '../../../../test/builders/catalogueBuilders';
import { createI18n } from '../../../i18n/createI18n';
import { buildGuide } from './guide';

const WORK = buildWorkDetail({ id: 'nb-1' });
const ITEM = { kind: 'work', id: WORK.id };
const CONTEXT = {
  language: 'en',
  t: createI18n('en').t,
  texts: {
    works: { [WORK.id]: { description: ['A tower stands by a lake.'], lookingPrompt: 'Look.' } },
    artists: {},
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
