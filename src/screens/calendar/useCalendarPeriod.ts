import { useState } from "react";
import { useToday } from "../../hooks/useToday";
import { getVisibleRange, shiftPeriod, type CalendarView } from "./calendarDates";

/** The month view lists one day. The week view lists the week until one of its days is pressed. */
export function useCalendarPeriod() {
  const today = useToday();
  const [view, setView] = useState<CalendarView>("month");
  const [anchorDate, setAnchorDate] = useState(today);
  const [isWeekDaySelected, setIsWeekDaySelected] = useState(false);
  const selectedDate = view === "month" || isWeekDaySelected ? anchorDate : undefined;

  function showDate(date: string): void {
    setAnchorDate(date);
    setIsWeekDaySelected(false);
  }

  return {
    today,
    view,
    anchorDate,
    selectedDate,
    monthRange: getVisibleRange("month", anchorDate),
    listRange: selectedDate
      ? { startDate: selectedDate, endDate: selectedDate }
      : getVisibleRange("week", anchorDate),
    showDate,
    shiftPeriod: (periodCount: number) => showDate(shiftPeriod(view, anchorDate, periodCount)),
    setView(nextView: CalendarView): void {
      setView(nextView);
      setIsWeekDaySelected(false);
    },
    selectDate(date: string): void {
      setAnchorDate(date);
      setIsWeekDaySelected(date !== selectedDate);
    },
  };
}
