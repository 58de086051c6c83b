import { findWorkingVoice, type Voice, type VoicesByLanguage } from '../../../domain/voices';
import type { GuideScript, GuideSentence } from './guideScript';
import { estimateDurationMs, findSkipTarget, type SkipDirection } from './seek';

const SPEEDS = [0.75, 1, 1.25, 1.5] as const;

type Speed = (typeof SPEEDS)[number];

export type UtteranceOutcome = 'done' | 'interrupted' | 'failed';

export interface PlayerContext {
  script: GuideScript;
  voices: VoicesByLanguage;
}

export interface PlayerState {
  status: 'paused' | 'playing' | 'finished' | 'failed';
  sentenceIndex: number;
  speed: Speed;
  /** Increments with each utterance, so that the end of an earlier one can be ignored. */
  utteranceId: number;
  /** The voice of the latest utterance. */
  voiceId: string | null;
  failedVoiceIds: string[];
}

export type PlayerEvent =
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'seek'; sentenceIndex: number }
  | { type: 'skip'; direction: SkipDirection }
  | { type: 'cycleSpeed' }
  | { type: 'utteranceEnded'; utteranceId: number; outcome: UtteranceOutcome };

export const INITIAL_PLAYER_STATE: PlayerState = {
  status: 'paused',
  sentenceIndex: 0,
  speed: 1,
  utteranceId: 0,
  voiceId: null,
  failedVoiceIds: [],
};

/** Returns the catalogue sentences that the lead-in at `leadInIndex` introduces. */
function getQuotation({ sentences }: GuideScript, leadInIndex: number): GuideSentence[] {
  let endIndex = leadInIndex + 1;
  while (sentences[endIndex]?.kind === 'catalogue') endIndex += 1;
  return sentences.slice(leadInIndex + 1, endIndex);
}

/** Returns null for a sentence that playback skips. A lead-in is skipped with its quotation. */
function findSentenceVoice(
  { script, voices }: PlayerContext,
  state: PlayerState,
  index: number,
): Voice | null {
  const findVoice = ({ language }: GuideSentence): Voice | null =>
    findWorkingVoice(voices[language], state.failedVoiceIds);
  const sentence = script.sentences[index];
  if (!sentence) return null;
  if (sentence.kind === 'leadIn' && !getQuotation(script, index).some(findVoice)) return null;
  return findVoice(sentence);
}

/** Starts the first sentence from `startIndex` on that has a voice. */
function playFromSentence(
  context: PlayerContext,
  state: PlayerState,
  startIndex: number,
): PlayerState {
  const { script, voices } = context;
  const guideVoices = voices[script.language];
  if (guideVoices.length === 0) return { ...state, status: 'paused' };
  if (!findWorkingVoice(guideVoices, state.failedVoiceIds)) return { ...state, status: 'failed' };

  for (let index = startIndex; index < script.sentences.length; index += 1) {
    const voice = findSentenceVoice(context, state, index);
    if (voice) {
      const utteranceId = state.utteranceId + 1;
      return { ...state, status: 'playing', sentenceIndex: index, utteranceId, voiceId: voice.id };
    }
  }
  return { ...state, status: 'finished' };
}

/** After a failure, the user's next request tries every voice again. */
function requestPlayback(context: PlayerContext, state: PlayerState, index: number): PlayerState {
  const failedVoiceIds = state.status === 'failed' ? [] : state.failedVoiceIds;
  return playFromSentence(context, { ...state, failedVoiceIds }, index);
}

function skipSentences(
  context: PlayerContext,
  state: PlayerState,
  direction: SkipDirection,
): PlayerState {
  if (state.status === 'failed') return state;
  const durationsMs = context.script.sentences.map(({ text }, index) =>
    findSentenceVoice(context, state, index) ? estimateDurationMs(text, state.speed) : 0,
  );
  const targetIndex = findSkipTarget(durationsMs, state.sentenceIndex, direction);
  if (direction === 'forward' && targetIndex === state.sentenceIndex) {
    return { ...state, status: 'finished' };
  }
  return state.status === 'playing'
    ? playFromSentence(context, state, targetIndex)
    : { ...state, status: 'paused', sentenceIndex: targetIndex };
}

function cycleSpeed(context: PlayerContext, state: PlayerState): PlayerState {
  const nextState = { ...state, speed: SPEEDS[SPEEDS.indexOf(state.speed) + 1] ?? SPEEDS[0] };
  // An utterance keeps its speed, so the sentence starts again.
  return state.status === 'playing'
    ? playFromSentence(context, nextState, state.sentenceIndex)
    : nextState;
}

function endUtterance(
  context: PlayerContext,
  state: PlayerState,
  outcome: UtteranceOutcome,
): PlayerState {
  switch (outcome) {
    case 'done':
      return playFromSentence(context, state, state.sentenceIndex + 1);
    case 'interrupted':
      return { ...state, status: 'paused' };
    case 'failed': {
      const failedVoiceIds = state.failedVoiceIds.concat(state.voiceId ?? []);
      return playFromSentence(context, { ...state, failedVoiceIds }, state.sentenceIndex);
    }
  }
}

export function reducePlayerState(
  context: PlayerContext,
  state: PlayerState,
  event: PlayerEvent,
): PlayerState {
  const isPlaying = state.status === 'playing';
  switch (event.type) {
    case 'play':
      if (isPlaying) return state;
      return requestPlayback(context, state, state.status === 'finished' ? 0 : state.sentenceIndex);
    case 'pause':
      return isPlaying ? { ...state, status: 'paused' } : state;
    case 'seek':
      return requestPlayback(context, state, event.sentenceIndex);
    case 'skip':
      return skipSentences(context, state, event.direction);
    case 'cycleSpeed':
      return cycleSpeed(context, state);
    case 'utteranceEnded':
      if (!isPlaying || event.utteranceId !== state.utteranceId) return state;
      return endUtterance(context, state, event.outcome);
  }
}
