import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useSessionStore } from "../stores/session";
import { createCachePersister } from "./cachePersister";
import { CACHE_MAX_AGE_MS, createQueryClient } from "./queryClient";

interface Props {
  userId: string;
  children: ReactNode;
}

/** One persisted cache per user. Render it with `key={userId}`. */
export function QueryProvider({ userId, children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() => createCachePersister(userId));

  useEffect(
    () => () => {
      if (useSessionStore.getState().session?.profile.id !== userId) {
        queryClient.clear();
        // The empty state also replaces a throttled write that is still waiting.
        const clientState = { queries: [], mutations: [] };
        void persister.persistClient({ timestamp: 0, buster: "", clientState });
      }
    },
    [persister, queryClient, userId],
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: CACHE_MAX_AGE_MS,
        // Cached responses follow the API types of the release that stored them.
        buster: Constants.expoConfig?.version,
        dehydrateOptions: {
          // A query whose last refetch failed still has data worth keeping.
          shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
