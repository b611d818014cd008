import { type ReactNode, useState } from 'react';
import { LogList } from '@/components/reports/log-list';
import { MinutesChart } from '@/components/reports/minutes-chart';
import { WeekInsights } from '@/components/reports/week-insights';
import { WeekTotalsCard } from '@/components/reports/week-totals-card';
import type { WeekReport } from '@/lib/reports/week-report';
import type { LocalDate } from '@/lib/time/local-date';

type Props = {
  report: WeekReport;
  /** Replaces everything below the chart. */
  emptyMessage: ReactNode;
};

export function WeekReportView({ report, emptyMessage }: Props): ReactNode {
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const logList = (
    <LogList
      logs={report.logs}
      selectedDate={selectedDate}
      onClearSelection={() => setSelectedDate(null)}
    />
  );
  return (
    <>
      <MinutesChart days={report.days} selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      {emptyMessage || (
        <>
          {/* A filtered list moves up, so that the tapped bar and its sessions share the screen. */}
          {selectedDate && logList}
          <WeekTotalsCard totals={report.totals} change={report.change} />
          <WeekInsights report={report} />
          {!selectedDate && logList}
        </>
      )}
    </>
  );
}
