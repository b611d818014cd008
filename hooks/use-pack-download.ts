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
    let wasDownloading = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      const { status, downloadPack } = mediaStore.getState();
      if (appState === 'active' && wasDownloading && status === 'failed') void downloadPack();
      if (appState !== 'inactive') wasDownloading = status === 'downloading';
    });
    return () => subscription.remove();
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
