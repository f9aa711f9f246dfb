import type { StackScreens } from "../../navigation/routes";

export type SuspensionRoutes = {
  Suspensions: undefined;
};

export const suspensionScreens: Partial<StackScreens<SuspensionRoutes>> = {};
