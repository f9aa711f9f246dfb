import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Portal } from "react-native-paper";
import type { Profile } from "../src/api/generated";
import { configureHttpClient } from "../src/api/httpClient";
import { createQueryClient } from "../src/api/queryClient";
import { AppProviders } from "../src/AppProviders";
import type { AppServices } from "../src/services/AppServices";
import { useConnectionStore } from "../src/stores/connection";
import { SessionContext, useSessionStore } from "../src/stores/session";
import { buildDealerProfile } from "./factories/profiles";
import { createMediaServices } from "./mediaServices";
import { API_URL } from "./server";

const Stack = createNativeStackNavigator();

interface Options {
  /** Null renders without a session. */
  profile?: Profile | null;
  /** The services that the test uses. */
  services?: Partial<AppServices>;
}

/** Renders inside the real providers. `onNavigate` receives each route that the screen opens. */
export function renderScreen(
  element: ReactElement,
  { profile = buildDealerProfile(), services }: Options = {},
) {
  const session = profile && { token: "test-token", profile };
  const queryClient = createQueryClient();
  const onNavigate = jest.fn();
  const navigationRef = createNavigationContainerRef();
  useSessionStore.setState({ session, isRestored: true });
  configureHttpClient(API_URL, jest.fn());

  render(
    <AppProviders services={{ ...createMediaServices(), ...services } as AppServices}>
      <SessionContext value={session}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer
            ref={navigationRef}
            onUnhandledAction={({ type, payload }) => onNavigate(payload ?? type)}
          >
            <Portal.Host>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test">{() => element}</Stack.Screen>
              </Stack.Navigator>
            </Portal.Host>
          </NavigationContainer>
        </QueryClientProvider>
      </SessionContext>
    </AppProviders>,
  );
  return { onNavigate, queryClient, navigationRef };
}

export function setOnline(isOnline: boolean): void {
  act(() => {
    useConnectionStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
}
