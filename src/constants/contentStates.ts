import type { Tone } from "./theme";

export const CONTENT_STATE_TONES = {
  draft: "neutral",
  pending: "warning",
  approved: "accepted",
  rejected: "error",
  scheduled: "info",
  publishing: "progress",
  published: "success",
  failed: "error",
} as const satisfies Record<string, Tone>;
