import { useState } from "react";
import { useIsOnline } from "../stores/connection";

/** Pull-to-refresh state. Background refetches do not show the spinner. */
export function useRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();
  function onRefresh(): void {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }
  // An offline refetch stays paused until the phone reconnects.
  return { refreshing: refreshing && isOnline, onRefresh };
}
