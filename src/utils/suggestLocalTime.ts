import { extractDate, extractTime, shiftDate } from "./dates";

const LEAD_HOURS = 2;
const HOURS_PER_DAY = 24;

/** 10:00 on the day after `currentLocalTime`, or later on the same day if that is `lastDate`. */
export function suggestLocalTime(currentLocalTime: string, lastDate: string | null = null): string {
  const today = extractDate(currentLocalTime);
  if (lastDate === null || lastDate > today) {
    return `${shiftDate(today, 1)}T10:00:00`;
  }
  const hour = parseInt(extractTime(currentLocalTime), 10) + LEAD_HOURS;
  return `${today}T${hour < HOURS_PER_DAY ? `${String(hour).padStart(2, "0")}:00` : "23:59"}:00`;
}
