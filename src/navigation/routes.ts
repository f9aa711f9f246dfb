import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { AccountRoutes } from "../screens/accounts/routes";
import type { AdminRoutes } from "../screens/admin/routes";
import type { AdRoutes } from "../screens/ads/routes";
import type { ApprovalRoutes } from "../screens/approvals/routes";
import type { BrandPostRoutes } from "../screens/brandPosts/routes";
import type { BrandRuleRoutes } from "../screens/brandRules/routes";
import type { ComposerRoutes } from "../screens/composer/routes";
import type { ContentRoutes } from "../screens/content/routes";
import type { HomeRoutes } from "../screens/home/routes";
import type { ReportRoutes } from "../screens/reports/routes";
import type { SettingsRoutes } from "../screens/settings/routes";
import type { SuspensionRoutes } from "../screens/suspensions/routes";

export type TabRoutes = {
  Home: undefined;
  Panel: undefined;
  Approvals: undefined;
  Calendar: undefined;
  Ads: undefined;
  Reports: undefined;
  Inbox: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  AdminRoutes &
  AdRoutes &
  ApprovalRoutes &
  BrandPostRoutes &
  BrandRuleRoutes &
  ComposerRoutes &
  ContentRoutes &
  HomeRoutes &
  ReportRoutes &
  SettingsRoutes &
  SuspensionRoutes;

export interface ScreenProps<Name extends keyof StackRoutes> {
  route: { params: StackRoutes[Name] };
}

/** The stack screens of one area. */
export type StackScreens<Routes> = {
  [Name in keyof Routes]: {
    component: ComponentType<{ route: { params: Routes[Name] } }>;
    /** Deep link path, such as "content/:contentId". */
    path?: string;
    /** Slides up from the bottom. */
    isModal?: boolean;
  };
};

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
