import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildManagerProfile } from "../../../test/factories/profiles";
import { buildRankingEntry, buildReport } from "../../../test/factories/reports";
import { renderScreen, setOnline } from "../../../test/render";
import { serveError, serveRoute } from "../../../test/server";
import type { RankingPage } from "../../api/generated";
import { ReportsScreen } from "./ReportsScreen";

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole("button", { name }));

async function renderReport(report = buildReport()) {
  const requests = serveRoute("get", "/reports", report);
  renderScreen(<ReportsScreen />);
  await screen.findByText("186,420");
  return requests;
}

test("the header shows the age of the newest snapshot", async () => {
  await renderReport(buildReport({ pulledAt: new Date(Date.now() - 4.5 * 60_000).toISOString() }));

  expect(screen.getByText("Updated 4 min ago")).toBeVisible();
});

test("a period without data shows the empty state and cannot be exported", async () => {
  serveRoute("get", "/reports", buildReport({ hasActivity: false }));

  renderScreen(<ReportsScreen />);

  expect(await screen.findByText("No activity in this period.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Export" })).toBeDisabled();
});

test("touching the chart shows the value of the nearest point", async () => {
  await renderReport();
  const chart = screen.getByRole("adjustable");
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 280 } });

  expect(chart).toHaveAccessibilityValue({ text: "15\u00A0Dec\u00A02026, 5,000, Previous: —" });
});

test("choosing weeks keeps the totals on screen while they load", async () => {
  const requests = await renderReport();

  fireEvent.press(screen.getByRole("radio", { name: "Week" }));

  expect(screen.getByText("186,420")).toBeVisible();
  await waitFor(() => expect(requests.at(-1)?.query).toEqual({ preset: "30d", bucket: "week" }));
});

test("a range that was never loaded does not show another range's figures offline", async () => {
  await renderReport();
  setOnline(false);

  pressButton("7 days");

  expect(await screen.findByText("This opens once you are back online.")).toBeVisible();
  expect(screen.queryByText("186,420")).toBeNull();
});

test("a refused custom range shows the error and keeps the report", async () => {
  await renderReport();
  serveError("get", "/reports", 422, {
    fieldErrors: [{ field: "endDate", code: "report_range_too_long", params: { limit: 24 } }],
  });

  pressButton("Custom");
  fireEvent.press(await screen.findByRole("button", { name: "Apply" }));

  expect(await screen.findByText("Choose a range of at most 24 months.")).toBeOnTheScreen();
  expect(screen.getByText("186,420", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a ranked dealer opens its report for the same range", async () => {
  serveRoute("get", "/reports", buildReport());
  serveRoute<RankingPage>("get", "/reports/ranking", {
    items: [buildRankingEntry()],
    nextCursor: null,
  });
  const profile = buildManagerProfile({ regions: [{ id: "region-1", name: "Marmara" }] });
  const { onNavigate } = renderScreen(<ReportsScreen />, { profile });

  fireEvent.press(await screen.findByRole("button", { name: /Kadıköy Otomotiv/ }));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: "DealerReport",
      params: { dealerId: "dealer-1", preset: "30d" },
    }),
  );
});

test("a ranking bar is proportional to the first entry", async () => {
  const entry = buildRankingEntry();
  const items = [
    { ...entry, totals: { ...entry.totals, reach: 2000 } },
    { ...entry, id: "dealer-2", totals: { ...entry.totals, reach: 500 } },
  ];
  serveRoute("get", "/reports", buildReport());
  serveRoute<RankingPage>("get", "/reports/ranking", { items, nextCursor: null });

  renderScreen(<ReportsScreen />, { profile: buildManagerProfile() });

  const bars = await screen.findAllByRole("progressbar", { name: "Reach" });
  expect(bars[1]).toHaveAccessibilityValue({ now: 25 });
});
