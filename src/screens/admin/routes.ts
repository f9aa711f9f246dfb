import type { StackScreens } from "../../navigation/routes";

export type AdminRoutes = {
  Admin: undefined;
};

export const adminScreens: Partial<StackScreens<AdminRoutes>> = {};
