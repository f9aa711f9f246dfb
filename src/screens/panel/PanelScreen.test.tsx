import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen } from "../../../test/render";
import { serveRoute } from "../../../test/server";
import type { PanelDealer, PanelDealerPage, PanelTotals } from "../../api/generated";
import { selectRegion } from "../../stores/region";
import { PanelScreen } from "./PanelScreen";

jest.mock("../suspensions/SuspensionBanner", () => ({ SuspensionBanner: () => null }));

const DEALER: PanelDealer = {
  id: "dealer-1",
  name: "Gebze Plaza",
  connectionStatus: "connected",
  weekPostCount: 3,
  reach: 39775,
  pendingCount: 1,
  cap: "12000.00",
  spent: "11300.00",
  committed: "11300.00",
  isNearCap: true,
};

function renderPanel(totals: Partial<PanelTotals> = {}) {
  const totalRequests = serveRoute<PanelTotals>("get", "/panel/totals", {
    dealerCount: 1,
    reach: 39775,
    spent: "11300.00",
    pendingCount: 1,
    disconnectedCount: 0,
    inactiveCount: 0,
    nearCapCount: 1,
    pulledAt: null,
    ...totals,
  });
  const dealerRequests = serveRoute<PanelDealerPage>("get", "/panel/dealers", ({ query }) => ({
    items: query.filter === "inactive" ? [] : [DEALER],
    nextCursor: null,
  }));
  const { onNavigate } = renderScreen(<PanelScreen />, { profile: buildManagerProfile() });
  return { totalRequests, dealerRequests, onNavigate };
}

afterEach(() => jest.useRealTimers());

test("a row opens that dealer's Home", async () => {
  const { onNavigate } = renderPanel();

  fireEvent.press(await screen.findByText("Gebze Plaza"));

  expect(onNavigate).toHaveBeenCalledWith({ name: "DealerHome", params: { dealerId: "dealer-1" } });
});

test("the selected region scopes the totals and the rows", async () => {
  selectRegion("region-2");

  const { totalRequests, dealerRequests } = renderPanel();

  await waitFor(() =>
    expect([...totalRequests, ...dealerRequests].map(({ query }) => query.regionId)).toEqual([
      "region-2",
      "region-2",
    ]),
  );
});

test.each([
  [503_797, "503,797"],
  [128_456_789, "128M"],
])("a total reach of %d reads %s", async (reach, expectedText) => {
  renderPanel({ reach });

  expect(await screen.findByLabelText(`Reach, 7 days: ${expectedText}`)).toBeVisible();
});

test("a filter without matches offers to show all dealers", async () => {
  renderPanel();
  fireEvent.press(await screen.findByRole("button", { name: "Inactive 0" }));

  fireEvent.press(await screen.findByRole("button", { name: "Show all dealers" }));

  expect(await screen.findByText("Gebze Plaza")).toBeVisible();
});

test("the age of the totals advances while the screen stays open", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-12T10:04:00Z"), advanceTimers: true });
  renderPanel({ pulledAt: "2027-01-12T10:00:00Z" });
  await screen.findByText("Gebze Plaza");
  await screen.findByText(/4 min ago/);
  // The queries become stale in the first minute, which renders the screen.
  act(() => jest.advanceTimersByTime(60_000));

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText(/6 min ago/)).toBeVisible();
});
