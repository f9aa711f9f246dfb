import type { StackScreens } from "../../navigation/routes";

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: Partial<StackScreens<SettingsRoutes>> = {};
