import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import {
  getAdPauseProgressOptions,
  listActiveSuspensionsOptions,
  listPastSuspensionsInfiniteOptions,
  resumePublishingMutation,
  suspendPublishingMutation,
} from "./generated/@tanstack/react-query.gen";
import { cursorPagination } from "./queryClient";

const invalidates = ["suspensions", "ads", "audit"];

export function useActiveSuspensions(query: { regionId?: string; dealerId?: string }) {
  return useQuery(listActiveSuspensionsOptions({ query }));
}

export function usePastSuspensions() {
  return useInfiniteQuery({ ...listPastSuspensionsInfiniteOptions(), ...cursorPagination });
}

export function useAdSuspensionProgress() {
  return useQuery({ ...getAdPauseProgressOptions(), staleTime: 0 });
}

export function useSuspendPublishing() {
  return useMutation({
    ...suspendPublishingMutation(),
    meta: { invalidates, hasInlineError: true },
  });
}

/** `onSuccess` also runs when a live update has unmounted the caller, unlike that of `mutate`. */
export function useResumePublishing(onSuccess: () => void) {
  return useMutation({ ...resumePublishingMutation(), meta: { invalidates }, onSuccess });
}
