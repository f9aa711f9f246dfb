import { AppState, type AppStateStatus } from "react-native";

/** Reports `appState` to the newest AppState listener. */
export function emitAppState(appState: AppStateStatus): void {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(appState);
}
