import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager, timeoutManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { i18n } from "../src/i18n";
import { useConnectionStore } from "../src/stores/connection";
import { useFeedbackStore } from "../src/stores/feedback";
import { selectRegion } from "../src/stores/region";
import { useSessionStore } from "../src/stores/session";
import { server } from "./server";

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notify) => act(notify));

// Cache expiry timers last for days and must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref?.(),
  clearTimeout: (id) => clearTimeout(id),
  setInterval: (callback, delay) => setInterval(callback, delay).unref?.(),
  clearInterval: (id) => clearInterval(id),
});

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
afterAll(() => server.close());

beforeEach(async () => {
  server.resetHandlers();
  onlineManager.setOnline(true);
  selectRegion(undefined);
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
});
