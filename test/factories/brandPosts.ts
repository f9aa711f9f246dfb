import type { BrandPostDetail, OfferDetail, SuspensionSummary } from "../../src/api/generated";

function buildHeader() {
  return {
    id: "post-1",
    title: "Kış bakımı",
    distribution: "offer",
    format: "post",
    platforms: ["facebook"],
    thumbnailUrl: "https://example.com/thumbnail.jpg",
    localTime: null,
    expiresOn: null,
    createdAt: "2027-01-08T09:00:00Z",
    media: [],
  } satisfies Partial<OfferDetail>;
}

export function buildOffer(overrides: Partial<OfferDetail> = {}): OfferDetail {
  return {
    ...buildHeader(),
    caption: "Kış bakımı için Kadıköy Otomotiv",
    contentState: null,
    content: null,
    blocker: null,
    isUnused: true,
    ...overrides,
  };
}

export function buildBrandPost(overrides: Partial<BrandPostDetail> = {}): BrandPostDetail {
  return {
    ...buildHeader(),
    caption: "Kış bakımı için {name}",
    authorName: "Selin Aydın",
    hasEnded: false,
    canCancel: true,
    counts: {
      total: 6,
      published: 3,
      scheduled: 0,
      pending: 0,
      failed: 2,
      unused: 1,
      skipped: 0,
      cancelled: 0,
    },
    metrics: { reach: 0, impressions: 0, engagements: 0, clicks: 0, engagementRate: null },
    ...overrides,
  };
}

export function buildSuspension(overrides: Partial<SuspensionSummary> = {}): SuspensionSummary {
  return {
    id: "suspension-1",
    region: null,
    reason: "National mourning",
    authorName: "Selin Aydın",
    createdAt: "2027-01-08T09:00:00Z",
    resumedAt: null,
    canResume: false,
    ...overrides,
  };
}
