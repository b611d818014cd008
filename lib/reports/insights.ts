import { getExercise } from '@/lib/program/catalogue';
import type { BodyArea } from '@/lib/program/exercise';
import { sumDurationSec } from '@/lib/program/sections';
import type { ProgramSource } from '@/lib/program/types';
import type { SessionLog } from '@/lib/progress/schema';
import type { DayActivity } from '@/lib/reports/week-report';

/** The earliest day wins a tie. */
export function findLongestDay(days: DayActivity[]): DayActivity {
  return days.reduce((longest, day) => (day.activeSec > longest.activeSec ? day : longest));
}

/** A log records no steps, so its time is spread over the poses of its day in proportion. */
export function findMostWorkedArea(logs: SessionLog[], program: ProgramSource): BodyArea | null {
  const secondsByArea = new Map<BodyArea, number>();
  for (const log of logs.filter(({ activeSec }) => activeSec > 0)) {
    const { steps } = program.getDay(log.dayIndex, 'standard');
    const practisedFraction = log.activeSec / sumDurationSec(steps);
    for (const { kind, exerciseId, durationSec } of steps) {
      if (kind !== 'pose' || exerciseId === null) continue;
      for (const area of getExercise(exerciseId).bodyAreas) {
        secondsByArea.set(area, (secondsByArea.get(area) ?? 0) + durationSec * practisedFraction);
      }
    }
  }
  const rankedAreas = [...secondsByArea].sort(([, first], [, second]) => second - first);
  return rankedAreas.length > 0 ? rankedAreas[0][0] : null;
}
