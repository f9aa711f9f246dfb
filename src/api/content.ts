import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { validateContent, type ContentFields, type ListContentData } from "./generated";
import {
  deleteContentMutation,
  duplicateContentMutation,
  getContentLimitsOptions,
  getContentOptions,
  listContentInfiniteOptions,
  publishContentNowMutation,
  rescheduleContentMutation,
  resolvePublicationMutation,
  retryContentMutation,
  withdrawContentMutation,
} from "./generated/@tanstack/react-query.gen";
import { cursorPagination, transientQuery, type MutationMeta } from "./queryClient";

export const contentMutationMeta: MutationMeta = { invalidates: ["content", "approvals"] };

export function useContentLimits() {
  return useQuery(getContentLimitsOptions());
}

export function useContent(contentId: string) {
  return useQuery(getContentOptions({ path: { content_id: contentId } }));
}

export function useContentList(query: ListContentData["query"]) {
  return useInfiniteQuery({ ...listContentInfiniteOptions({ query }), ...cursorPagination });
}

/** The caller debounces `body`. The previous result stays available until the next one arrives. */
export function useContentValidation(body: ContentFields) {
  return useQuery({
    queryKey: [{ _id: "validateContent", tags: ["brandRules", "socialAccounts"], body }],
    queryFn: async ({ signal }) =>
      (await validateContent({ body, signal, throwOnError: true })).data,
    ...transientQuery,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useWithdrawContent() {
  return useMutation({ ...withdrawContentMutation(), meta: contentMutationMeta });
}

export function useRescheduleContent({ hasInlineError = false } = {}) {
  return useMutation({
    ...rescheduleContentMutation(),
    meta: { ...contentMutationMeta, hasInlineError },
  });
}

export function usePublishContentNow() {
  return useMutation({ ...publishContentNowMutation(), meta: contentMutationMeta });
}

export function useDuplicateContent() {
  return useMutation({ ...duplicateContentMutation(), meta: contentMutationMeta });
}

export function useDeleteContent() {
  return useMutation({ ...deleteContentMutation(), meta: contentMutationMeta });
}

export function useRetryContent() {
  return useMutation({ ...retryContentMutation(), meta: contentMutationMeta });
}

export function useResolvePublication() {
  return useMutation({ ...resolvePublicationMutation(), meta: contentMutationMeta });
}
