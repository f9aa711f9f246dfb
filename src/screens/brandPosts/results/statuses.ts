import type { AdoptionStatus } from "../../../api/generated";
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

export const STATUSES = Object.keys(STATUS_TONES) as AdoptionStatus[];
