import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppRuntime } from '@/lib/app/runtime';
import { createCuePlayer } from '@/lib/player/cue-player';
import { deriveCue } from '@/lib/player/cues';
import {
  createPlayback,
  hasEnded,
  type PauseReason,
  type Playback,
  type PlaybackEvent,
  reducePlayback,
} from '@/lib/player/reducer';
import { createVisitRecorder } from '@/lib/player/visit-recorder';
import type { Day } from '@/lib/program/types';
import type { CompletionResult } from '@/lib/progress/completion';
import { getResumeStepIndex } from '@/lib/progress/cycle';

export type PlayerState = {
  day: Day;
  isReplay: boolean;
  playback: Playback;
  isMuted: boolean;
  isSpeechAvailable: boolean;
  /** Set when the last step ends. */
  result: CompletionResult | null;
  startVisit(): void;
  exitVisit(): void;
  pausePlayback(reason: PauseReason): void;
  resumePlayback(): void;
  togglePause(): void;
  skipStep(): void;
  returnToPreviousStep(): void;
  extendRest(): void;
  toggleMute(): void;
};

export type PlayerStore = StoreApi<PlayerState>;

/** Creates the store of one visit to the Player. Nothing happens until `startVisit`. */
export function createPlayerStore(runtime: AppRuntime, dayIndex: number): PlayerStore {
  const { clock, interruptionMonitor, program, soundPlayer, speaker } = runtime.services;
  const { settings } = runtime.settingsStore.getState();
  const day = program.getDay(dayIndex, settings.intensity);
  const dayProgress = runtime.progressStore.getState().progress.days[dayIndex - 1];
  const cuePlayer = createCuePlayer(speaker, soundPlayer, settings);
  const recordChange = createVisitRecorder(runtime, dayIndex);
  let stopEventSources: (() => void) | null = null;

  return createStore<PlayerState>((set, get) => {
    function startEventSources(): () => void {
      const dispatchTick = (): void => dispatchEvent({ type: 'tick' });
      const stopTicker = clock.startTicker(dispatchTick);
      const stopMonitor = interruptionMonitor.start(`Day ${day.index}: ${day.title}`, {
        onHeartbeat: dispatchTick,
        onInterruption: get().pausePlayback,
      });
      return () => {
        stopTicker();
        stopMonitor();
      };
    }

    function handleStatusChange(playback: Playback): void {
      stopEventSources?.();
      stopEventSources = playback.status === 'running' ? startEventSources() : null;
      if (hasEnded(playback)) soundPlayer.release();
    }

    function dispatchEvent(event: PlaybackEvent): void {
      const previous = get().playback;
      const playback = reducePlayback(previous, event, clock.getMonotonicMs());
      set({ playback });

      const cue = deriveCue(previous, playback);
      if (cue) cuePlayer.playCue(cue, get().isMuted);
      // An engine can fail at any time, so each step asks again.
      if (cue?.type === 'instruction') {
        void speaker.isAvailable().then((isSpeechAvailable) => set({ isSpeechAvailable }));
      }
      const result = recordChange(previous, playback);
      if (result) set({ result });
      if (playback.status !== previous.status) handleStatusChange(playback);
    }

    return {
      day,
      isReplay: dayProgress.state === 'completed',
      playback: createPlayback(day.steps, getResumeStepIndex(dayProgress, day.steps.length)),
      isMuted: !settings.voiceOn,
      isSpeechAvailable: true,
      result: null,

      startVisit() {
        soundPlayer.load();
        get().resumePlayback();
      },
      exitVisit: () => dispatchEvent({ type: 'exit' }),
      pausePlayback(reason) {
        const isInstructionCutOff = cuePlayer.isSpeakingInstruction();
        dispatchEvent({ type: 'pause', reason, isInstructionCutOff });
      },
      resumePlayback: () => dispatchEvent({ type: 'resume' }),
      togglePause() {
        if (get().playback.status === 'paused') get().resumePlayback();
        else get().pausePlayback('user');
      },
      skipStep: () => dispatchEvent({ type: 'skip' }),
      returnToPreviousStep: () => dispatchEvent({ type: 'previous' }),
      extendRest: () => dispatchEvent({ type: 'extend-rest' }),
      toggleMute() {
        set({ isMuted: !get().isMuted });
        speaker.stop();
      },
    };
  });
}
