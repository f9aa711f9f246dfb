import type { ContentSummary } from "../../src/api/generated";
import { buildDealer } from "./profiles";

export function buildContentSummary(overrides: Partial<ContentSummary> = {}): ContentSummary {
  return {
    id: "content-1",
    version: 1,
    dealer: buildDealer(),
    format: "post",
    platforms: ["facebook", "instagram"],
    state: "scheduled",
    title: "Yeni SUV showroomda",
    thumbnailUrl: null,
    publishNow: false,
    scheduledTime: {
      instant: "2027-01-12T09:30:00Z",
      localTime: "2027-01-12T12:30:00",
      timezone: "Europe/Istanbul",
    },
    brandPostId: null,
    ...overrides,
  };
}
