import { dehydrate, QueryClient } from "@tanstack/react-query";
import { AxiosError, AxiosHeaders, type AxiosResponse } from "axios";
import { createCachePersister, MAX_CACHE_LENGTH } from "./cachePersister";
import { CACHE_MAX_AGE_MS } from "./queryClient";

async function persistAndRestore(queryClient: QueryClient) {
  const persister = createCachePersister("user-1");
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  await persister.persistClient({ timestamp: Date.now(), buster: "", clientState });
  return (await persister.restoreClient())?.clientState.queries;
}

async function createClientWithFailedRefetch(code: string): Promise<QueryClient> {
  const queryClient = new QueryClient();
  const config = { headers: new AxiosHeaders({ Authorization: "Bearer secret-token" }) };
  const error = new AxiosError("Failed", "", config, {}, { data: { code } } as AxiosResponse);
  queryClient.setQueryData(["ad"], "cached");
  await queryClient.prefetchQuery({ queryKey: ["ad"], queryFn: () => Promise.reject(error) });
  return queryClient;
}

test("the oldest query is dropped when the cache exceeds its limit", async () => {
  const queryClient = new QueryClient();
  const data = "x".repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(["older"], data, { updatedAt: Date.now() - 1000 });
  queryClient.setQueryData(["newer"], data);

  const queries = await persistAndRestore(queryClient);

  expect(queries?.map(({ queryKey }) => queryKey)).toEqual([["newer"]]);
});

test("a query older than the maximum age is dropped", async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["leads"], "cached", { updatedAt: Date.now() - CACHE_MAX_AGE_MS });

  expect(await persistAndRestore(queryClient)).toEqual([]);
});

test("a paged list keeps its first two pages", async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["ads"], { pages: ["a", "b", "c"], pageParams: [1, 2, 3] });

  const queries = await persistAndRestore(queryClient);

  expect(queries?.[0]?.state.data).toEqual({ pages: ["a", "b"], pageParams: [1, 2] });
});

test("a failed refetch stores its data without the session token", async () => {
  const queries = await persistAndRestore(await createClientWithFailedRefetch("internal_error"));

  expect(queries?.[0]?.state.data).toBe("cached");
  expect(JSON.stringify(queries)).not.toContain("secret-token");
});

test("a record that left the user's scope is not stored", async () => {
  expect(await persistAndRestore(await createClientWithFailedRefetch("forbidden"))).toEqual([]);
});
