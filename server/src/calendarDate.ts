const DAY = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** "2026-05-11" is "11 May 2026", in whatever zone the server runs. */
export function writeCalendarDate(date: string) {
  return DAY.format(new Date(date));
}
