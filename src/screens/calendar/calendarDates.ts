import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import type { LayoutRectangle } from "react-native";
import type { DateRange } from "../../api/calendar";
import { extractDate, shiftDate, toPhoneTime } from "../../utils/dates";

export const DAYS_PER_WEEK = 7;

export type CalendarView = "month" | "week";

export interface Point {
  x: number;
  y: number;
}

function toDateString(date: Date): string {
  return extractDate(toPhoneTime(date.getTime()));
}

/** The whole weeks, Monday to Sunday, that `view` shows around `localDate`. */
export function getVisibleRange(view: CalendarView, localDate: string): DateRange {
  const date = parseISO(localDate);
  return {
    startDate: toDateString(startOfISOWeek(view === "month" ? startOfMonth(date) : date)),
    endDate: toDateString(endOfISOWeek(view === "month" ? endOfMonth(date) : date)),
  };
}

export function listVisibleDates(view: CalendarView, localDate: string): string[] {
  const { startDate, endDate } = getVisibleRange(view, localDate);
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(
    toDateString,
  );
}

export function shiftPeriod(view: CalendarView, localDate: string, periodCount: number): string {
  return view === "month"
    ? toDateString(addMonths(parseISO(localDate), periodCount))
    : shiftDate(localDate, periodCount * DAYS_PER_WEEK);
}

/** The date under `point`, in a `grid` that lays out `dates` in equal cells, a week to a row. */
export function findDateAt(
  point: Point,
  grid: LayoutRectangle,
  dates: string[],
): string | undefined {
  const rowCount = dates.length / DAYS_PER_WEEK;
  const columnIndex = Math.floor(((point.x - grid.x) / grid.width) * DAYS_PER_WEEK);
  const rowIndex = Math.floor(((point.y - grid.y) / grid.height) * rowCount);
  const isWithinRow = columnIndex >= 0 && columnIndex < DAYS_PER_WEEK;
  return isWithinRow ? dates[rowIndex * DAYS_PER_WEEK + columnIndex] : undefined;
}
