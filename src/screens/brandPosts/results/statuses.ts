import type { AdoptionStatus, BrandPostSummary } from "../../../api/generated";
import type { Tone } from "../../../constants/theme";

/** In display order. */
export const STATUS_TONES: Record<AdoptionStatus, Tone> = {
  published: "success",
  scheduled: "info",
  pending: "warning",
  failed: "error",
  unused: "neutral",
  skipped: "warning",
  cancelled: "neutral",
};

/** The statuses that at least one dealer has. */
export function listUsedStatuses({ counts }: Pick<BrandPostSummary, "counts">): AdoptionStatus[] {
  return (Object.keys(STATUS_TONES) as AdoptionStatus[]).filter((status) => counts[status] > 0);
}
