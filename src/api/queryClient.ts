import { MutationCache, QueryClient } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { showError } from "./errors";

export interface MutationMeta extends Record<string, unknown> {
  /** Resources, as the OpenAPI tags name them, to refetch when the mutation settles. */
  invalidates?: string[];
  /** The screen displays the error itself, so no snackbar appears. */
  hasInlineError?: boolean;
}

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: MutationMeta;
    queryMeta: { isTransient?: boolean };
  }
}

/** What a list needs of an infinite query. A list that arrives whole omits the paging members. */
export interface PagedQuery<Item> {
  data: { pages: { items: Item[] }[] } | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch(): Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

export const cursorPagination = {
  initialPageParam: {},
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** For search results and validations: kept briefly, and never written to the phone's storage. */
export const transientQuery = { gcTime: 60_000, meta: { isTransient: true } };

export function invalidateResources(queryClient: QueryClient, resources: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => {
      const { tags = [] } = queryKey[0] as { tags?: string[] };
      return tags.some((tag) => resources.includes(tag));
    },
  });
}

function shouldRetry(failureCount: number, error: Error): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return failureCount < 1 && status !== undefined && status >= 500;
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_MAX_AGE_MS, retry: shouldRetry },
      // A paused mutation would submit or spend later, without the user present.
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.hasInlineError) {
          showError(error);
        }
      },
      // Also after a failure: a 409 means that the cached record is out of date.
      onSettled: (_data, _error, _variables, _context, mutation) =>
        void invalidateResources(queryClient, mutation.meta?.invalidates ?? []),
    }),
  });
  return queryClient;
}
