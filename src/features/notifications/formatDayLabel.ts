import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { formatDate } from '../../core/dates';

/** Returns "Today", "Yesterday" or "Friday, Jan 8", in the phone's time zone. */
export function formatDayLabel(time: number): string {
  if (isToday(time)) {
    return 'Today';
  }
  return isYesterday(time) ? 'Yesterday' : `${format(time, 'EEEE')}, ${formatDate(time)}`;
}
