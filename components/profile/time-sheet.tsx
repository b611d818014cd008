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

/** Each value is the period's first hour. */
const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

type Props = { time: string; uses24HourFormat: boolean; onDone: (time: string) => void };

export function TimeSheet({ time, uses24HourFormat, onDone }: Props): ReactNode {
  const [hour, setHour] = useState(parseTimeOfDay(time).hour);
  const [minute, setMinute] = useState(parseTimeOfDay(time).minute);
  const firstHour = uses24HourFormat || hour < 12 ? 0 : 12;
  const hourOptions = Array.from({ length: uses24HourFormat ? 24 : 12 }, (_, offset) => ({
    value: firstHour + offset,
    label: formatHour(firstHour + offset, uses24HourFormat),
  }));

  return (
    <PickerSheet title="Reminder time" onDone={() => onDone(serializeTimeOfDay({ hour, minute }))}>
      <OptionPicker label="Hour" options={hourOptions} value={hour} onChange={setHour} />
      <OptionPicker label="Minute" options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
      {!uses24HourFormat && (
        <OptionPicker
          label="AM or PM"
          options={PERIOD_OPTIONS}
          value={firstHour}
          onChange={(value) => setHour(value + (hour % 12))}
        />
      )}
    </PickerSheet>
  );
}
