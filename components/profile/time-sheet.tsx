import { type ReactNode, useState } from 'react';
import { OptionPicker } from '@/components/ui/option-picker';
import { PickerSheet } from '@/components/ui/picker-sheet';
import {
  formatHour,
  padTwoDigits,
  parseTimeOfDay,
  serializeTimeOfDay,
} from '@/lib/time/time-of-day';

const MINUTE_OPTIONS = Array.from({ length: 60 }, (_, value) => ({
  value,
  label: padTwoDigits(value),
}));

type Props = { time: string; uses24HourFormat: boolean; onDone: (time: string) => void };

export function TimeSheet({ time, uses24HourFormat, onDone }: Props): ReactNode {
  const [hour, setHour] = useState(parseTimeOfDay(time).hour);
  const [minute, setMinute] = useState(parseTimeOfDay(time).minute);
  // AM and PM are part of the hour, because three pickers are too narrow to read on Android.
  const hourOptions = Array.from({ length: 24 }, (_, value) => ({
    value,
    label: formatHour(value, uses24HourFormat),
  }));

  return (
    <PickerSheet title="Reminder time" onDone={() => onDone(serializeTimeOfDay({ hour, minute }))}>
      <OptionPicker label="Hour" options={hourOptions} value={hour} onChange={setHour} />
      <OptionPicker label="Minute" options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
    </PickerSheet>
  );
}
