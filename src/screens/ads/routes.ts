import type { StackScreens } from "../../navigation/routes";

export type AdRoutes = {
  QuickAd: { contentId?: string } | undefined;
  AdDetail: { adId: string };
  BudgetCaps: undefined;
};

export const adScreens: Partial<StackScreens<AdRoutes>> = {};
