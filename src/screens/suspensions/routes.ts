import type { StackScreens } from "../../navigation/routes";
import { SuspendScreen } from "./SuspendScreen";
import { SuspensionsScreen } from "./SuspensionsScreen";

export type SuspensionRoutes = {
  Suspensions: undefined;
  Suspend: undefined;
};

export const suspensionScreens: StackScreens<SuspensionRoutes> = {
  Suspensions: { component: SuspensionsScreen, path: "suspensions" },
  Suspend: { component: SuspendScreen, isModal: true },
};
