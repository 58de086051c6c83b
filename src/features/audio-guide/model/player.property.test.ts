import fc from 'fast-check';

import { buildVoice, SAMPLE_VOICES } from '../../../../test/fakes/fakeSpeech';
import { LANGUAGES } from '../../../domain/language';
import { selectVoices } from '../../../domain/voices';
import { INITIAL_PLAYER_STATE, reducePlayerState } from './player';

const PARAMETERS = { seed: 20240101, numRuns: 500 };

const languageArbitrary = fc.constantFrom(...LANGUAGES);

const sentenceArbitrary = fc.record({
  text: fc.integer({ min: 1, max: 240 }).map((length) => 'x'.repeat(length)),
  language: languageArbitrary,
  kind: fc.constantFrom('template', 'catalogue'),
});

const contextArbitrary = fc.record({
  script: fc.record({
    language: fc.constant('en'),
    sentences: fc.array(sentenceArbitrary, { minLength: 1 }),
  }),
  speed: fc.constantFrom(0.75, 1, 1.5),
  voices: fc
    .array(languageArbitrary)
    .map((tags) =>
      tags.map((languageTag, index) => buildVoice({ id: `voice-${index}`, languageTag })),
    )
    .map((voices) => selectVoices([SAMPLE_VOICES.en, ...voices], {})),
});

const outcomeArbitrary = fc.constantFrom('done', 'interrupted', 'failed');

const eventArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('play', 'pause') }),
  fc.record({ type: fc.constant('seek'), sentenceIndex: fc.nat(12) }),
  fc.record({
    type: fc.constant('skip'),
    direction: fc.constantFrom('backward', 'forward'),
    elapsedMs: fc.nat(30_000),
  }),
  fc.record({ type: fc.constant('utteranceEnded'), outcome: outcomeArbitrary }),
);

function applyEvent(context, state, event) {
  return reducePlayerState(context, state, { utteranceId: state.utteranceId, ...event });
}

/** Asserts `isValid` for every transition of random event sequences. */
function assertInvariant(isValid) {
  const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.property(contextArbitrary, eventsArbitrary, (context, events) => {
    let state = INITIAL_PLAYER_STATE;
    return events.every((event) => {
      const previousState = state;
      state = applyEvent(context, previousState, event);
      return isValid({ context, previousState, event, state });
    });
  });
  fc.assert(property, PARAMETERS);
}

/** Returns the sentence index of each utterance when all of them end with `outcome`. */
function playToEnd(context, outcome) {
  const sentenceIndexes = [];
  let state = applyEvent(context, INITIAL_PLAYER_STATE, { type: 'play' });
  while (state.status === 'playing' && sentenceIndexes.length < 100) {
    sentenceIndexes.push(state.sentenceIndex);
    state = applyEvent(context, state, { type: 'utteranceEnded', outcome });
  }
  return sentenceIndexes;
}

describe('reducePlayerState', () => {
  it('keeps the sentence index inside the script', () => {
    assertInvariant(({ context, state }) => state.sentenceIndex in context.script.sentences);
  });

  it('speaks with a voice of the language of the sentence', () => {
    assertInvariant(({ context: { script, voices }, state }) => {
      const candidates = voices[script.sentences[state.sentenceIndex].language];
      return state.status !== 'playing' || candidates.some((voice) => voice.id === state.voiceId);
    });
  });

  it('never speaks with a voice that has failed', () => {
    assertInvariant(
      ({ state }) => state.status !== 'playing' || !state.failedVoiceIds.includes(state.voiceId),
    );
  });

  it('starts playing only on play or seek', () => {
    assertInvariant(({ previousState, event, state }) => {
      const hasStarted = previousState.status !== 'playing' && state.status === 'playing';
      return !hasStarted || ['play', 'seek'].includes(event.type);
    });
  });

  it('ignores the end of the previous utterance', () => {
    assertInvariant(({ context, state }) => {
      const event = { type: 'utteranceEnded', outcome: 'done', utteranceId: state.utteranceId - 1 };
      return applyEvent(context, state, event) === state;
    });
  });

  it('never skips against the requested direction', () => {
    assertInvariant(({ previousState, event, state }) => {
      const distance = state.sentenceIndex - previousState.sentenceIndex;
      return (
        event.type !== 'skip' || (event.direction === 'forward' ? distance >= 0 : distance <= 0)
      );
    });
  });

  it('speaks each sentence that has a voice once, in order', () => {
    const property = fc.property(contextArbitrary, (context) => {
      const expectedIndexes = context.script.sentences.flatMap(({ language }, index) =>
        context.voices[language].length > 0 ? [index] : [],
      );

      expect(playToEnd(context, 'done')).toEqual(expectedIndexes);
    });

    fc.assert(property, PARAMETERS);
  });

  it('makes at most three attempts per language when every utterance fails', () => {
    const property = fc.property(contextArbitrary, languageArbitrary, (context, language) => {
      const attempts = playToEnd(context, 'failed').filter(
        (index) => context.script.sentences[index].language === language,
      );

      expect(attempts.length).toBeLessThanOrEqual(3);
    });

    fc.assert(property, PARAMETERS);
  });
});
