export type TimeOfDay = { hour: number; minute: number };

/** `time` is HH:mm. */
export function parseTimeOfDay(time: string): TimeOfDay {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function formatHour(hour: number, uses24HourFormat: boolean): string {
  return uses24HourFormat ? padTwoDigits(hour) : String(hour % 12 || 12);
}

export function formatTimeOfDay(time: string, uses24HourFormat: boolean): string {
  if (uses24HourFormat) return time;
  const { hour, minute } = parseTimeOfDay(time);
  return `${formatHour(hour, false)}:${padTwoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function getGreeting(time: string): string {
  const { hour } = parseTimeOfDay(time);
  if (hour >= 18 || hour < 4) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}
