import type { StackScreens } from "../../navigation/routes";
import { AdDetailScreen } from "./AdDetailScreen";
import { BudgetCapsScreen } from "./caps/BudgetCapsScreen";
import { QuickAdScreen } from "./quickAd/QuickAdScreen";

export type AdRoutes = {
  QuickAd: { contentId?: string; sourceAdId?: string } | undefined;
  AdDetail: { adId: string };
  BudgetCaps: undefined;
};

export const adScreens: StackScreens<AdRoutes> = {
  QuickAd: { component: QuickAdScreen, path: "quick-ad", isModal: true },
  AdDetail: { component: AdDetailScreen, path: "ads/:adId" },
  BudgetCaps: { component: BudgetCapsScreen, path: "budget-caps" },
};
