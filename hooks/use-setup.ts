import { useEffect, useState } from 'react';
import { usePackDownload } from '@/hooks/use-pack-download';
import { useSettings } from '@/hooks/use-runtime';
import type { MediaState } from '@/lib/media/store';

type Setup = {
  media: MediaState;
  hasRetryFailed: boolean;
  startDownload: () => void;
  finishSetup: () => void;
};

export function useSetup(): Setup {
  const { updateSettings } = useSettings();
  const { media, status, startDownload } = usePackDownload();
  const { checkManifest } = media;
  const [hasRetried, setHasRetried] = useState(false);

  useEffect(() => {
    void checkManifest();
  }, [checkManifest]);

  useEffect(() => {
    if (status === 'finished') updateSettings({ setupDone: true });
  }, [status, updateSettings]);

  return {
    media,
    hasRetryFailed: hasRetried && status === 'failed',
    startDownload: () => {
      setHasRetried(media.failure !== null);
      startDownload();
    },
    finishSetup: () => updateSettings({ setupDone: true }),
  };
}
