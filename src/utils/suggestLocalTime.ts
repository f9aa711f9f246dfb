import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { extractDate, shiftDate, toPhoneTime } from "./dates";

/** Tomorrow at 10:00, or a full hour later today if `lastDate` is before tomorrow. */
export function suggestLocalTime(lastDate: string | null = null): string {
  const tomorrow = shiftDate(extractDate(toPhoneTime(Date.now())), 1);
  return lastDate !== null && lastDate < tomorrow
    ? toPhoneTime(startOfHour(addHours(Date.now(), 2)).getTime())
    : `${tomorrow}T10:00:00`;
}
