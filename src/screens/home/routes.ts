import type { StackScreens } from "../../navigation/routes";
import { DealerHomeScreen } from "./DealerHomeScreen";

export type HomeRoutes = {
  DealerHome: { dealerId: string };
};

export const homeScreens: StackScreens<HomeRoutes> = {
  DealerHome: { component: DealerHomeScreen, path: "dealers/:dealerId" },
};
