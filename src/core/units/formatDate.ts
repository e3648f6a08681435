import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameISOWeek } from "date-fns/isSameISOWeek";
import { isSameYear } from "date-fns/isSameYear";

/** Formats as "9 Jan 2027". */
export function formatDate(timestamp: number): string {
  return format(timestamp, "d MMM yyyy");
}

/** Formats as "Today, 10:12", "Yesterday", "6 Jan" or "18 Dec 2026". */
export function formatEditTime(timestamp: number, now: number): string {
  const ageInDays = differenceInCalendarDays(now, timestamp);
  if (ageInDays === 0) return `Today, ${format(timestamp, "HH:mm")}`;
  if (ageInDays === 1) return "Yesterday";
  return isSameYear(timestamp, now)
    ? format(timestamp, "d MMM")
    : formatDate(timestamp);
}

/** Names the list section of `timestamp`: "This week", "March" or "December 2026". */
export function formatPeriod(timestamp: number, now: number): string {
  if (isSameISOWeek(timestamp, now)) return "This week";
  return format(timestamp, isSameYear(timestamp, now) ? "MMMM" : "MMMM yyyy");
}
