import type { StackScreens } from "../../navigation/routes";

export type AccountRoutes = {
  ConnectAccounts: undefined;
};

export const accountScreens: Partial<StackScreens<AccountRoutes>> = {};
