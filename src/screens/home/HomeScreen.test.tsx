import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildDealerAccounts, buildDealerHome } from "../../../test/factories/dashboards";
import { buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen } from "../../../test/render";
import { serveRoute } from "../../../test/server";
import type { DealerHome } from "../../api/generated";
import { DealerHomeScreen } from "./DealerHomeScreen";
import { HomeScreen } from "./HomeScreen";

jest.mock("../brandPosts/OfferCarousel", () => ({ OfferCarousel: () => null }));
jest.mock("../suspensions/SuspensionBanner", () => ({ SuspensionBanner: () => null }));

function serveHome(overrides: Partial<DealerHome> = {}): void {
  serveRoute("get", "/dealers/dealer-1/home", buildDealerHome(overrides));
}

afterEach(() => jest.useRealTimers());

test.each([
  [
    { accounts: buildDealerAccounts({ status: "not_connected" }) },
    "Connect accounts",
    "ConnectAccounts",
  ],
  [{ accounts: buildDealerAccounts({ status: "revoked" }) }, "Reconnect", "ConnectAccounts"],
  [{ hasContent: false }, "Create a post", "Composer"],
  [{ pendingCount: 3 }, "Pending approvals", "Submissions"],
  [{ actionItems: { items: [], totalCount: 7 } }, "7 more in the calendar", "Tabs"],
])("case %#: the next action opens its screen", async (overrides, label, expectedRoute) => {
  serveHome(overrides);
  const { onNavigate } = renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByText(label));

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: expectedRoute }));
});

test("an expiring connection shows the days left", async () => {
  serveHome({ accounts: buildDealerAccounts({ status: "expiring", daysUntilExpiry: 5 }) });

  renderScreen(<HomeScreen />);

  expect(await screen.findByText(/expires in 5 days/)).toBeVisible();
});

test("missing reach shows a dash and no zero", async () => {
  serveHome();

  renderScreen(<HomeScreen />);

  expect(await screen.findByText("—")).toBeVisible();
});

test("headquarters sees an expired connection without the dealer's action", async () => {
  serveHome({ accounts: buildDealerAccounts({ status: "expired" }) });

  renderScreen(<DealerHomeScreen route={{ params: { dealerId: "dealer-1" } }} />, {
    profile: buildManagerProfile(),
  });

  expect(await screen.findByText(/has expired/)).toBeVisible();
  expect(screen.queryByText("Reconnect")).toBeNull();
});

test("the age of the reach advances while the screen stays open", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-12T10:04:00Z"), advanceTimers: true });
  serveHome({ reach: { ...buildDealerHome().reach, pulledAt: "2027-01-12T10:00:00Z" } });
  renderScreen(<HomeScreen />);
  await screen.findByText(/4 min ago/);

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText(/5 min ago/)).toBeVisible();
});

test("unchanged reach has no trend arrow", async () => {
  const pulledAt = new Date().toISOString();
  serveHome({ reach: { total: 10, dailyValues: [5, 5], changePercentage: 0, pulledAt } });

  renderScreen(<HomeScreen />);

  expect(await screen.findByText(/^0\.0% · /)).toBeVisible();
});
