import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { buildDraft } from "../../../test/factories/drafts";
import { buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen, setOnline } from "../../../test/render";
import { serveError, serveRoute } from "../../../test/server";
import { AppText } from "../../components/AppText";
import { useUnsyncedDraftCount } from "../../stores/drafts";
import { DraftSync } from "../composer/DraftSync";
import { SettingsScreen } from "./SettingsScreen";

const PREFERENCES_PATH = "/me/notification-preferences";
const PREFERENCES = { approval: true, publishing: true, performance: true };
// Testing Library's `toBeChecked` recognizes only the iOS switch.
const SWITCH_VALUE_PROP = Platform.OS === "android" ? "on" : "value";

beforeEach(() => void serveRoute("get", PREFERENCES_PATH, PREFERENCES));

async function switchOffPerformance(): Promise<void> {
  fireEvent(await screen.findByLabelText("Performance"), "valueChange", false);
}

test("a switch saves its notification type", async () => {
  const requests = serveRoute("patch", PREFERENCES_PATH, { ...PREFERENCES, performance: false });
  renderScreen(<SettingsScreen />);

  await switchOffPerformance();

  await waitFor(() => expect(requests[0]?.body).toEqual({ type: "performance", enabled: false }));
});

test("a switch whose save fails returns to its stored value", async () => {
  serveError("patch", PREFERENCES_PATH, 500, { code: "internal_error" });
  renderScreen(<SettingsScreen />);

  await switchOffPerformance();

  await screen.findByText(/went wrong/);
  await waitFor(() =>
    expect(screen.getByLabelText("Performance")).toHaveProp(SWITCH_VALUE_PROP, true),
  );
});

test("notification preferences that failed to load can be retried", async () => {
  serveError("get", PREFERENCES_PATH, 429, { code: "rate_limited" });
  renderScreen(<SettingsScreen />);
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  serveRoute("get", PREFERENCES_PATH, PREFERENCES);

  fireEvent.press(retryButton);

  expect(await screen.findByText("Performance")).toBeVisible();
});

test.each([
  ["hq_manager", 0],
  ["hq_admin", 1],
] as const)("the role %s has %d Admin links", async (role, expectedCount) => {
  renderScreen(<SettingsScreen />, { profile: buildManagerProfile({ role }) });

  await screen.findByText("Performance");

  expect(screen.queryAllByRole("button", { name: /Admin/ })).toHaveLength(expectedCount);
});

function UnsyncedCount() {
  return <AppText>{useUnsyncedDraftCount()} unsynced</AppText>;
}

test("signing out with an unsynced draft asks first", async () => {
  setOnline(false);
  await AsyncStorage.setItem("vitrin.draft.user-1.v1.draft-1", JSON.stringify(buildDraft()));
  renderScreen(
    <>
      <DraftSync />
      <UnsyncedCount />
      <SettingsScreen />
    </>,
  );
  await screen.findByText("1 unsynced");

  fireEvent.press(screen.getByText("Sign out"));

  expect(await screen.findByText(/1 draft is only on this phone/)).toBeOnTheScreen();
});
