// The props that the phone and browser versions of the date field share.
import type { CalendarDate } from '../domain/calendarDate';
import type { FieldFrameProps } from './FieldFrame';

export interface DateFieldProps extends FieldFrameProps {
  /** Empty when no date is set. */
  value: CalendarDate;
  maxDate?: CalendarDate;
  onChange(date: CalendarDate): void;
  /** Calls `onChange` only for a finished edit. A browser otherwise reports each typed digit. */
  isCommitted?: boolean;
}
