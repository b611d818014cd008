import { type ReactNode, useState } from 'react';
import { ActionRow } from '@/components/ui/action-row';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { showToast } from '@/components/ui/toast';
import { useProgress } from '@/hooks/use-runtime';

export function ResetRow(): ReactNode {
  const resetCycle = useProgress((state) => state.resetCycle);
  const [isConfirming, setIsConfirming] = useState(false);

  function resetProgress(): void {
    resetCycle();
    showToast('A new cycle has begun', 'refresh');
  }

  return (
    <>
      <ActionRow isDestructive label="Reset progress" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title="Start again from Day 1?"
          message="Your journey map is cleared and a new cycle begins. Your sessions, totals, streaks and achievements are kept."
          confirmLabel="Reset"
          onConfirm={resetProgress}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
