import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

/** Returns "Dec 12", with the year when it is not the current one. */
export function formatDate(date: Date | number): string {
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "3:20 PM". */
export function formatTime(date: Date | number): string {
  return format(date, 'h:mm a');
}

/** Returns "Jan 10, 9:41 AM". */
export function formatDateTime(date: Date | number): string {
  return `${formatDate(date)}, ${formatTime(date)}`;
}
