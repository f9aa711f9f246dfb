import { useProfile } from "../stores/session";
import { extractDate, toOffsetTime, toPhoneTime } from "../utils/dates";

function getLocalTime(utcOffsetMinutes: number | null | undefined): string {
  // A profile that an earlier release stored has no offset until it is refetched.
  return typeof utcOffsetMinutes === "number"
    ? toOffsetTime(Date.now(), utcOffsetMinutes)
    : toPhoneTime(Date.now());
}

/** The wall-clock time at the dealer, or in the organization's timezone for headquarters. */
export function useLocalTime(): string {
  return getLocalTime(useProfile().utcOffsetMinutes);
}

export function useToday(): string {
  return extractDate(useLocalTime());
}
