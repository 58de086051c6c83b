/** What the lock screen displays. */
export interface PlaybackMetadata {
  title: string;
  subtitle: string;
}

/** Comes from the lock screen, a headset, or the start or end of a call. */
export type RemoteCommand = 'play' | 'pause';

/** The audio session that lets speech continue in the background. */
export interface BackgroundAudio {
  /** Activates the session, or updates its metadata. Rejects when the system refuses it. */
  startPlayback(metadata: PlaybackMetadata): Promise<void>;
  /** Keeps the session, so that a remote command can resume it. */
  pausePlayback(): Promise<void>;
  /** Releases the session to other apps. */
  stopPlayback(): Promise<void>;
  /** The system can pause the session without a command. */
  isPaused(): boolean;
  /** Returns the unsubscriber. */
  subscribeToCommands(listener: (command: RemoteCommand) => void): () => void;
}
