import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { AchievementGrid } from '@/components/achievements/achievement-grid';
import { BodySettings } from '@/components/profile/body-settings';
import { DataSettings } from '@/components/profile/data-settings';
import { ReminderSettings } from '@/components/profile/reminder-settings';
import { SoundSettings } from '@/components/profile/sound-settings';
import { TotalsGrid } from '@/components/profile/totals-grid';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useProgress, useToday } from '@/hooks/use-runtime';
import { calculateMetrics, listAchievements } from '@/lib/progress/achievements';
import { sumLogs } from '@/lib/progress/logs';

export function ProfileScreen(): ReactNode {
  const logs = useProgress((state) => state.logs);
  const days = useProgress((state) => state.progress.days);
  const unlocks = useProgress((state) => state.progress.achievements);
  const metrics = calculateMetrics(days, logs, useToday());
  return (
    <Screen bar="tabs">
      <Text role="heading" variant="screenTitle">
        Profile
      </Text>
      <TotalsGrid totals={sumLogs(logs)} streak={metrics.streak} />
      <AchievementGrid achievements={listAchievements(unlocks, metrics)} />
      <SoundSettings />
      <BodySettings />
      <ReminderSettings />
      <DataSettings />
      <Text variant="detail" color="foregroundTertiary" isCentered>
        Unfurl {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
