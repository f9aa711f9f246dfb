import { useProfile } from "../stores/session";
import { extractDate, getPhoneDate } from "../utils/dates";

const MS_PER_MINUTE = 60_000;

function getDateAtOffset(utcOffsetMinutes: number): string {
  return extractDate(new Date(Date.now() + utcOffsetMinutes * MS_PER_MINUTE).toISOString());
}

/** Today's date at the dealer, or in the organization's timezone for headquarters. */
export function useToday(): string {
  const { utcOffsetMinutes } = useProfile();
  // A profile that an earlier release stored has no offset until it is refetched.
  return typeof utcOffsetMinutes === "number" ? getDateAtOffset(utcOffsetMinutes) : getPhoneDate();
}
