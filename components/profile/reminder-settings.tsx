import { type ReactNode, useState } from 'react';
import { ReminderProblem } from '@/components/profile/reminder-problem';
import { TimeSheet } from '@/components/profile/time-sheet';
import { WeekdayField } from '@/components/profile/weekday-field';
import { ActionRow } from '@/components/ui/action-row';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCalendar, useReminderState, useSettings } from '@/hooks/use-runtime';
import { formatTimeOfDay } from '@/lib/time/time-of-day';

export function ReminderSettings(): ReactNode {
  const { reminderOn, reminderTime, reminderDays } = useSettings().settings;
  const { changeReminders } = useReminderState();
  const uses24HourFormat = useCalendar((state) => state.uses24HourFormat);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  function saveTime(time: string): void {
    setIsTimeSheetOpen(false);
    void changeReminders({ reminderTime: time });
  }

  return (
    <Section title="Reminders">
      <ListCard>
        <SwitchRow
          label="Remind me to practise"
          value={reminderOn}
          onChange={(isOn) => changeReminders({ reminderOn: isOn })}
        />
        {reminderOn && (
          <ActionRow
            label="Time"
            value={formatTimeOfDay(reminderTime, uses24HourFormat)}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )}
        {reminderOn && (
          <WeekdayField
            weekdays={reminderDays}
            onChange={(weekdays) => changeReminders({ reminderDays: weekdays })}
          />
        )}
      </ListCard>
      <ReminderProblem />
      {isTimeSheetOpen && (
        <TimeSheet time={reminderTime} uses24HourFormat={uses24HourFormat} onDone={saveTime} />
      )}
    </Section>
  );
}
