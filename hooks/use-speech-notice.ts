import { useEffect, useState } from 'react';
import { usePlayer } from '@/hooks/use-player';
import { useSettings } from '@/hooks/use-runtime';

export type SpeechNotice = { isVisible: boolean; dismissNotice: () => void };

/** The notice appears in the first visit that needs a voice and finds none, and never again. */
export function useSpeechNotice(): SpeechNotice {
  const { settings, updateSettings } = useSettings();
  const [isDismissed, setIsDismissed] = useState(settings.speechNoticeShown);
  const isVoiceMissing = usePlayer((state) => !state.isMuted && !state.isSpeechAvailable);
  const isVisible = isVoiceMissing && !isDismissed;

  useEffect(() => {
    if (isVisible) updateSettings({ speechNoticeShown: true });
  }, [isVisible, updateSettings]);

  return { isVisible, dismissNotice: () => setIsDismissed(true) };
}
