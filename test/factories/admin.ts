import type { AdminDealer, AdminUser, ImportPreview, Profile } from "../../src/api/generated";
import { buildManagerProfile } from "./profiles";

export function buildAdminProfile(): Profile {
  return buildManagerProfile({ role: "hq_admin" });
}

export function buildAdminDealer(overrides: Partial<AdminDealer> = {}): AdminDealer {
  return {
    id: "dealer-1",
    version: 3,
    name: "Kadıköy Otomotiv",
    region: { id: "region-1", name: "Marmara" },
    sector: "automotive",
    latitude: 40.99,
    longitude: 29.03,
    timezone: "Europe/Istanbul",
    requiresApproval: true,
    monthlyAdCap: "20000.00",
    city: "İstanbul",
    phone: null,
    website: null,
    isBeingRemoved: false,
    ...overrides,
  };
}

export function buildAdminUser(overrides: Partial<AdminUser> = {}): AdminUser {
  return {
    id: "user-3",
    version: 1,
    name: "Selin Aydın",
    email: "selin@example.com",
    role: "hq_admin",
    language: "tr",
    active: true,
    dealer: null,
    regions: [],
    invitationStatus: "sent",
    ...overrides,
  };
}

export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    digest: "digest-1",
    counts: {
      createdRegionCount: 0,
      createdDealerCount: 1,
      updatedDealerCount: 0,
      createdUserCount: 0,
      updatedUserCount: 0,
    },
    creations: [{ row: 2, subject: "dealer", name: "Bornova Oto", values: {}, previousValues: {} }],
    updates: [],
    errorCount: 0,
    errors: [],
    ignoredColumns: [],
    ...overrides,
  };
}
