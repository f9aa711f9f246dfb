import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildContentSummary } from "../../../test/factories/content";
import { buildDealerProfile, buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen, setOnline } from "../../../test/render";
import { serveRoute } from "../../../test/server";
import type { CalendarItemPage, CalendarOverview } from "../../api/generated";
import { CalendarScreen } from "./CalendarScreen";

beforeEach(() =>
  jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00Z"), advanceTimers: true }),
);
afterEach(() => jest.useRealTimers());

// Scheduled for Tuesday 12 January.
const ITEM = buildContentSummary();
const DAY_LABEL = "Tuesday 12 January, Scheduled 1";

function serveMonth(items: CalendarOverview["items"]): void {
  serveRoute<CalendarOverview>("get", "/calendar", {
    days: [{ date: "2027-01-12", states: [{ state: "scheduled", count: 1 }] }],
    items,
  });
}

async function openDayOffline(): Promise<void> {
  serveMonth([ITEM]);
  renderScreen(<CalendarScreen />);
  const day = await screen.findByRole("button", { name: DAY_LABEL });
  setOnline(false);
  fireEvent.press(day);
}

test.each([
  [13 * 60, "Tuesday 12 January"],
  [-5 * 60, "Monday 11 January"],
])("at a UTC offset of %d minutes the calendar opens on %s", async (utcOffsetMinutes, name) => {
  serveMonth([]);

  renderScreen(<CalendarScreen />, { profile: buildDealerProfile({ utcOffsetMinutes }) });

  expect(await screen.findByRole("heading", { name })).toBeVisible();
});

test("a stored profile without a UTC offset opens on the phone's date", async () => {
  serveMonth([]);
  jest.setSystemTime(new Date(2027, 0, 14, 23, 30));

  renderScreen(<CalendarScreen />, {
    profile: buildDealerProfile({ utcOffsetMinutes: undefined }),
  });

  expect(await screen.findByRole("heading", { name: "Thursday 14 January" })).toBeVisible();
});

test("Today returns from another month", async () => {
  serveMonth([]);
  renderScreen(<CalendarScreen />);
  fireEvent.press(screen.getByRole("button", { name: "Next month" }));

  fireEvent.press(screen.getByRole("button", { name: "Today" }));

  expect(await screen.findByRole("heading", { name: "Monday 11 January" })).toBeVisible();
});

test("a day that was never opened is readable offline", async () => {
  await openDayOffline();

  expect(await screen.findByText(ITEM.title)).toBeVisible();
});

test("rescheduling is disabled offline", async () => {
  await openDayOffline();

  expect(await screen.findByRole("button", { name: /^Reschedule/ })).toBeDisabled();
});

test("the week view lists items under their day", async () => {
  serveMonth([ITEM]);
  renderScreen(<CalendarScreen />);

  fireEvent.press(screen.getByRole("button", { name: "Week" }));

  expect(await screen.findByRole("heading", { name: "Tuesday 12 January" })).toBeVisible();
});

test("a large month loads the selected day in pages", async () => {
  serveMonth(null);
  serveRoute<CalendarItemPage>("get", "/calendar/items", ({ query }) => ({
    items: query.startDate === "2027-01-12" ? [ITEM] : [],
    nextCursor: null,
  }));
  renderScreen(<CalendarScreen />, { profile: buildManagerProfile() });

  fireEvent.press(await screen.findByRole("button", { name: DAY_LABEL }));

  expect(await screen.findByText(ITEM.dealer.name)).toBeVisible();
});

test("an open reschedule sheet sends the item's current version", async () => {
  serveMonth([ITEM]);
  serveRoute("get", "/content/limits", { maxScheduleDays: 75 });
  const requests = serveRoute("post", "/content/:id/reschedule", ITEM);
  const { queryClient } = renderScreen(<CalendarScreen />);
  fireEvent.press(await screen.findByRole("button", { name: DAY_LABEL }));
  fireEvent.press(await screen.findByRole("button", { name: /^Reschedule/ }));
  serveMonth([{ ...ITEM, title: "Edited", version: 9 }]);
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("Edited", { includeHiddenElements: true });

  fireEvent.press(screen.getByRole("button", { name: /^Save/ }));

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ version: 9 }));
});
