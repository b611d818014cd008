import type { ReactNode } from 'react';
import { HomeHeader } from '@/components/journey/home-header';
import { JourneyLegend } from '@/components/journey/journey-legend';
import { JourneyMap } from '@/components/journey/journey-map';
import { NextDayCard } from '@/components/journey/next-day-card';
import { ThumbnailCard } from '@/components/program/thumbnail-card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { useDay } from '@/hooks/use-day';
import { useCalendar, useProgress, useToday } from '@/hooks/use-runtime';
import {
  countCompletedDays,
  getCurrentCycle,
  getNextDayIndex,
  getResumeFraction,
} from '@/lib/progress/cycle';
import { getCurrentStreak, hasPractisedOn } from '@/lib/progress/streaks';
import { getGreeting } from '@/lib/time/time-of-day';
import type { TabScreenProps } from '@/navigation/types';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const today = useToday();
  const greeting = useCalendar((state) => getGreeting(state.time));
  const cycle = useProgress((state) => getCurrentCycle(state.progress.cycles));
  const days = useProgress((state) => state.progress.days);
  const logs = useProgress((state) => state.logs);
  const nextDayIndex = getNextDayIndex(days);
  const nextDay = useDay(nextDayIndex);
  const resumeFraction = getResumeFraction(days[nextDayIndex - 1], nextDay.steps);

  function openDay(dayIndex: number): void {
    if (dayIndex > nextDayIndex) showToast(`Finish Day ${nextDayIndex} first`, 'lock-closed');
    else navigation.navigate('DayDetail', { dayIndex });
  }

  return (
    <Screen bar="tabs">
      <HomeHeader
        cycleNumber={cycle.number}
        greeting={greeting}
        streak={getCurrentStreak(logs, today)}
      />
      <NextDayCard
        day={nextDay}
        resumeFraction={resumeFraction}
        hasPractisedToday={hasPractisedOn(logs, today)}
        onContinue={() => openDay(nextDayIndex)}
      />
      <Section title="Your journey" detail={`${countCompletedDays(days)} of ${days.length} days`}>
        <JourneyMap days={days} resumeFraction={resumeFraction ?? 0} onSelectDay={openDay} />
        <JourneyLegend />
      </Section>
      <ThumbnailCard
        posterKey="tree_right"
        title="Pose library"
        subtitle="How to do every pose"
        onPress={() => navigation.navigate('PoseLibrary')}
      />
    </Screen>
  );
}
