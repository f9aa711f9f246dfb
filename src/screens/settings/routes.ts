import type { StackScreens } from "../../navigation/routes";
import { PasskeysScreen } from "./PasskeysScreen";
import { SettingsScreen } from "./SettingsScreen";

export type SettingsRoutes = {
  Settings: undefined;
  Passkeys: undefined;
};

export const settingsScreens: StackScreens<SettingsRoutes> = {
  Settings: { component: SettingsScreen, path: "settings" },
  Passkeys: { component: PasskeysScreen },
};
