import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/use-runtime';
import { useWakeLock } from '@/hooks/use-wake-lock';
import type { Playback } from '@/lib/player/reducer';
import { createPlayerStore, type PlayerState, type PlayerStore } from '@/lib/player/store';

export const PlayerContext = createContext<PlayerStore | null>(null);

/** Runs one visit to `dayIndex` for as long as the caller is mounted. */
export function usePlayerVisit(dayIndex: number): PlayerStore {
  const runtime = useRuntime();
  const [store] = useState(() => createPlayerStore(runtime, dayIndex));
  const isRunning = useStore(store, (state) => state.playback.status === 'running');
  useWakeLock('player', isRunning);

  useEffect(() => {
    const { startVisit, exitVisit } = store.getState();
    startVisit();
    return exitVisit;
  }, [store]);

  return store;
}

export function usePlayerStore(): PlayerStore {
  const store = useContext(PlayerContext);
  if (!store) throw new Error('usePlayerStore requires a PlayerContext provider');
  return store;
}

export function usePlayer<Value>(selector: (state: PlayerState) => Value): Value {
  return useStore(usePlayerStore(), selector);
}

/** Playback changes on every tick, so `selector` should return only what the caller shows. */
export function usePlayback<Value>(selector: (playback: Playback) => Value): Value {
  return usePlayer((state) => selector(state.playback));
}
