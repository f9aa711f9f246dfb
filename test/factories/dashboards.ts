import type { DealerAccounts, DealerHome } from "../../src/api/generated";
import { buildDealer } from "./profiles";

export function buildDealerAccounts(overrides: Partial<DealerAccounts> = {}): DealerAccounts {
  const page = {
    id: "account-1",
    platform: "facebook",
    externalId: "1",
    displayName: "Kadıköy Otomotiv",
    status: "connected",
    tokenExpiresAt: null,
  } as const;
  return {
    status: "connected",
    accounts: overrides.status === "not_connected" ? [] : [page],
    adAccount: null,
    daysUntilExpiry: null,
    unavailableFeatures: [],
    ...overrides,
  };
}

export function buildDealerHome(overrides: Partial<DealerHome> = {}): DealerHome {
  return {
    dealer: buildDealer(),
    today: "2027-01-12",
    accounts: buildDealerAccounts(),
    reach: { total: null, dailyValues: [], changePercentage: null, pulledAt: null },
    budget: { cap: "20000.00", spent: "6150.00", reserved: "6450.00", left: "7400.00" },
    pendingCount: 3,
    hasContent: true,
    todayItems: { items: [], totalCount: 0 },
    actionItems: { items: [], totalCount: 0 },
    ...overrides,
  };
}
