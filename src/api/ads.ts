import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import {
  quoteAd,
  type AdDraft,
  type AdGroup,
  type GetAudienceEstimateData,
  type GetQuickAdSetupData,
} from "./generated";
import {
  createAdMutation,
  endAdMutation,
  getAdBudgetOptions,
  getAdOptions,
  getAudienceEstimateOptions,
  getQuickAdSetupOptions,
  listAdsInfiniteOptions,
  listPromotablePostsInfiniteOptions,
  pauseAdMutation,
  quoteAdBudgetOptions,
  resumeAdMutation,
  retryAdMutation,
  updateAdBudgetMutation,
} from "./generated/@tanstack/react-query.gen";
import { metricsRefresh } from "./metrics";
import { cursorPagination, transientQuery } from "./queryClient";

const QUOTE_STALE_TIME_MS = 5000;

const meta = { invalidates: ["ads", "approvals"] };
const inlineErrorMeta = { ...meta, hasInlineError: true };

export function useAds(group: AdGroup, regionId: string | undefined) {
  return useInfiniteQuery({
    ...listAdsInfiniteOptions({ query: { group, regionId } }),
    ...cursorPagination,
    ...metricsRefresh,
  });
}

export function useAd(adId: string) {
  return useQuery({ ...getAdOptions({ path: { ad_id: adId } }), ...metricsRefresh });
}

export function useAdBudget(regionId: string | undefined) {
  return useQuery({ ...getAdBudgetOptions({ query: { regionId } }), ...metricsRefresh });
}

/** The defaults depend on what is left of the cap, so each form loads its own. */
export function useQuickAdSetup(query: GetQuickAdSetupData["query"]) {
  return useQuery({ ...getQuickAdSetupOptions({ query }), ...transientQuery, gcTime: 0 });
}

export function usePromotablePosts() {
  return useInfiniteQuery({ ...listPromotablePostsInfiniteOptions(), ...cursorPagination });
}

export function useAudienceEstimate(query: GetAudienceEstimateData["query"]) {
  return useQuery({
    ...getAudienceEstimateOptions({ query }),
    ...transientQuery,
    placeholderData: keepPreviousData,
  });
}

function buildQuoteOptions(body: AdDraft) {
  return queryOptions({
    queryKey: [{ _id: "quoteAd", tags: ["ads", "brandRules"], body }],
    queryFn: async ({ signal }) => (await quoteAd({ body, signal, throwOnError: true })).data,
    ...transientQuery,
    staleTime: QUOTE_STALE_TIME_MS,
  });
}

export function useAdQuote(draft: AdDraft) {
  return useQuery({ ...buildQuoteOptions(draft), placeholderData: keepPreviousData });
}

/** Quotes a draft at once, for a step that must not advance on a debounced quote. */
export function useAdQuoteCheck() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draft: AdDraft) => queryClient.fetchQuery(buildQuoteOptions(draft)),
  });
}

export function useAdBudgetQuote(adId: string, dailyBudget: string | null) {
  return useQuery({
    ...quoteAdBudgetOptions({ path: { ad_id: adId }, query: { dailyBudget: dailyBudget ?? "" } }),
    ...transientQuery,
    enabled: dailyBudget !== null,
    placeholderData: keepPreviousData,
  });
}

export function useCreateAd() {
  return useMutation({ ...createAdMutation(), meta: inlineErrorMeta });
}

export function useUpdateAdBudget() {
  return useMutation({ ...updateAdBudgetMutation(), meta: inlineErrorMeta });
}

const COMMAND_MUTATIONS = {
  pause: pauseAdMutation,
  resume: resumeAdMutation,
  retry: retryAdMutation,
  end: endAdMutation,
  withdraw: endAdMutation,
};

export type AdCommand = keyof typeof COMMAND_MUTATIONS;

/** `onSuccess` also runs when a live update has unmounted the caller, unlike that of `mutate`. */
export function useAdCommand(command: AdCommand, onSuccess: () => void) {
  return useMutation({ ...COMMAND_MUTATIONS[command](), meta, onSuccess });
}
