import type { Language } from '../domain/language';
import type { Voice } from '../domain/voices';

export interface Utterance {
  text: string;
  language: Language;
  voiceId: string;
  /** A multiple of the voice's normal speed. */
  speed: number;
  /** True to speak in the session of `BackgroundAudio`. */
  usesAudioSession: boolean;
}

/** Some failures call none of these, and `onDone` can follow `cancelUtterances`. */
export interface UtteranceListener {
  onStart(): void;
  onDone(): void;
  /** Follows `cancelUtterances`, or an interruption by another client of the engine. */
  onStopped(): void;
  onError(error?: unknown): void;
}

/** The system's speech engine. */
export interface Speech {
  /** Waits for the engine to initialize. It can reject or stay pending. */
  listVoices(): Promise<Voice[]>;
  /** Appends `utterance` to the engine's queue. */
  enqueueUtterance(utterance: Utterance, listener: UtteranceListener): void;
  /** Ends the current utterance and clears the queue. */
  cancelUtterances(): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
}
