export type Speaker = {
  /** Queues `text`. `rate` is the user's setting, 0.5 to 1.5. Calls take effect in order. */
  speak(text: string, rate: number): void;
  /** Ends the current utterance and discards the queued ones. */
  stop(): void;
  isAvailable(): Promise<boolean>;
  /** True from `speak` until the last queued utterance ends or `stop` is called. */
  isSpeaking(): boolean;
};

export type SoundName = 'beep' | 'chime';

export type SoundPlayer = {
  /** Loads the sounds, so that they start without delay. */
  load(): void;
  play(sound: SoundName): void;
  /** Frees the sounds. A sound that is playing finishes first. */
  release(): void;
};

/** `background` is an app switch; `audio` is a call or anything else that takes the audio. */
export type InterruptionReason = 'background' | 'audio';

export type InterruptionListener = {
  onInterruption(reason: InterruptionReason): void;
  /** Called several times a second, also while the screen is locked and timers are stopped. */
  onHeartbeat(): void;
};

export type InterruptionMonitor = {
  /**
   * Keeps the app running under a locked screen and reports interruptions, until the returned
   * function is called. `title` names the session on the lock screen.
   */
  start(title: string, listener: InterruptionListener): () => void;
};
