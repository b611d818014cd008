import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Calls `onForeground` each time the app returns to the foreground. */
export function useForeground(onForeground: () => void): void {
  const handleChange = useEffectEvent(() => {
    if (AppState.currentState === 'active') onForeground();
  });
  useEffect(() => subscribeToAppState(handleChange), []);
}

/** True under a locked screen too, where a session runs on but should draw nothing. */
export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
}
