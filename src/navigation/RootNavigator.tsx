import { NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { Portal } from "react-native-paper";
import { CoverableContent } from "../components/CoverableContent";
import { navigationTheme } from "../constants/theme";
import { accountScreens } from "../screens/accounts/routes";
import { adminScreens } from "../screens/admin/routes";
import { adScreens } from "../screens/ads/routes";
import { approvalScreens } from "../screens/approvals/routes";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { brandPostScreens } from "../screens/brandPosts/routes";
import { brandRuleScreens } from "../screens/brandRules/routes";
import { composerScreens } from "../screens/composer/routes";
import { contentScreens } from "../screens/content/routes";
import { homeScreens } from "../screens/home/routes";
import { reportScreens } from "../screens/reports/routes";
import { settingsScreens } from "../screens/settings/routes";
import { suspensionScreens } from "../screens/suspensions/routes";
import { consumePendingUrl, useDeferIncomingUrls } from "./pendingUrl";
import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

const screens = Object.entries({
  ...accountScreens,
  ...adminScreens,
  ...adScreens,
  ...approvalScreens,
  ...brandPostScreens,
  ...brandRuleScreens,
  ...composerScreens,
  ...contentScreens,
  ...homeScreens,
  ...reportScreens,
  ...settingsScreens,
  ...suspensionScreens,
});

const linking: LinkingOptions<StackRoutes> = {
  prefixes: ["vitrin://"],
  getInitialURL: consumePendingUrl,
  config: {
    initialRouteName: "Tabs",
    screens: Object.fromEntries(
      screens.flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
    ),
  },
};

/** `children` render above every screen and can navigate. */
export function RootNavigator({ children }: { children: ReactNode }): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <Portal.Host>
        <CoverableContent>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {screens.map(([name, { component, isModal }]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
                // A native modal would cover the sheets and dialogs, which are portals.
                options={{ animation: isModal ? "slide_from_bottom" : "default" }}
              />
            ))}
          </Stack.Navigator>
        </CoverableContent>
        {children}
      </Portal.Host>
    </NavigationContainer>
  );
}

/** Has no linking, so that a URL opens after sign-in. */
export function SignedOutNavigator(): ReactElement {
  useDeferIncomingUrls();
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
