import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import type { ListPanelDealersData } from "./generated";
import {
  getDealerHomeOptions,
  getPanelTotalsOptions,
  listPanelDealersInfiniteOptions,
} from "./generated/@tanstack/react-query.gen";
import { metricsRefresh } from "./metrics";
import { cursorPagination, transientQuery } from "./queryClient";

export function useDealerHome(dealerId: string) {
  return useQuery({
    ...getDealerHomeOptions({ path: { dealer_id: dealerId } }),
    ...metricsRefresh,
  });
}

export function usePanelTotals(regionId: string | undefined) {
  return useQuery({ ...getPanelTotalsOptions({ query: { regionId } }), ...metricsRefresh });
}

export function usePanelDealers(query: NonNullable<ListPanelDealersData["query"]>) {
  return useInfiniteQuery({
    ...listPanelDealersInfiniteOptions({ query }),
    ...cursorPagination,
    ...metricsRefresh,
    ...(query.search ? { ...transientQuery, placeholderData: keepPreviousData } : {}),
  });
}
