import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { previewBrandPost, type AdoptionStatus, type BrandPostPreviewRequest } from "./generated";
import {
  cancelBrandPostMutation,
  draftOfferMutation,
  getBrandPostOptions,
  getOfferOptions,
  listBrandPostResultsInfiniteOptions,
  listBrandPostsInfiniteOptions,
  listOffersInfiniteOptions,
  previewBrandPostMutation,
  retryBrandPostMutation,
  sendBrandPostMutation,
  submitOfferMutation,
} from "./generated/@tanstack/react-query.gen";
import { metricsRefresh } from "./metrics";
import { cursorPagination, transientQuery } from "./queryClient";

const invalidates = ["brandPosts", "content", "approvals"];

export interface BrandPostScope {
  path: { brand_post_id: string };
  query: { regionId?: string };
}

export function useBrandPosts(regionId: string | undefined) {
  return useInfiniteQuery({
    ...listBrandPostsInfiniteOptions({ query: { regionId } }),
    ...cursorPagination,
  });
}

export function useBrandPost(scope: BrandPostScope) {
  return useQuery({ ...getBrandPostOptions(scope), ...metricsRefresh });
}

export function useDealerResults({ path, query }: BrandPostScope, status?: AdoptionStatus) {
  return useInfiniteQuery({
    ...listBrandPostResultsInfiniteOptions({ path, query: { ...query, status } }),
    ...cursorPagination,
    ...metricsRefresh,
    initialPageParam: { path },
  });
}

/** The previous result stays available until the next one arrives. */
export function useBrandPostPreview(body: BrandPostPreviewRequest) {
  const tags = ["organization", "socialAccounts", "brandRules"];
  return useQuery({
    queryKey: [{ _id: "previewBrandPost", tags, body }],
    queryFn: async ({ signal }) =>
      (await previewBrandPost({ body, signal, throwOnError: true })).data,
    ...transientQuery,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useValidateBrandPost() {
  return useMutation({ ...previewBrandPostMutation(), meta: { hasInlineError: true } });
}

export function useSendBrandPost() {
  return useMutation({ ...sendBrandPostMutation(), meta: { invalidates, hasInlineError: true } });
}

export function useRetryBrandPost() {
  return useMutation({ ...retryBrandPostMutation(), meta: { invalidates } });
}

/** `onSuccess` also runs when a live update has unmounted the caller, unlike that of `mutate`. */
export function useCancelBrandPost(onSuccess: () => void) {
  return useMutation({ ...cancelBrandPostMutation(), meta: { invalidates }, onSuccess });
}

export function useOffers(query: { unused?: boolean }) {
  return useInfiniteQuery({ ...listOffersInfiniteOptions({ query }), ...cursorPagination });
}

export function useOffer(brandPostId: string) {
  return useQuery(getOfferOptions({ path: { brand_post_id: brandPostId } }));
}

export function useDraftOffer() {
  return useMutation({ ...draftOfferMutation(), meta: { invalidates } });
}

export function useSubmitOffer() {
  return useMutation({ ...submitOfferMutation(), meta: { invalidates, hasInlineError: true } });
}
