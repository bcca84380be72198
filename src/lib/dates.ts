import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { plural } from './plural';

/** An ISO time, a calendar date such as `2026-05-11`, or milliseconds since 1970. */
export type Moment = string | number;

/** `parseISO` puts a calendar date at local midnight; `new Date` would shift it with the zone. */
function toDate(moment: Moment) {
  return typeof moment === 'string' ? parseISO(moment) : new Date(moment);
}

/** 11 May 2026 */
export function formatDate(moment: Moment) {
  return format(toDate(moment), 'd MMM yyyy');
}

/** 14:05 */
export function formatTime(moment: Moment) {
  return format(toDate(moment), 'HH:mm');
}

/** 11 May 2026, 14:05 */
export function formatDateTime(moment: Moment) {
  return `${formatDate(moment)}, ${formatTime(moment)}`;
}

/** A heading for a day: Today, Yesterday or Mon 11 May 2026. */
export function formatDay(moment: Moment, now: number) {
  const daysAgo = differenceInCalendarDays(now, toDate(moment));
  return ['Today', 'Yesterday'][daysAgo] ?? format(toDate(moment), 'EEE d MMM yyyy');
}

/** Ends a sentence such as "Updated …". A phone whose clock is behind reads "just now". */
export function formatAgo(moment: Moment, now: number) {
  const minutes = differenceInMinutes(now, toDate(moment));
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const days = differenceInCalendarDays(now, toDate(moment));
  if (days === 0 || minutes < 12 * 60) return `${plural(Math.floor(minutes / 60), 'hour')} ago`;
  if (days === 1) return 'yesterday';
  return days < 7 ? `${days} days ago` : formatDate(moment);
}
