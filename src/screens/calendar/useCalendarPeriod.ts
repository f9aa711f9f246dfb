import { useState } from "react";
import { getToday, getVisibleRange, shiftPeriod, type CalendarView } from "./calendarDates";

/** The month view lists one day. The week view lists the week until one of its days is pressed. */
export function useCalendarPeriod() {
  const [view, setView] = useState<CalendarView>("month");
  const [anchorDate, setAnchorDate] = useState(getToday);
  const [isWeekNarrowed, setIsWeekNarrowed] = useState(false);
  const selectedDate = view === "month" || isWeekNarrowed ? anchorDate : undefined;

  function showDate(date: string): void {
    setAnchorDate(date);
    setIsWeekNarrowed(false);
  }

  return {
    view,
    anchorDate,
    selectedDate,
    monthRange: getVisibleRange("month", anchorDate),
    listRange: selectedDate
      ? { startDate: selectedDate, endDate: selectedDate }
      : getVisibleRange("week", anchorDate),
    showDate,
    shift: (periodCount: number) => showDate(shiftPeriod(view, anchorDate, periodCount)),
    setView(nextView: CalendarView): void {
      setView(nextView);
      setIsWeekNarrowed(false);
    },
    selectDate(date: string): void {
      setAnchorDate(date);
      setIsWeekNarrowed(date !== selectedDate);
    },
  };
}
