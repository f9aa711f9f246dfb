import type { OwnDealer, Profile } from "../../src/api/generated";

export function buildDealer(overrides: Partial<OwnDealer> = {}): OwnDealer {
  return {
    id: "dealer-1",
    name: "Kadıköy Otomotiv",
    regionId: "region-1",
    timezone: "Europe/Istanbul",
    requiresApproval: true,
    latitude: 40.99,
    longitude: 29.03,
    website: "https://kadikoy.example.com",
    ...overrides,
  };
}

export function buildDealerProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: "user-1",
    email: "deniz@example.com",
    name: "Deniz Kaya",
    role: "dealer",
    language: "en",
    organization: {
      id: "organization-1",
      name: "Anadolu Motor",
      currency: "TRY",
      timezone: "Europe/Istanbul",
    },
    dealer: buildDealer(),
    regions: [],
    utcOffsetMinutes: 180,
    ...overrides,
  };
}

export function buildManagerProfile(overrides: Partial<Profile> = {}): Profile {
  const regions = [
    { id: "region-1", name: "Marmara" },
    { id: "region-2", name: "Ege" },
  ];
  return buildDealerProfile({
    id: "user-2",
    role: "hq_manager",
    dealer: null,
    regions,
    ...overrides,
  });
}
