import { keepPreviousData, useInfiniteQuery, useMutation } from "@tanstack/react-query";
import {
  listCapChangesInfiniteOptions,
  listDealerCapsInfiniteOptions,
  updateDealerCapsMutation,
} from "./generated/@tanstack/react-query.gen";
import { cursorPagination, transientQuery } from "./queryClient";

export function useDealerCaps(search: string, regionId: string | undefined) {
  return useInfiniteQuery({
    ...listDealerCapsInfiniteOptions({ query: { search, regionId } }),
    ...cursorPagination,
    ...(search !== "" && transientQuery),
    placeholderData: keepPreviousData,
  });
}

export function useCapChanges(dealerId: string) {
  const path = { dealer_id: dealerId };
  return useInfiniteQuery({
    ...listCapChangesInfiniteOptions({ path, query: { limit: 10 } }),
    ...cursorPagination,
    initialPageParam: { path },
  });
}

export function useUpdateCaps() {
  return useMutation({
    ...updateDealerCapsMutation(),
    meta: { invalidates: ["ads", "organization", "audit"], hasInlineError: true },
  });
}
