import type { ReactNode } from 'react';
import { RedownloadRow } from '@/components/profile/redownload-row';
import { ResetRow } from '@/components/profile/reset-row';
import { RestoreSheet } from '@/components/profile/restore-sheet';
import { ActionRow } from '@/components/ui/action-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useBackup } from '@/hooks/use-backup';

export function DataSettings(): ReactNode {
  const { restorePlan, failure, saveBackup, pickBackup, restoreBackup, clearResult } = useBackup();
  return (
    <Section title="Your data" detail="Stays on this phone">
      <ListCard>
        <RedownloadRow />
        <ActionRow label="Save a backup" onPress={saveBackup} />
        <ActionRow label="Restore from a backup" onPress={pickBackup} />
        <ResetRow />
      </ListCard>
      {restorePlan && (
        <RestoreSheet
          backup={restorePlan.backup}
          onConfirm={() => {
            restoreBackup(restorePlan);
            showToast('Backup restored', 'checkmark-circle');
          }}
          onClose={clearResult}
        />
      )}
      {failure && (
        <Sheet {...failure} onDismiss={clearResult}>
          <Button label="OK" onPress={clearResult} />
        </Sheet>
      )}
    </Section>
  );
}
