import { lightFormat } from 'date-fns/lightFormat';

/** The date in the phone's time zone, as `2027-02-02`. */
export function formatCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
