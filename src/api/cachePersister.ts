import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState } from "@tanstack/react-query";
import type { PersistedClient, Persister } from "@tanstack/react-query-persist-client";
import { isAccessLost } from "./errors";
import { CACHE_MAX_AGE_MS } from "./queryClient";

// Android cannot read a row above 2 MB, and drafts share the 6 MB database. A UTF-16 code unit
// takes at most three bytes in UTF-8.
export const MAX_CACHE_LENGTH = 600_000;
const MAX_PAGE_COUNT = 2;

type DehydratedQuery = DehydratedState["queries"][number];

function trimPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
}

/** Errors are dropped because an axios error serializes its request, with the bearer token. */
function buildStoredQuery({ state, ...query }: DehydratedQuery): DehydratedQuery {
  const data = trimPages(state.data);
  return {
    ...query,
    state: { ...state, data, status: "success", error: null, fetchFailureReason: null },
  };
}

/** Keeps the most recently fetched queries that fit in MAX_CACHE_LENGTH. */
function serializeCache({ clientState, ...client }: PersistedClient): string {
  const candidates = clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < CACHE_MAX_AGE_MS)
    .filter(({ state }) => !isAccessLost(state.error))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(buildStoredQuery);

  const queries: DehydratedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length < remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createCachePersister(userId: string): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `vitrin.cache.${userId}`,
    serialize: serializeCache,
  });
}
