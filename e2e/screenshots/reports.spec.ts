import type { Page } from "@playwright/test";
import { getAddresses, runScenario } from "../support/control";
import { createNetwork, test, type Network } from "../support/fixtures";

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).last().click();
const pressTab = (page: Page, name: string) => page.getByRole("tab", { name }).last().click();

test("dealer report", async ({ openApp, capture, t }) => {
  const { dealers } = await runScenario<Network>("demo-networks");
  const page = await openApp(dealers[0].email);
  await pressTab(page, t("tabs.Reports"));
  await page.getByText(t("reports.topPosts")).waitFor();
  await capture(page, "reports-dealer");

  await pressButton(page, t("reports.presets.12m"));
  await pressTab(page, t("reports.metrics.spend"));
  await page.getByRole("slider").click({ position: { x: 220, y: 80 } });
  await capture(page, "reports-year-spend");

  await pressButton(page, t("common.seeAll"));
  await capture(page, "reports-top-posts");
  await pressButton(page, t("common.back"));

  await pressButton(page, t("reports.presets.custom"));
  await pressButton(page, t("reports.range.startDate"));
  await page.getByLabel("date picker").fill("2020-01-01");
  await pressButton(page, t("common.done"));
  await pressButton(page, t("common.apply"));
  await page.getByText(t("reports.errors.report_range_too_long", { limit: 24 })).waitFor();
  await capture(page, "reports-custom-range");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("common.close") })
    .click();

  await page.route("**/file", (route) => route.abort());
  await pressButton(page, t("reports.export.action"));
  await capture(page, "reports-export");
  await pressButton(page, t("reports.export.create"));
  await page.getByText(t("reports.export.preparing")).waitFor();
  await capture(page, "reports-export-progress");
  await page.getByText(t("reports.export.failed")).waitFor();
  await capture(page, "reports-export-failed");

  await page.unrouteAll();
  await pressButton(page, t("common.retry"));
  await page.getByText(t("reports.export.ready"), { exact: true }).waitFor();
  await capture(page, "reports-export-ready");
  await page.getByRole("button", { name: t("reports.export.open"), exact: true }).click();
  await page.getByTitle("PDF").waitFor();
  await capture(page, "reports-viewer");
});

test("headquarters report", async ({ openApp, capture, t }) => {
  const { adminEmail } = await runScenario<Network>("demo-networks");
  const page = await openApp(adminEmail);
  await pressTab(page, t("tabs.Reports"));
  await pressButton(page, t("reports.presets.12m"));
  await page.getByText(t("reports.ranking")).waitFor();
  await capture(page, "reports-hq");

  await page
    .getByText(t("reports.topPosts"))
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
  await capture(page, "reports-hq-regions");

  await pressButton(page, t("reports.groupTabs.dealer"));
  await page
    .getByRole("button", { name: t("common.seeAll") })
    .first()
    .click();
  await capture(page, "reports-hq-ranking");

  await pressButton(page, /Bodrum Motorlu/);
  await pressTab(page, t("reports.metrics.engagementRate"));
  await capture(page, "reports-hq-dealer");
});

test("report states", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).dealers[0].email);
  const reportUrl = `${(await getAddresses()).apiUrl}/reports?*`;
  await pressTab(page, t("tabs.Reports"));
  await page.getByRole("heading", { name: t("reports.empty.title") }).waitFor();
  await capture(page, "reports-state-empty");

  await page.route(reportUrl, (route) => route.abort());
  await pressButton(page, t("reports.presets.7d"));
  await page.getByRole("heading", { name: t("common.loadFailed") }).waitFor();
  await capture(page, "reports-state-error");

  await page.route(reportUrl, () => undefined);
  await pressButton(page, t("reports.presets.12m"));
  await capture(page, "reports-state-loading", { isLoading: true });

  await page.context().setOffline(true);
  await pressButton(page, t("reports.presets.custom"));
  await capture(page, "reports-state-offline");
});
