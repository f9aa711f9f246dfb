import type { Ad, AdBudget, AdQuote, MediaFile, QuickAdSetup } from "../../src/api/generated";
import { buildDealer } from "./profiles";

const media: MediaFile = {
  id: "media-1",
  kind: "image",
  url: "http://api.example.com/media/1/image.jpg",
  thumbnailUrl: "http://api.example.com/media/1/thumbnail.jpg",
  width: 1080,
  height: 1080,
  durationSeconds: null,
  sizeBytes: 20000,
};
const title = "Yeni SUV showroomda";
const settings = {
  objective: "traffic",
  destinationUrl: "https://kadikoy.example.com",
  isFinancingOffer: false,
  radiusKm: 15,
  ageMin: 25,
  ageMax: 54,
  dailyBudget: "100.00",
  endDate: "2027-01-19",
} as const;

export function buildAd(overrides: Partial<Ad> = {}): Ad {
  return {
    ...settings,
    id: "ad-1",
    version: 3,
    dealer: buildDealer(),
    contentItemId: null,
    title,
    text: title,
    media,
    privacyPolicyUrl: null,
    startDate: "2027-01-10",
    totalBudget: "1000.00",
    requestedDailyBudget: null,
    requestedTotalBudget: null,
    state: "active",
    pauseReason: null,
    problem: null,
    isInMetaReview: false,
    isStopping: false,
    isSettling: false,
    canRetry: false,
    spend: "250.00",
    reach: 2000,
    impressions: 3000,
    engagements: 80,
    clicks: 50,
    leadCount: 0,
    costPerLead: null,
    resultsUpdatedAt: null,
    ...overrides,
  };
}

export function buildAdBudget(): AdBudget {
  return {
    month: "2027-01-01",
    cap: "5000.00",
    spent: "250.00",
    reserved: "750.00",
    left: "4000.00",
    dealerCount: 1,
    overCapDealerCount: 0,
  };
}

export function buildAdQuote(overrides: Partial<AdQuote> = {}): AdQuote {
  return {
    startDate: "2027-01-10",
    dayCount: 10,
    totalBudget: "1000.00",
    leftAfter: "3000.00",
    requiresApproval: false,
    fieldErrors: [],
    largestBudget: null,
    destinationUrl: null,
    privacyPolicyUrl: null,
    ...overrides,
  };
}

export function buildQuickAdSetup(overrides: Partial<QuickAdSetup> = {}): QuickAdSetup {
  return {
    ...settings,
    blocker: null,
    limits: {
      minRadiusKm: 1,
      maxRadiusKm: 80,
      minFinancingRadiusKm: 15,
      minAge: 18,
      maxAge: 65,
      minDailyBudget: "50.00",
      today: "2027-01-10",
      lastEndDate: "2027-04-09",
    },
    post: { id: "content-1", title, text: title, media },
    media: null,
    text: "",
    privacyPolicyUrl: "",
    ...overrides,
  };
}
