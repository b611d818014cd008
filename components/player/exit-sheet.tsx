import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { usePlayback, usePlayer } from '@/hooks/use-player';
import { findExerciseStep } from '@/lib/player/selectors';

type Props = { onClose: () => void };

export function ExitSheet({ onClose }: Props): ReactNode {
  const isReplay = usePlayer((state) => state.isReplay);
  const resumePlayback = usePlayer((state) => state.resumePlayback);
  const exitVisit = usePlayer((state) => state.exitVisit);
  const resumeStep = usePlayback(
    ({ steps, stepIndex }) => findExerciseStep(steps, stepIndex) ?? steps[stepIndex],
  );

  function keepPractising(): void {
    onClose();
    resumePlayback();
  }

  const message = isReplay
    ? 'Your time is saved, and this day stays completed.'
    : `Your place is saved. You can pick up at ${resumeStep.name} whenever you like.`;
  return (
    <Sheet allowsLandscape title="Leave this session?" message={message} onDismiss={onClose}>
      <Button label="Keep practising" onPress={keepPractising} />
      <Button label="Save and leave" variant="plain" onPress={exitVisit} />
    </Sheet>
  );
}
