import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import type { ZonedTime } from "../api/generated";
import { useProfile } from "../stores/session";
import * as dates from "../utils/dates";
import * as numbers from "../utils/numbers";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function formatDuration(t: TFunction, minutes: number): string {
  if (minutes < MINUTES_PER_HOUR) {
    return t("time.minutes", { count: minutes });
  }
  return minutes < MINUTES_PER_DAY
    ? t("time.hours", { count: Math.floor(minutes / MINUTES_PER_HOUR) })
    : t("time.days", { count: Math.floor(minutes / MINUTES_PER_DAY) });
}

function formatAge(t: TFunction, instant: string): string {
  const minutes = differenceInMinutes(Date.now(), instant);
  return minutes < 1 ? t("time.justNow") : t("time.ago", { duration: formatDuration(t, minutes) });
}

/** The dealer's clock time, with the timezone's city when the phone's clock differs. */
function formatZonedClock({ instant, localTime, timezone }: ZonedTime, language: string): string {
  const time = dates.extractTime(localTime);
  return dates.toPhoneTime(instant) === localTime
    ? time
    : `${time} (${dates.getTimezoneCity(timezone, language)})`;
}

/** Formatters for the user's language and the organization's currency. Null formats as "—". */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { currency } = useProfile().organization;
  const formatDate = (localDate: string, style: dates.DateStyle = "short") =>
    dates.formatDate(localDate, style, language);

  return {
    formatNumber: (value: numbers.NumericValue) => numbers.formatNumber(value, language),
    formatCompactNumber: (value: numbers.NumericValue) =>
      numbers.formatCompactNumber(value, language),
    formatPercent: (value: numbers.NumericValue) => numbers.formatPercent(value, language),
    formatMoney: (value: numbers.NumericValue) =>
      numbers.prefixCurrency(numbers.formatAmount(value, language), currency),
    formatCompactMoney: (value: numbers.NumericValue) =>
      numbers.prefixCurrency(numbers.formatCompactNumber(value, language), currency),
    formatDate,
    formatZonedClock: (time: ZonedTime) => formatZonedClock(time, language),
    formatZonedTime: (time: ZonedTime) =>
      `${formatDate(time.localTime)} ${formatZonedClock(time, language)}`,
    /** Date and time on the phone's clock. */
    formatInstant: (instant: string) => {
      const phoneTime = dates.toPhoneTime(instant);
      return `${formatDate(phoneTime)} ${dates.extractTime(phoneTime)}`;
    },
    formatDuration: (minutes: number) => formatDuration(t, minutes),
    formatAge: (instant: string) => formatAge(t, instant),
  };
}
