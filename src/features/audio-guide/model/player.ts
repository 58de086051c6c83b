import { findWorkingVoice, type Voice, type VoicesByLanguage } from '../../../domain/voices';
import type { GuideScript, GuideSentence } from './guideScript';
import { estimateDurationMs, findSkipTarget, type SkipDirection } from './seek';

export type UtteranceOutcome = 'done' | 'interrupted' | 'failed';

export interface PlaybackContext {
  script: GuideScript;
  voices: VoicesByLanguage;
  speed: number;
  /** True until the other fields have their values. */
  isLoading?: boolean;
}

export interface PlayerState {
  /** `loading` means that playback was requested and waits for its context. */
  status: 'loading' | 'paused' | 'playing' | 'finished' | 'failed';
  sentenceIndex: number;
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
  /** `elapsedMs` is the time since the start of the current sentence. */
  | { type: 'skip'; direction: SkipDirection; elapsedMs: number }
  | { type: 'scriptChanged'; shouldPlay: boolean }
  | { type: 'utteranceEnded'; utteranceId: number; outcome: UtteranceOutcome };

export const INITIAL_PLAYER_STATE: PlayerState = {
  status: 'paused',
  sentenceIndex: 0,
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
  { script, voices }: PlaybackContext,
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
  context: PlaybackContext,
  state: PlayerState,
  startIndex: number,
): PlayerState {
  const { script, voices, isLoading } = context;
  if (isLoading) return { ...state, status: 'loading', sentenceIndex: startIndex };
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
function getExcludedVoiceIds(state: PlayerState): string[] {
  return state.status === 'failed' ? [] : state.failedVoiceIds;
}

function requestPlayback(context: PlaybackContext, state: PlayerState, index: number): PlayerState {
  return playFromSentence(context, { ...state, failedVoiceIds: getExcludedVoiceIds(state) }, index);
}

/** A sentence that playback skips has the duration 0. */
function estimateDurationsMs(context: PlaybackContext, state: PlayerState): number[] {
  return context.script.sentences.map(({ text }, index) =>
    findSentenceVoice(context, state, index) ? estimateDurationMs(text, context.speed) : 0,
  );
}

/** Counts from the start of the current sentence. */
export function estimateRemainingMs(context: PlaybackContext, state: PlayerState): number {
  if (state.status === 'finished') return 0;
  return estimateDurationsMs(context, state)
    .slice(state.sentenceIndex)
    .reduce((sum, durationMs) => sum + durationMs, 0);
}

function skipSentences(
  context: PlaybackContext,
  state: PlayerState,
  direction: SkipDirection,
  elapsedMs: number,
): PlayerState {
  if (state.status === 'failed') return state;
  const durationsMs = estimateDurationsMs(context, state);
  const targetIndex = findSkipTarget(durationsMs, state.sentenceIndex, elapsedMs, direction);
  if (targetIndex === durationsMs.length) return { ...state, status: 'finished' };
  return state.status === 'playing'
    ? playFromSentence(context, state, targetIndex)
    : { ...state, status: 'paused', sentenceIndex: targetIndex };
}

function endUtterance(
  context: PlaybackContext,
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
  context: PlaybackContext,
  state: PlayerState,
  event: PlayerEvent,
): PlayerState {
  const isPlaying = state.status === 'playing';
  switch (event.type) {
    case 'play':
      if (isPlaying) return state;
      return requestPlayback(context, state, state.status === 'finished' ? 0 : state.sentenceIndex);
    case 'pause':
      return isPlaying || state.status === 'loading' ? { ...state, status: 'paused' } : state;
    case 'seek':
      return requestPlayback(context, state, event.sentenceIndex);
    case 'skip':
      return skipSentences(context, state, event.direction, event.elapsedMs);
    case 'scriptChanged':
      return {
        ...state,
        status: event.shouldPlay ? 'loading' : 'paused',
        sentenceIndex: 0,
        // A running playlist does not wait for the same failed voice in each item.
        failedVoiceIds: event.shouldPlay ? getExcludedVoiceIds(state) : [],
      };
    case 'utteranceEnded':
      if (!isPlaying || event.utteranceId !== state.utteranceId) return state;
      return endUtterance(context, state, event.outcome);
  }
}
