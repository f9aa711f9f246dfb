import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import {
  listLeadsInfiniteOptions,
  updateLeadMutation,
} from "./generated/@tanstack/react-query.gen";
import { cursorPagination, transientQuery } from "./queryClient";

/** Transient, so that no contact details outlive the retention period on a phone. */
export function useLeads(adId: string) {
  const path = { ad_id: adId };
  return useInfiniteQuery({
    ...listLeadsInfiniteOptions({ path }),
    ...cursorPagination,
    initialPageParam: { path },
    ...transientQuery,
  });
}

export function useUpdateLead() {
  return useMutation({ ...updateLeadMutation(), meta: { invalidates: ["leads"] } });
}
