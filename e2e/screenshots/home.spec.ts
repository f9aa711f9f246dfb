import type { DealerHome, PanelDealerPage, PanelTotals } from "../../src/api/generated";
import { createContent } from "../support/content";
import { runScenario } from "../support/control";
import { createNetwork, test, type Network } from "../support/fixtures";
import { captureOfflineState, patchResponse, reloadWithoutCache } from "../support/loadStates";
import { LONG_CAPTION, LONG_NAME } from "../support/longValues";
import { closeSheet, findTopButton, openTab } from "../support/navigation";

test("Home, panel and calendar", async ({ openApp, capture, t }) => {
  test.slow();
  const network = await runScenario<Network>("demo-networks");
  const home = await openApp(network.dealers[0].email);
  await home.getByText(t("home.reach")).waitFor();
  await capture(home, "home");
  await home.getByRole("button", { name: t("home.drafts") }).scrollIntoViewIfNeeded();
  await capture(home, "home-end");

  await home.getByRole("tab", { name: t("tabs.Calendar") }).click();
  await home.getByRole("button", { name: t("calendar.next.month") }).waitFor();
  await capture(home, "calendar-month");
  await home.getByRole("button", { name: t("calendar.views.week"), exact: true }).click();
  await home.getByRole("button", { name: t("calendar.next.week") }).click();
  await capture(home, "calendar-week");

  const panel = await openApp(network.adminEmail);
  await panel.getByText("Bornova Otomotiv").waitFor();
  await capture(panel, "panel");
  await findTopButton(panel, t("common.region.selector", { name: t("common.region.all") })).click();
  await panel.getByRole("dialog").waitFor();
  await capture(panel, "panel-regions");
  await closeSheet(panel, t("common.close"));
  await panel.getByRole("button", { name: t("panel.sort") }).click();
  await panel.getByRole("dialog").waitFor();
  await capture(panel, "panel-sort");
  await panel.getByRole("radio", { name: t("panel.sorts.spend") }).click();
  await panel
    .getByRole("button", { name: t("panel.filters.near_cap") })
    .first()
    .click();
  await panel.getByRole("dialog").waitFor({ state: "detached" });
  await capture(panel, "panel-near-cap");
  await panel.getByLabel(t("common.dealerPicker.search")).fill("Trabzon");
  await panel.getByText(t("panel.noMatch")).waitFor();
  await capture(panel, "panel-no-match");

  await panel.getByRole("button", { name: t("panel.showAll") }).click();
  await panel.getByLabel(t("common.dealerPicker.search")).fill("kadikoy");
  await panel.getByText("Kadıköy Otomotiv").click();
  await panel.getByText(t("home.reach")).waitFor();
  await capture(panel, "dealer-home");

  await panel.getByRole("button", { name: t("common.back") }).click();
  await panel.getByRole("tab", { name: t("tabs.Calendar") }).click();
  await panel.getByRole("button", { name: t("calendar.next.month") }).waitFor();
  await capture(panel, "calendar-headquarters");
});

test("Home states", async ({ openApp, capture, t }) => {
  const { dealers } = await createNetwork([
    { name: "Ilgaz Oto", accountStatus: null },
    { name: "Çorlu Oto", accountStatus: "expired" },
  ]);
  const unconnected = await openApp(dealers[0].email);
  await unconnected.getByText(t("home.connectMessage")).waitFor();
  await capture(unconnected, "home-not-connected");

  const page = await openApp(dealers[1].email);
  await page.getByText(t("home.firstPost.title")).waitFor();
  await captureOfflineState({ page, capture, t }, "home-expired");

  await openTab(page, t("tabs.Calendar"));
  await page.getByText(t("common.offline.notCached")).waitFor();
  await capture(page, "calendar-offline-uncached");
});

test("empty panel", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork([])).adminEmail);
  await page.getByText(t("panel.empty.title")).waitFor();
  await capture(page, "panel-empty");
});

test("long names and large numbers", async ({ openApp, capture, t }) => {
  const { adminEmail, dealers } = await createNetwork([{ name: LONG_NAME }]);
  await createContent(dealers[0].id, { state: "failed", caption: LONG_CAPTION });
  const page = await openApp(adminEmail);
  const figures = { reach: 128_456_789, spent: "1184250.75", pendingCount: 1284 };
  const budget = { cap: "2500000.00", spent: figures.spent, reserved: "0.00", left: "1315749.25" };
  await patchResponse<PanelTotals>(page, /\/panel\/totals/, (totals) => ({
    ...totals,
    ...figures,
  }));
  await patchResponse<PanelDealerPage>(page, /\/panel\/dealers/, ({ items }) => ({
    nextCursor: null,
    items: items.map((dealer) => ({
      ...dealer,
      ...figures,
      connectionStatus: "expiring",
      cap: budget.cap,
      committed: "2384250.75",
      isNearCap: true,
    })),
  }));
  await patchResponse<DealerHome>(page, /\/home$/, (home) => ({
    ...home,
    budget,
    pendingCount: figures.pendingCount,
    reach: {
      total: figures.reach,
      dailyValues: [3, 5, 4, 8, 6, 9, 12],
      changePercentage: 1240.5,
      pulledAt: new Date().toISOString(),
    },
  }));
  await reloadWithoutCache(page);
  await page.getByText(LONG_NAME).waitFor();
  await capture(page, "panel-large");

  await page.getByText(LONG_NAME).click();
  await page.getByText(t("home.reach")).waitFor();
  await capture(page, "dealer-home-large");

  await findTopButton(page, t("common.back")).click();
  await captureOfflineState({ page, capture, t }, "panel");
});
