import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ExitSheet } from '@/components/player/exit-sheet';
import { PlayerLayout } from '@/components/player/player-layout';
import { PlayerContext, usePlayerVisit } from '@/hooks/use-player';
import type { StackScreenProps } from '@/navigation/types';

export function PlayerScreen({ navigation, route }: StackScreenProps<'Player'>): ReactNode {
  const store = usePlayerVisit(route.params.dayIndex);
  const result = useStore(store, (state) => state.result);
  const hasExited = useStore(store, (state) => state.playback.status === 'exited');
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const isActive = !result && !hasExited;

  function requestExit(): void {
    store.getState().pausePlayback('user');
    setIsConfirmingExit(true);
  }

  // The guard would also stop the navigation below, so that waits for a render without it.
  usePreventRemove(isActive, requestExit);
  useEffect(() => {
    if (hasExited) navigation.popTo('Tabs', { screen: 'Home' });
    if (result) {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'Completion', params: result }],
      });
    }
  }, [hasExited, navigation, result]);

  return (
    <PlayerContext value={store}>
      <PlayerLayout onExit={requestExit} />
      {isActive && isConfirmingExit && <ExitSheet onClose={() => setIsConfirmingExit(false)} />}
    </PlayerContext>
  );
}
