import type { ExportDetail, RankingEntry, Report, ReportTotals } from "../../src/api/generated";

function buildTotals(overrides: Partial<ReportTotals> = {}): ReportTotals {
  return {
    reach: 186420,
    impressions: 250000,
    engagements: 8762,
    engagementRate: 4.7,
    clicks: 912,
    spend: "14850.00",
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    scopeName: "Kadıköy Otomotiv",
    period: { startDate: "2026-12-14", endDate: "2027-01-12" },
    previousPeriod: { startDate: "2026-11-14", endDate: "2026-12-13" },
    hasActivity: true,
    totals: buildTotals(),
    previousTotals: buildTotals(),
    changes: { reach: 9.1, engagementRate: 0.3, spend: -2 },
    bucket: "day",
    availableBuckets: ["day", "week"],
    points: ["2026-12-14", "2026-12-15"].map((date, index) => ({
      startDate: date,
      endDate: date,
      current: buildTotals({ reach: 4000 + index * 1000 }),
      previous: buildTotals({ reach: null }),
    })),
    endsWithPartialBucket: false,
    topPosts: [],
    pulledAt: null,
    ...overrides,
  };
}

export function buildRankingEntry(overrides: Partial<RankingEntry> = {}): RankingEntry {
  return {
    id: "dealer-1",
    rank: 1,
    name: "Kadıköy Otomotiv",
    regionName: "Marmara",
    dealerCount: 1,
    isArchived: false,
    totals: buildTotals(),
    ...overrides,
  };
}

export function buildExport(overrides: Partial<ExportDetail> = {}): ExportDetail {
  return {
    id: "export-1",
    format: "pdf",
    status: "ready",
    progressPercentage: 100,
    fileName: "report.pdf",
    fileUrl: "/reports/exports/export-1/file",
    expiresAt: "2027-01-13T09:00:00Z",
    ...overrides,
  };
}
