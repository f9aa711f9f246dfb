import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { useConnectionStore } from "../stores/connection";

// Only the link state is used. The reachability probe would contact a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Refetches queries on reconnect and on return to the foreground. Returns an unsubscribe. */
export function subscribeToDeviceState(): () => void {
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    useConnectionStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
    if (appState === "active") {
      // iOS sends no network events to an app in the background.
      void NetInfo.refresh();
    }
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
