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

function convertTo12Hour(hour: number): { displayHour: number; period: string } {
  return { displayHour: hour % 12 || 12, period: hour < 12 ? 'AM' : 'PM' };
}

export function formatHour(hour: number, uses24HourFormat: boolean): string {
  const { displayHour, period } = convertTo12Hour(hour);
  return uses24HourFormat ? padTwoDigits(hour) : `${displayHour} ${period}`;
}

export function formatTimeOfDay(time: string, uses24HourFormat: boolean): string {
  const { hour, minute } = parseTimeOfDay(time);
  const { displayHour, period } = convertTo12Hour(hour);
  return uses24HourFormat ? time : `${displayHour}:${padTwoDigits(minute)} ${period}`;
}

export function getGreeting(time: string): string {
  const { hour } = parseTimeOfDay(time);
  if (hour >= 18 || hour < 4) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}
