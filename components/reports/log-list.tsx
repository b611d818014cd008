import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useDay } from '@/hooks/use-day';
import { formatDuration, formatInteger } from '@/lib/format';
import type { SessionLog } from '@/lib/progress/schema';
import { formatLocalDate, type LocalDate } from '@/lib/time/local-date';

function LogRow({ log }: { log: SessionLog }): ReactNode {
  const day = useDay(log.dayIndex);
  const details = [
    formatLocalDate(log.localDate, 'EEEE'),
    log.activeSec < 60 ? `${log.activeSec} s` : formatDuration(log.activeSec),
    log.completed ? `${formatInteger(log.calories)} kcal` : 'Part session',
  ];
  return (
    <View accessible role="listitem">
      <ListRow
        leading={
          log.completed ? (
            <Icon name="checkmark-circle" size={22} color="positive" />
          ) : (
            <Icon name="pause-circle-outline" size={22} color="foregroundTertiary" />
          )
        }
        label={`Day ${day.index} · ${day.title}`}
        detail={details.join(' · ')}
      />
    </View>
  );
}

type Props = { logs: SessionLog[]; selectedDate: LocalDate | null; onClearSelection: () => void };

export function LogList({ logs, selectedDate, onClearSelection }: Props): ReactNode {
  const visibleLogs = selectedDate ? logs.filter((log) => log.localDate === selectedDate) : logs;
  return (
    <Section
      title={selectedDate ? `Sessions on ${formatLocalDate(selectedDate, 'EEEE')}` : 'Sessions'}
    >
      <ListCard>
        {visibleLogs.map((log) => (
          <LogRow key={log.id} log={log} />
        ))}
        {visibleLogs.length === 0 && (
          <ListRow
            leading={<Icon name="moon" size={22} color="primaryText" />}
            label={selectedDate ? 'A day of rest' : 'A week of rest'}
            detail="Your mat is ready whenever you are."
          />
        )}
      </ListCard>
      {selectedDate && (
        <Button variant="plain" label="Show the whole week" onPress={onClearSelection} />
      )}
    </Section>
  );
}
