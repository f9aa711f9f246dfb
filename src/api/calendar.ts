import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { extractDate } from "../utils/dates";
import type { ContentSummary, GetCalendarData } from "./generated";
import {
  getCalendarOptions,
  listCalendarItemsInfiniteOptions,
} from "./generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "./queryClient";

type CalendarQuery = GetCalendarData["query"];
export type DateRange = Pick<CalendarQuery, "startDate" | "endDate">;

function isInRange({ scheduledTime }: ContentSummary, { startDate, endDate }: DateRange): boolean {
  const date = extractDate(scheduledTime?.localTime ?? "");
  return startDate <= date && date <= endDate;
}

/**
 * The markers of `monthQuery` and the items of `listRange`, which lies within it.
 * A small month arrives with all its items, so its days need no further request.
 */
export function useCalendar(monthQuery: CalendarQuery, listRange: DateRange) {
  const month = useQuery(getCalendarOptions({ query: monthQuery }));
  const isPaged = month.data?.items === null;
  const query = { ...monthQuery, ...listRange };
  const pages = useInfiniteQuery({
    ...listCalendarItemsInfiniteOptions({ query }),
    ...cursorPagination,
    initialPageParam: { query },
    enabled: isPaged,
  });
  const items = month.data?.items?.filter((item) => isInRange(item, listRange));
  const list: PagedQuery<ContentSummary> = isPaged
    ? { ...pages, refetch: () => Promise.all([month.refetch(), pages.refetch()]) }
    : { ...month, data: items && { pages: [{ items }] } };
  return { days: month.data?.days ?? [], list };
}
