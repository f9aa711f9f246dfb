import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { FeedbackHost } from "./components/FeedbackHost";
import { paperTheme } from "./constants/theme";
import { ServicesContext, type AppServices } from "./services/AppServices";

interface Props {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PaperProvider theme={paperTheme}>
              <ErrorBoundary>{children}</ErrorBoundary>
              <FeedbackHost />
            </PaperProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
