import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/use-runtime';
import { useWakeLock } from '@/hooks/use-wake-lock';
import type { MediaState } from '@/lib/media/store';

type PackDownload = {
  media: MediaState;
  /** `idle` until the caller has started a download of its own. */
  status: MediaState['status'];
  startDownload: () => void;
};

/**
 * The system cuts a download off in the background, so this keeps the screen on while one runs,
 * and resumes one that was running when the app left the foreground.
 */
export function usePackDownload(): PackDownload {
  const { mediaStore } = useRuntime();
  const media = useStore(mediaStore);
  const [hasStarted, setHasStarted] = useState(false);
  useWakeLock('download', media.status === 'downloading');

  useEffect(() => {
    let wasInterrupted = false;
    function resumeIfInterrupted(): void {
      const { status, downloadPack } = mediaStore.getState();
      const isActive = AppState.currentState === 'active';
      if (status === 'downloading') {
        wasInterrupted ||= !isActive;
      } else if (wasInterrupted && isActive) {
        wasInterrupted = false;
        if (status === 'failed') void downloadPack();
      }
    }
    // The failure can arrive before or after the app returns.
    const subscription = AppState.addEventListener('change', resumeIfInterrupted);
    const unsubscribe = mediaStore.subscribe(resumeIfInterrupted);
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [mediaStore]);

  return {
    media,
    status: hasStarted ? media.status : 'idle',
    startDownload: () => {
      setHasStarted(true);
      void media.downloadPack();
    },
  };
}
