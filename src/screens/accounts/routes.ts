import type { StackScreens } from "../../navigation/routes";
import { ConnectAccountsScreen } from "./ConnectAccountsScreen";

export type AccountRoutes = {
  ConnectAccounts: undefined;
};

export const accountScreens: StackScreens<AccountRoutes> = {
  ConnectAccounts: { component: ConnectAccountsScreen, path: "accounts" },
};
