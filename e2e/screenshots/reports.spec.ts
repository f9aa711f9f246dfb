import { runScenario } from "../support/control";
import { createNetwork, expect, test, type Network } from "../support/fixtures";
import { captureLoadStates, captureWorkingState } from "../support/loadStates";
import { findButton, pressControl } from "../support/navigation";

const MAX_BLANK_IMAGE_BYTES = 30_000;

test("dealer report", async ({ openApp, capture, t }) => {
  const { dealers } = await runScenario<Network>("demo-networks");
  const page = await openApp(dealers[0].email);
  await pressControl(page, t("tabs.Reports"));
  await page.getByText(t("reports.topPosts")).waitFor();
  await capture(page, "reports-dealer");

  await pressControl(page, t("reports.presets.12m"));
  await pressControl(page, t("reports.metrics.spend"));
  await page.getByRole("slider").click({ position: { x: 220, y: 80 } });
  await capture(page, "reports-year-spend");

  await pressControl(page, t("common.seeAll"));
  await capture(page, "reports-top-posts");
  await pressControl(page, t("common.back"));

  await pressControl(page, t("reports.presets.custom"));
  await pressControl(page, t("reports.range.startDate"));
  await page.getByLabel("date picker").fill("2020-01-01");
  await pressControl(page, t("common.done"));
  await pressControl(page, t("common.apply"));
  await page.getByText(t("reports.errors.report_range_too_long", { limit: 24 })).waitFor();
  await capture(page, "reports-custom-range");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("common.close") })
    .click();

  await pressControl(page, t("reports.export.action"));
  await capture(page, "reports-export");
  await page.route("**/file", (route) => route.abort(), { times: 1 });
  await captureWorkingState(
    { page, capture, t },
    /\/file$/,
    "reports-export",
    findButton(page, t("reports.export.create")),
  );
  await page.getByText(t("reports.export.failed")).waitFor();
  await capture(page, "reports-export-failed");

  await pressControl(page, t("common.retry"));
  await page.getByText(t("reports.export.ready"), { exact: true }).waitFor();
  await capture(page, "reports-export-ready");
  await page.getByRole("button", { name: t("reports.export.open"), exact: true }).click();
  // Chromium's viewer has no event for its first painted page.
  const getViewerImageSize = async () => (await page.getByTitle("PDF").screenshot()).length;
  await expect.poll(getViewerImageSize).toBeGreaterThan(MAX_BLANK_IMAGE_BYTES);
  await capture(page, "reports-viewer");
});

test("headquarters report", async ({ openApp, capture, t }) => {
  const { adminEmail } = await runScenario<Network>("demo-networks");
  const page = await openApp(adminEmail);
  await pressControl(page, t("tabs.Reports"));
  await pressControl(page, t("reports.presets.12m"));
  await page.getByText(t("reports.ranking")).waitFor();
  await capture(page, "reports-hq");

  await page
    .getByText(t("reports.topPosts"))
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
  await capture(page, "reports-hq-regions");

  await pressControl(page, t("reports.groupTabs.dealer"));
  await page
    .getByRole("button", { name: t("common.seeAll") })
    .first()
    .click();
  await page.getByRole("heading", { name: t("reports.rankingTitles.dealer") }).waitFor();
  await capture(page, "reports-hq-ranking");

  await pressControl(page, /Bodrum Motorlu/);
  await pressControl(page, t("reports.metrics.engagementRate"));
  await capture(page, "reports-hq-dealer");
});

test("ranking while loading and failed", async ({ openApp, capture, t }) => {
  const { adminEmail } = await runScenario<Network>("demo-networks");
  const page = await openApp(adminEmail);

  await captureLoadStates(
    { page, capture, t },
    /\/reports\/ranking/,
    "reports-ranking",
    async () => {
      await pressControl(page, t("tabs.Reports"));
      await findButton(page, t("common.seeAll")).first().click();
      await page.getByRole("heading", { name: t("reports.rankingTitles.region") }).waitFor();
    },
  );
});

test("report without data", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).dealers[0].email);
  await pressControl(page, t("tabs.Reports"));
  await page.getByRole("heading", { name: t("reports.empty.title") }).waitFor();
  await capture(page, "reports-empty");

  await page.context().setOffline(true);
  await pressControl(page, t("reports.presets.7d"));
  await page.getByText(t("common.offline.notCached")).waitFor();
  await capture(page, "reports-offline-uncached");
  await pressControl(page, t("reports.presets.custom"));
  await capture(page, "reports-custom-range-offline");
});
