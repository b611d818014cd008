import { format } from 'date-fns/format';
import { padTwoDigits } from '@/lib/time/time-of-day';

export function roundToMinutes(seconds: number): number {
  return Math.round(seconds / 60);
}

/** 75 becomes "1:15". */
export function formatTimer(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
}

/** 840 becomes "14 min" and 7200 becomes "2 h 0 min". */
export function formatDuration(seconds: number): string {
  const minutes = roundToMinutes(seconds);
  if (minutes < 60) return `${minutes} min`;
  return `${formatInteger(Math.floor(minutes / 60))} h ${minutes % 60} min`;
}

/** For screen readers: 75 becomes "1 minute 15 seconds". */
export function describeDuration(seconds: number): string {
  const minutesText = formatCount(Math.floor(seconds / 60), 'minute');
  const secondsText = formatCount(seconds % 60, 'second');
  if (seconds < 60) return secondsText;
  return seconds % 60 === 0 ? minutesText : `${minutesText} ${secondsText}`;
}

export function formatInteger(value: number): string {
  return Math.round(value).toLocaleString('en-GB');
}

export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${pluralizeNoun(count, noun)}`;
}

export function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(1)} MB`;
}

/** `timestamp` is an ISO date and time; `pattern` is a date-fns format pattern. */
export function formatTimestamp(timestamp: string, pattern = 'd MMMM yyyy'): string {
  return format(timestamp, pattern);
}
