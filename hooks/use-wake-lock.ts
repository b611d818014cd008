import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

/** Android rejects both calls while the app has no activity, when there is no screen to keep on. */
function ignoreRejection(): void {}

/** Keeps the screen on while `isActive`. Each caller needs its own `tag`. */
export function useWakeLock(tag: string, isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    activateKeepAwakeAsync(tag).catch(ignoreRejection);
    return () => void deactivateKeepAwake(tag).catch(ignoreRejection);
  }, [tag, isActive]);
}
