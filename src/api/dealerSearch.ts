import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { searchDealersInfiniteOptions } from "./generated/@tanstack/react-query.gen";
import { cursorPagination, transientQuery } from "./queryClient";

export function useDealerSearch(search: string, regionId: string | undefined) {
  return useInfiniteQuery({
    ...searchDealersInfiniteOptions({ query: { search, regionId } }),
    ...cursorPagination,
    ...transientQuery,
    placeholderData: keepPreviousData,
  });
}
