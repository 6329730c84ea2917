import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatNumber } from '../domain/text';

/** "1 idea", "2 ideas", "1,200 words". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "just now", "5 min ago", "3 hours ago", "yesterday", "4 days ago", "9 Jan 2027". */
export function formatRelativeTime(time: number, currentTime: number): string {
  const minuteCount = differenceInMinutes(currentTime, time);
  const dayCount = differenceInCalendarDays(currentTime, time);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  if (dayCount === 0) {
    return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  }
  if (dayCount < 7) {
    return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
  }
  return format(time, 'd MMM yyyy');
}

/** "2:14". Rounds up, so that 0:00 shows only once the time is up. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "A", "A and B", "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatConjunction(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)]
    .filter(part => part !== '')
    .join(' and ');
}

/** "5 ideas · 2 min ago". Falsy parts are left out. */
export function joinDetails(
  parts: readonly (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
