import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePlayback, usePlayer } from '@/hooks/use-player';
import { getCurrentStep } from '@/lib/player/selectors';
import { getStepUtterance } from '@/lib/program/speech';
import type { Step } from '@/lib/program/types';

/** Announces each step to screen readers, unless the Speaker is saying the same words. */
export function useStepAnnouncement(): void {
  const step = usePlayback(getCurrentStep);
  const isSpeechDisabled = usePlayer((state) => state.isMuted || !state.isSpeechAvailable);
  const announceStep = useEffectEvent((startedStep: Step) => {
    if (isSpeechDisabled) AccessibilityInfo.announceForAccessibility(getStepUtterance(startedStep));
  });
  useEffect(() => announceStep(step), [step]);
}
