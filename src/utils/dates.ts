import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { parseISO } from "date-fns/parseISO";

const MS_PER_MINUTE = 60_000;

const DATE_PATTERNS = {
  day: "d",
  short: "d MMM",
  medium: "d MMM yyyy",
  month: "LLLL yyyy",
  shortMonth: "LLL ’yy",
  monthName: "LLLL",
  weekday: "EEE",
};

export type DateStyle = keyof typeof DATE_PATTERNS | "full";

/** `localDate` is "2027-01-12", or a local time that starts with it. */
export function formatDate(localDate: string, style: DateStyle, language: string): string {
  const isTurkish = language === "tr";
  const fullPattern = isTurkish ? "d MMMM EEEE" : "EEEE d MMMM";
  const text = format(
    parseISO(extractDate(localDate)),
    style === "full" ? fullPattern : DATE_PATTERNS[style],
    {
      locale: isTurkish ? tr : enGB,
    },
  );
  // date-fns abbreviates Cumartesi as "Cts". The phone's own calendar (CLDR) uses "Cmt".
  return text.replace("Cts", "Cmt");
}

export function extractDate(localTime: string): string {
  return localTime.slice(0, 10);
}

export function extractTime(localTime: string): string {
  return localTime.slice(11, 16);
}

export function shiftDate(localDate: string, dayCount: number): string {
  return format(addDays(parseISO(localDate), dayCount), "yyyy-MM-dd");
}

/** The phone's wall-clock time at an instant. */
export function toPhoneTime(instant: string | number): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm:ss");
}

/** The wall-clock time at an instant, in a timezone that is `utcOffsetMinutes` ahead of UTC. */
export function toOffsetTime(instant: number, utcOffsetMinutes: number): string {
  return new Date(instant + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
}

const TURKISH_CITY_NAMES: Record<string, string> = {
  "Asia/Baku": "Bakü",
  "Asia/Famagusta": "Gazimağusa",
  "Asia/Istanbul": "İstanbul",
  "Asia/Nicosia": "Lefkoşa",
  "Europe/Istanbul": "İstanbul",
  "Europe/London": "Londra",
};

/** "America/New_York" gives "New York". */
export function getTimezoneCity(timezone: string, language: string): string {
  const turkishName = language === "tr" ? TURKISH_CITY_NAMES[timezone] : undefined;
  return turkishName ?? timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function getPhoneDate(): string {
  return extractDate(toPhoneTime(Date.now()));
}
