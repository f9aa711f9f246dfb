import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from "@tanstack/react-query";
import type { ApprovalPage, ListApprovalsData } from "./generated";
import {
  countPendingApprovalsOptions,
  decideApprovalMutation,
  decideApprovalsMutation,
  listApprovalsInfiniteOptions,
  listApprovalsInfiniteQueryKey,
} from "./generated/@tanstack/react-query.gen";
import { cursorPagination } from "./queryClient";

/** The server's limit for one bulk decision. */
export const MAX_SELECTION_COUNT = 100;

const decisionMeta = { invalidates: ["approvals", "content", "ads"], hasInlineError: true };

export function useApprovals(query: ListApprovalsData["query"] & { decided: boolean }) {
  return useInfiniteQuery({ ...listApprovalsInfiniteOptions({ query }), ...cursorPagination });
}

export function usePendingApprovalCounts(regionId: string | undefined) {
  return useQuery(countPendingApprovalsOptions({ query: { regionId } }));
}

/** Refetching a long queue takes a request per page, so decided entries leave the cache first. */
function useRemoveFromQueue(): (approvalIds: string[]) => void {
  const queryClient = useQueryClient();
  return (approvalIds) =>
    queryClient.setQueriesData<InfiniteData<ApprovalPage>>(
      { queryKey: listApprovalsInfiniteQueryKey({ query: { decided: false } }) },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.filter((entry) => !approvalIds.includes(entry.id)),
          })),
        },
    );
}

export function useDecideApproval() {
  const removeFromQueue = useRemoveFromQueue();
  return useMutation({
    ...decideApprovalMutation(),
    meta: decisionMeta,
    onSuccess: (entry) => removeFromQueue([entry.id]),
  });
}

export function useDecideApprovals() {
  const removeFromQueue = useRemoveFromQueue();
  return useMutation({
    ...decideApprovalsMutation(),
    meta: decisionMeta,
    onSuccess: ({ results }) =>
      removeFromQueue(results.filter(({ error }) => !error).map(({ approvalId }) => approvalId)),
  });
}
