import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { useRuntime, useSettings } from '@/hooks/use-runtime';
import { formatCount, formatDuration } from '@/lib/format';
import { getPractisedDates } from '@/lib/progress/streaks';
import { findLongestDay, findMostWorkedArea } from '@/lib/reports/insights';
import type { WeekReport } from '@/lib/reports/week-report';
import { formatLocalDate } from '@/lib/time/local-date';

type InsightProps = { icon: IconName; color?: ColorName; label: string; value: string };

function Insight({ icon, color = 'primaryText', label, value }: InsightProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <ListRow
        leading={<Icon name={icon} size={22} color={color} />}
        label={label}
        value={<Text variant="label">{value}</Text>}
      />
    </View>
  );
}

type Props = { report: WeekReport };

export function WeekInsights({ report }: Props): ReactNode {
  const { bestStreak } = useSettings().settings;
  const mostWorkedArea = findMostWorkedArea(report.logs, useRuntime().services.program);
  const longestDay = findLongestDay(report.days);
  return (
    <ListCard>
      <Insight
        icon="flame"
        color="highlight"
        label="Best streak"
        value={formatCount(bestStreak, 'day')}
      />
      <Insight
        icon="calendar"
        label="Days practised"
        value={`${getPractisedDates(report.logs).size} of 7`}
      />
      {longestDay.activeSec > 0 && (
        <Insight
          icon="trending-up"
          label="Longest day"
          value={`${formatLocalDate(longestDay.date, 'EEEE')}, ${formatDuration(longestDay.activeSec)}`}
        />
      )}
      {mostWorkedArea && <Insight icon="body" label="Most worked" value={mostWorkedArea} />}
    </ListCard>
  );
}
