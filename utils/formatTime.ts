import { format, isThisYear, isToday, isYesterday } from 'date-fns';

/** Returns "Today", "Yesterday", "Mar 4" or, for another year, "Mar 4, 2026". */
export function formatDay(time: string | Date): string {
  if (isToday(time)) return 'Today';
  if (isYesterday(time)) return 'Yesterday';
  return format(time, isThisYear(time) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "Mar 4, 2027 at 2:05 PM". */
export function formatDateTime(time: string | Date): string {
  return format(time, "MMM d, yyyy 'at' h:mm a");
}

/** Returns "01:12". Minutes go past 59, as a 90-minute limit is easier to follow that way. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  const parts = [Math.floor(wholeSeconds / 60), wholeSeconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
