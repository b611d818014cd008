import { type ReactNode, useState } from 'react';
import { WeekReportView } from '@/components/reports/week-report-view';
import { WeekSelector } from '@/components/reports/week-selector';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useProgress, useToday } from '@/hooks/use-runtime';
import { buildWeekReport, getFirstWeekStart } from '@/lib/reports/week-report';
import { getWeekStart, type LocalDate } from '@/lib/time/local-date';
import type { TabScreenProps } from '@/navigation/types';

export function ReportsScreen({ navigation }: TabScreenProps<'Reports'>): ReactNode {
  const today = useToday();
  const logs = useProgress((state) => state.logs);
  // Null follows the current week, also when a new one begins.
  const [pastWeekStart, setPastWeekStart] = useState<LocalDate | null>(null);
  const currentWeekStart = getWeekStart(today);
  const weekStart = pastWeekStart ?? currentWeekStart;

  const emptyMessage = logs.length === 0 && (
    <MessageBlock
      icon="bar-chart-outline"
      title="Complete your first session to see reports"
      action={{
        label: 'Go to Day 1',
        onPress: () => navigation.navigate('DayDetail', { dayIndex: 1 }),
      }}
    />
  );
  return (
    <Screen bar="tabs">
      <Text role="heading" variant="screenTitle">
        Reports
      </Text>
      <WeekSelector
        weekStart={weekStart}
        firstWeekStart={getFirstWeekStart(logs, today)}
        today={today}
        onChange={(date) => setPastWeekStart(date < currentWeekStart ? date : null)}
      />
      <WeekReportView
        key={weekStart}
        report={buildWeekReport(logs, weekStart)}
        emptyMessage={emptyMessage}
      />
    </Screen>
  );
}
