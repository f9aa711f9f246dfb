import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { subscribeToDeviceState } from "./api/deviceState";
import { configureHttpClient } from "./api/httpClient";
import { AppProviders } from "./AppProviders";
import { SessionGate } from "./navigation/SessionGate";
import type { AppServices } from "./services/AppServices";
import { clearSession, restoreSession, useSessionStore } from "./stores/session";

void SplashScreen.preventAutoHideAsync();

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

interface Props {
  apiUrl: string;
  services: AppServices;
}

export function App({ apiUrl, services }: Props): ReactElement | null {
  const { tokenStorage } = services;
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => subscribeToDeviceState(), []);
  useEffect(
    () => configureHttpClient(apiUrl, () => void clearSession(tokenStorage)),
    [apiUrl, tokenStorage],
  );
  useEffect(() => void restoreSession(tokenStorage), [tokenStorage]);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <StatusBar style="dark" />
      <SessionGate />
    </AppProviders>
  );
}
