import { useEffect, useState } from 'react';
import { useMedia } from '@/hooks/use-runtime';

export type VerifiedClip = {
  /** Null while the file is being verified, and if it is unavailable. */
  uri: string | null;
  isUnavailable: boolean;
  reportPlaybackError: () => void;
};

/** Verifies the file of `videoKey` before it plays. */
export function useClip(videoKey: string | null): VerifiedClip {
  const resolveClipUri = useMedia((state) => state.resolveClipUri);
  const [result, setResult] = useState<{ videoKey: string | null; uri: string | null }>();

  useEffect(() => {
    if (videoKey === null) return;
    let isCurrent = true;
    void resolveClipUri(videoKey).then((uri) => {
      if (isCurrent) setResult({ videoKey, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [resolveClipUri, videoKey]);

  const isResolved = result?.videoKey === videoKey;
  return {
    uri: isResolved ? result.uri : null,
    isUnavailable: isResolved && result.uri === null,
    reportPlaybackError: () => setResult({ videoKey, uri: null }),
  };
}
