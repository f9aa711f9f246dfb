import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { AdLeadPage } from "../../src/api/generated";
import { pickFiles, pressButton, readPhoto } from "../support/composer";
import { runScenario } from "../support/control";
import { createNetwork, test, type Network } from "../support/fixtures";
import { captureWorkingState, patchResponse } from "../support/loadStates";
import { findButton } from "../support/navigation";

let demo: Network;

test.describe.configure({ mode: "default" });

test.beforeAll(async () => {
  demo = await runScenario<Network>("demo-networks");
});

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

async function openNextStep(page: Page, t: TFunction, expectedText: string): Promise<void> {
  await pressButton(page, t("common.next"));
  await page.getByText(expectedText).first().waitFor();
}

test("dealer ads", async ({ openApp, capture, t }) => {
  const page = await openApp(demo.dealers[0]!.email);
  await openTab(page, t("tabs.Ads"));
  const editButton = page.getByRole("button", { name: t("ads.actions.editBudget") }).first();
  await editButton.waitFor();
  await capture(page, "ads-list-running");

  await editButton.click();
  await page.getByRole("textbox").fill("800");
  await page.getByRole("button", { name: t("ads.quickAd.sendForApproval") }).click({ trial: true });
  await capture(page, "ads-edit-budget");
  await pressButton(page, t("common.close"));

  await page.getByRole("button", { name: /SUV.*15 km/ }).click();
  await page.getByText(t("ads.detail.settings")).waitFor();
  await capture(page, "ads-detail");
  await pressButton(page, t("ads.actions.end"));
  await capture(page, "ads-detail-end");
  await page.getByText(t("common.cancel"), { exact: true }).click();
  await openTab(page, t("ads.leads.title"));
  await page.getByText("Mehmet Koç").first().waitFor();
  await capture(page, "ads-leads");
  await pressButton(page, t("common.back"));

  await captureWorkingState(
    { page, capture, t },
    /\/pause$/,
    "ads-pause",
    findButton(page, t("ads.actions.pause")),
  );
  await page.getByText(t("ads.done.pause")).waitFor();
  await capture(page, "ads-pause-done");
  await page.getByText(t("ads.done.pause")).waitFor({ state: "hidden" });

  await openTab(page, t("ads.groups.pending"));
  await page.getByRole("button", { name: t("ads.actions.withdraw") }).waitFor();
  await capture(page, "ads-list-pending");

  await openTab(page, t("ads.groups.ended"));
  const failure = page.getByText(t("ads.problems.lead_terms_required.title"));
  await failure.waitFor();
  await capture(page, "ads-list-ended");
  await failure.click();
  await page.getByText(t("ads.openMeta")).waitFor();
  await capture(page, "ads-detail-failed");
});

test("quick ad", async ({ openApp, capture, t }) => {
  const page = await openApp(demo.dealers[0]!.email, "quick-ad");
  await pressButton(page, t("ads.quickAd.sources.media"));
  await pickFiles(page, t, [readPhoto()]);
  await page.getByRole("button", { name: t("common.next") }).click({ trial: true });
  await capture(page, "quick-ad-media");
  await pressButton(page, t("ads.quickAd.sources.post"));
  await page.getByRole("radio").first().click();
  await capture(page, "quick-ad-post");

  await openNextStep(page, t, t("ads.audience.distance"));
  await page.getByRole("radio", { name: t("ads.objectives.leads") }).click();
  await capture(page, "quick-ad-audience");
  await page.getByRole("switch").click();
  await capture(page, "quick-ad-financing");

  await openNextStep(page, t, t("ads.quote.duration"));
  await capture(page, "quick-ad-budget");
  await page.getByRole("textbox").fill("2500");
  await page.getByText(t("ads.quote.useBudget")).waitFor();
  await capture(page, "quick-ad-over-cap");
  await pressButton(page, t("ads.quote.useBudget"));

  await openNextStep(page, t, t("ads.quickAd.feesNote"));
  await page.getByRole("button", { name: t("ads.quickAd.sendForApproval") }).click({ trial: true });
  await capture(page, "quick-ad-review");

  await captureWorkingState(
    { page, capture, t },
    /\/ads$/,
    "quick-ad",
    findButton(page, t("ads.quickAd.sendForApproval")),
  );
  await page.getByText(t("ads.notices.pending.title")).waitFor();
  await capture(page, "quick-ad-done");
});

test("headquarters ads and caps", async ({ openApp, capture, t }) => {
  const page = await openApp(demo.adminEmail);
  await openTab(page, t("tabs.Ads"));
  await page
    .getByRole("button", { name: t("ads.actions.pause") })
    .first()
    .waitFor();
  await capture(page, "caps-ads-list");

  await pressButton(page, t("ads.caps.title"));
  await page.getByRole("checkbox").nth(0).click();
  await page.getByRole("checkbox").nth(1).click();
  await capture(page, "caps-list");
  await pressButton(page, t("ads.caps.setForSelected", { count: 2 }));
  await page.getByLabel(t("ads.caps.monthlyCap")).fill("15000");
  await capture(page, "caps-bulk");
  await pressButton(page, t("common.save"));
  await capture(page, "caps-bulk-confirm");
  await captureWorkingState(
    { page, capture, t },
    /\/budget-caps$/,
    "caps",
    findButton(page, t("common.apply")),
  );
  const savedMessage = page.getByText(t("ads.caps.saved", { count: 2 }));
  await savedMessage.waitFor();
  await capture(page, "caps-done");
  await savedMessage.waitFor({ state: "hidden" });

  const search = page.getByRole("textbox", { name: t("common.dealerPicker.search") }).last();
  await search.fill("xyz");
  await page.getByRole("heading", { name: t("common.dealerPicker.emptyTitle") }).waitFor();
  await capture(page, "caps-empty");
  await search.fill("kadikoy");
  await page
    .getByRole("button", { name: /Kadıköy Otomotiv/ })
    .last()
    .click();
  await page.getByLabel(t("ads.caps.monthlyCap")).fill("5000");
  await page.getByText("Murat Demir").waitFor();
  await capture(page, "caps-dealer");
});

test("headquarters reviews an ad", async ({ openApp, capture, t }) => {
  const page = await openApp(demo.adminEmail);
  await openTab(page, t("tabs.Ads"));
  await openTab(page, t("ads.groups.pending"));
  await page.getByRole("button", { name: /\d km/ }).first().click();
  await page.getByRole("button", { name: t("approvals.approve"), exact: true }).waitFor();
  await capture(page, "ads-detail-review");
});

test("ads without data", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork([{ accountStatus: null }])).dealers[0]!.email);
  await openTab(page, t("tabs.Ads"));
  await page.getByText(t("ads.list.emptyTitles.running")).waitFor();
  await capture(page, "ads-list-empty");

  await pressButton(page, t("ads.quickAd.title"));
  await page.getByText(t("ads.quickAd.blockers.ad_account_missing")).waitFor();
  await capture(page, "quick-ad-not-connected");
});

test("ads without posts or leads", async ({ openApp, capture, t }) => {
  const dealer = (await createNetwork()).dealers[0]!;
  const ad = await runScenario<{ id: string }>("ads", { dealerId: dealer.id, objective: "leads" });
  const quickAd = await openApp(dealer.email, "quick-ad");
  await quickAd.getByText(t("ads.quickAd.noPostsTitle")).waitFor();
  await capture(quickAd, "quick-ad-empty");

  const detail = await openApp(dealer.email, `ads/${ad.id}`);
  await patchResponse<AdLeadPage>(detail, /\/leads(\?|$)/, (body) => ({ ...body, items: [] }));
  await openTab(detail, t("ads.leads.title"));
  await detail.getByText(t("ads.leads.emptyTitle")).waitFor();
  await capture(detail, "ads-leads-empty");
});
