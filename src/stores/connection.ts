import { create } from "zustand";

interface ConnectionState {
  isOnline: boolean;
  /** False after a request timed out or could not connect, until the next response. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  isServerReachable: true,
}));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
