import { EventEmitter } from 'node:events';

import { EVENT_DELAY_MS } from './mockExpoSpeech';

/** Follows `AudioPlayer.swift`: the state changes at once, and a time observer reports it later. */
class MockAudioPlayer extends EventEmitter {
  loop = false;
  paused = true;
  setActiveForLockScreen = jest.fn();
  updateLockScreenMetadata = jest.fn();

  play() {
    if (audioSystem.isActivationRefused) throw new Error('Session activation failed');
    this.setPaused(false);
  }

  pause() {
    this.setPaused(true);
  }

  /** What the lock screen, a headset and a call do. */
  setPaused(isPaused: boolean) {
    this.paused = isPaused;
    const status = { timeControlStatus: isPaused ? 'paused' : 'playing' };
    setTimeout(() => this.emit('playbackStatusUpdate', status), EVENT_DELAY_MS);
  }
}

export const audioSystem = {
  player: new MockAudioPlayer(),
  isActivationRefused: false,
  resetState() {
    this.player = new MockAudioPlayer();
    this.isActivationRefused = false;
  },
};

export const expoAudioMock = {
  createAudioPlayer: jest.fn(() => audioSystem.player),
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
};
