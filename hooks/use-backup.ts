import { useRef, useState } from 'react';
import { useRuntime } from '@/hooks/use-runtime';
import { applyRestore, prepareRestore, shareBackup } from '@/lib/backup/actions';
import { BACKUP_REFUSALS, BackupError } from '@/lib/backup/backup-format';
import type { RestorePlan } from '@/lib/backup/restore-plan';

type BackupControls = {
  /** The restore that awaits the user's confirmation. */
  restorePlan: RestorePlan | null;
  failure: { title: string; message: string } | null;
  saveBackup: () => void;
  pickBackup: () => void;
  restoreBackup: (plan: RestorePlan) => void;
  clearResult: () => void;
};

export function useBackup(): BackupControls {
  const runtime = useRuntime();
  const [restorePlan, setRestorePlan] = useState<RestorePlan | null>(null);
  const [failure, setFailure] = useState<BackupControls['failure']>(null);
  const isSystemSheetOpen = useRef(false);

  /** The system shows one share sheet or file picker at a time. */
  function runExclusively(task: () => Promise<void>): void {
    if (isSystemSheetOpen.current) return;
    isSystemSheetOpen.current = true;
    void task().finally(() => {
      isSystemSheetOpen.current = false;
    });
  }

  function handleSaveError(): void {
    setFailure({
      title: 'The backup wasn’t saved',
      message: 'Check that your phone has free space, then try again.',
    });
  }

  function handleRestoreError(error: unknown): void {
    const refusal = error instanceof BackupError ? error.refusal : 'unreadable';
    setFailure({ title: 'Nothing was restored', message: BACKUP_REFUSALS[refusal] });
  }

  return {
    restorePlan,
    failure,
    saveBackup: () => runExclusively(() => shareBackup(runtime).catch(handleSaveError)),
    pickBackup: () =>
      runExclusively(() => prepareRestore(runtime).then(setRestorePlan, handleRestoreError)),
    restoreBackup: (plan) => void applyRestore(runtime, plan),
    clearResult: () => {
      setRestorePlan(null);
      setFailure(null);
    },
  };
}
