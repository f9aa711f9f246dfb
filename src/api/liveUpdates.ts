import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../services/AppServices";
import { useSession } from "../stores/session";
import { invalidateResources } from "./queryClient";

// A network-wide post causes thousands of events within seconds.
const REFETCH_INTERVAL_MS = 1000;

export function useLiveUpdates(): void {
  const { pushGateway } = useServices();
  const { token } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    const changedResources = new Set<string>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refetchChangedResources(): void {
      timer = undefined;
      if (changedResources.size > 0) {
        void invalidateResources(queryClient, [...changedResources]);
        changedResources.clear();
        timer = setTimeout(refetchChangedResources, REFETCH_INTERVAL_MS);
      }
    }

    const unsubscribe = pushGateway.onMessage((message) => {
      if (message.kind === "connected") {
        void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
        return;
      }
      const resources = message.kind === "change" ? message.resources : ["notifications"];
      resources.forEach((resource) => changedResources.add(resource));
      if (timer === undefined) {
        refetchChangedResources();
      }
    });
    const unregister = pushGateway.register(token);
    return () => {
      clearTimeout(timer);
      unsubscribe();
      unregister();
    };
  }, [pushGateway, queryClient, token]);
}
