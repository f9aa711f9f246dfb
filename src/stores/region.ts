import { create } from "zustand";
import type { RegionSummary } from "../api/generated";
import { useProfile } from "./session";

const useRegionStore = create<{ regionId?: string }>(() => ({}));

export function selectRegion(regionId: string | undefined): void {
  useRegionStore.setState({ regionId });
}

/** The region that scopes headquarters screens. Undefined means the user's whole scope. */
export function useSelectedRegion(): RegionSummary | undefined {
  const regionId = useRegionStore((state) => state.regionId);
  return useProfile().regions.find((region) => region.id === regionId);
}
