import { buildVoice, SAMPLE_VOICES } from '../../../../test/fakes/fakeSpeech';
import { selectVoices } from '../../../domain/voices';
import { estimateRemainingMs, INITIAL_PLAYER_STATE, reducePlayerState } from './player';

/** 5 s at normal speed. */
const TEXT = 'x'.repeat(75);
const TEMPLATE_SENTENCE = { text: TEXT, language: 'en', kind: 'template' };
const SCRIPT = {
  language: 'en',
  sentences: [
    TEMPLATE_SENTENCE,
    { text: TEXT, language: 'en', kind: 'leadIn' },
    { text: TEXT, language: 'de', kind: 'catalogue' },
    TEMPLATE_SENTENCE,
    TEMPLATE_SENTENCE,
  ],
};

const PLAY = { type: 'play' };
const PAUSE = { type: 'pause' };
const NEXT_SCRIPT = { type: 'scriptChanged', shouldPlay: true };
const FORWARD = { type: 'skip', direction: 'forward', elapsedMs: 0 };
const BACKWARD = { type: 'skip', direction: 'backward', elapsedMs: 0 };
const DONE = { type: 'utteranceEnded', outcome: 'done' };
const FAILED = { type: 'utteranceEnded', outcome: 'failed' };
const INTERRUPTED = { type: 'utteranceEnded', outcome: 'interrupted' };
const buildSeek = (sentenceIndex) => ({ type: 'seek', sentenceIndex });

/** An event without `utteranceId` refers to the current utterance. */
function applyEvents(events, voices = Object.values(SAMPLE_VOICES), script = SCRIPT) {
  const context = { script, voices: selectVoices(voices, {}), speed: 1 };
  return events.reduce(
    (state, event) =>
      reducePlayerState(context, state, { utteranceId: state.utteranceId, ...event }),
    INITIAL_PLAYER_STATE,
  );
}

describe('reducePlayerState', () => {
  it.each([
    ['advances when an utterance is done', [PLAY, DONE], 'playing', 1],
    ['resumes at the paused sentence', [PLAY, DONE, PAUSE, PLAY], 'playing', 1],
    ['ignores the end of an utterance while paused', [PLAY, PAUSE, DONE], 'paused', 0],
    [
      'ignores the end of an earlier utterance',
      [PLAY, buildSeek(3), { ...DONE, utteranceId: 1 }],
      'playing',
      3,
    ],
    ['pauses when the utterance is interrupted', [PLAY, INTERRUPTED], 'paused', 0],
    ['starts playing on a seek', [buildSeek(3)], 'playing', 3],
    ['finishes after the last sentence', [buildSeek(4), DONE], 'finished', 4],
    ['restarts when played after the end', [buildSeek(4), DONE, PLAY], 'playing', 0],
    ['skips 15 s forward', [PLAY, FORWARD], 'playing', 3],
    ['skips 15 s backward', [buildSeek(4), BACKWARD], 'playing', 1],
    ['waits at the start of another script', [buildSeek(3), NEXT_SCRIPT], 'loading', 0],
    ['pauses while another script loads', [NEXT_SCRIPT, PAUSE], 'paused', 0],
    ['stays paused on a skip', [FORWARD], 'paused', 3],
    ['finishes on a skip past the last sentence', [buildSeek(4), FORWARD], 'finished', 4],
    ['fails when the last voice of the guide language fails', [PLAY, FAILED], 'failed', 0],
    ['tries a failed voice again on play', [buildSeek(3), FAILED, PLAY], 'playing', 3],
    ['continues when the voice of a quotation fails', [buildSeek(2), FAILED], 'playing', 3],
  ])('%s', (_, events, status, sentenceIndex) => {
    expect(applyEvents(events)).toMatchObject({ status, sentenceIndex });
  });

  it('restarts the first sentence on a backward skip', () => {
    expect(applyEvents([PLAY, BACKWARD])).toMatchObject({ sentenceIndex: 0, utteranceId: 2 });
  });

  it('defers a seek while the context loads', () => {
    const state = reducePlayerState({ isLoading: true }, INITIAL_PLAYER_STATE, buildSeek(3));

    expect(state).toMatchObject({ status: 'loading', sentenceIndex: 3 });
  });

  it('skips a quotation without a voice together with its lead-in', () => {
    expect(applyEvents([PLAY, DONE], [SAMPLE_VOICES.en]).sentenceIndex).toBe(3);
  });

  it('speaks the lead-in of a quotation when only its second sentence has a voice', () => {
    const sentences = [
      { text: TEXT, language: 'en', kind: 'leadIn' },
      { text: TEXT, language: 'fr', kind: 'catalogue' },
      { text: TEXT, language: 'en', kind: 'catalogue' },
    ];

    const state = applyEvents([PLAY], [SAMPLE_VOICES.en], { ...SCRIPT, sentences });

    expect(state).toMatchObject({ status: 'playing', sentenceIndex: 0 });
  });

  it('repeats a failed sentence with the next voice', () => {
    const state = applyEvents([PLAY, FAILED], [buildVoice({ id: 'a' }), buildVoice({ id: 'b' })]);

    expect(state).toMatchObject({ status: 'playing', sentenceIndex: 0, voiceId: 'b' });
  });

  it('does not play without a voice for the guide language', () => {
    expect(applyEvents([PLAY], [SAMPLE_VOICES.de]).status).toBe('paused');
  });
});

describe('estimateRemainingMs', () => {
  it.each([
    ['counts from the current sentence', 1, Object.values(SAMPLE_VOICES), 20_000],
    ['is shorter at a higher speed', 1.25, Object.values(SAMPLE_VOICES), 16_000],
    ['omits the sentences that playback skips', 1, [SAMPLE_VOICES.en], 10_000],
  ])('%s', (_, speed, voices, expectedMs) => {
    const context = { script: SCRIPT, voices: selectVoices(voices, {}), speed };

    expect(estimateRemainingMs(context, { ...INITIAL_PLAYER_STATE, sentenceIndex: 1 })).toBe(
      expectedMs,
    );
  });
});
