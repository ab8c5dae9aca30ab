// Calendar dates as `YYYY-MM-DD`: the same day in every time zone, and sortable as strings.

export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the day on which `time` falls in the device's time zone. */
export function toCalendarDate(time: Date): CalendarDate {
  return [time.getFullYear(), time.getMonth() + 1, time.getDate()].map(padTwoDigits).join('-');
}

export function isCalendarDate(text: string): boolean {
  if (!/^(19|[2-9]\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const day = Number(text.slice(8));
  return day <= 28 || addDays(`${text.slice(0, 8)}01`, day - 1) === text;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Returns the message for a `date` on which a trade cannot have happened, or undefined. */
export function checkTradeDate(date: string, today: CalendarDate): string | undefined {
  if (!isCalendarDate(date)) return 'Enter a full date.';
  return date > today ? 'The date cannot be in the future.' : undefined;
}

/** Formats `YYYY-MM`, or the month of a date, as `Jan 2027`. */
export function formatMonth(month: string): string {
  return `${MONTH_NAMES[Number(month.slice(5, 7)) - 1]} ${month.slice(0, 4)}`;
}

/** Formats a date as `8 Jan 2027`, which is unambiguous in every country. */
export function formatDate(date: CalendarDate): string {
  return `${Number(date.slice(8, 10))} ${formatMonth(date)}`;
}

export function formatTimeOfDay(time: Date): string {
  return [time.getHours(), time.getMinutes()].map(padTwoDigits).join(':');
}
