import type { ReactNode } from 'react';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Backup } from '@/lib/backup/backup-format';
import { formatCount, formatDuration, formatTimestamp } from '@/lib/format';
import { getCurrentCycle, getNextDayIndex } from '@/lib/progress/cycle';
import { sumLogs } from '@/lib/progress/logs';

type Props = { backup: Backup; onConfirm: () => void; onClose: () => void };

export function RestoreSheet({ backup, onConfirm, onClose }: Props): ReactNode {
  const { cycles, days } = backup.progress;
  const { sessionCount, activeSec } = sumLogs(backup.logs);
  const contents = {
    Saved: formatTimestamp(backup.createdAt),
    Journey: `Cycle ${getCurrentCycle(cycles).number}, Day ${getNextDayIndex(days)}`,
    History: `${formatCount(sessionCount, 'session')}, ${formatDuration(activeSec)}`,
  };
  return (
    <ConfirmationSheet
      title="Restore this backup?"
      message="Your place in the journey and your settings come from the backup. Sessions and achievements on this phone are kept."
      confirmLabel="Restore"
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ListCard>
        {Object.entries(contents).map(([label, value]) => (
          <ListRow key={label} label={label} value={<Text variant="label">{value}</Text>} />
        ))}
      </ListCard>
    </ConfirmationSheet>
  );
}
