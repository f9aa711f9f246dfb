import type { StackScreens } from "../../navigation/routes";

export type HomeRoutes = {
  DealerHome: { dealerId: string };
};

export const homeScreens: Partial<StackScreens<HomeRoutes>> = {};
