import type { Route } from "@playwright/test";
import { createContent } from "../support/content";
import { getAddresses, runScenario } from "../support/control";
import { createNetwork, test, type Network } from "../support/fixtures";
import { captureLoadStates, reloadWithoutCache } from "../support/loadStates";

test("approval queues", async ({ openApp, capture, t }) => {
  test.slow();
  const { managerEmail, dealers } = await runScenario<Network>("demo-networks");
  const page = await openApp(managerEmail);
  const pressButton = (name: string) =>
    page.getByRole("button", { name, exact: true }).first().click();
  const openTab = (name: string) => page.getByRole("tab", { name }).first().click();

  await openTab(t("tabs.Approvals"));
  await page.getByText(t("approvals.noBannedWords")).first().waitFor();
  await capture(page, "approvals-content");

  await pressButton(t("approvals.select"));
  await page.getByRole("checkbox").first().click();
  await capture(page, "approvals-selection-first");
  await pressButton(t("common.cancel"));

  await pressButton(t("brandRules.title"));
  await capture(page, "approvals-rules");
  await pressButton(t("common.close"));

  await pressButton(t("approvals.reject"));
  await pressButton(t("approvals.reasons.logo.label"));
  await capture(page, "approvals-reject");
  await pressButton(t("common.close"));

  await page
    .getByRole("tab", { name: new RegExp(`^${t("approvals.tabs.ad")}( \\d+)?$`) })
    .first()
    .click();
  await page.getByText(t("approvals.newAd")).first().waitFor();
  await capture(page, "approvals-ads");
  await page
    .getByRole("button", { name: t("approvals.approve"), exact: true })
    .first()
    .scrollIntoViewIfNeeded();
  await capture(page, "approvals-ads-end");
  await pressButton(t("approvals.select"));
  await page.getByRole("checkbox").first().click();
  await capture(page, "approvals-ads-selection");
  await openTab(t("approvals.tabs.decided"));
  await capture(page, "approvals-decided");

  const dealerPage = await openApp(dealers[0]!.email, "submissions");
  await dealerPage.getByText(t("common.contentStates.pending"), { exact: true }).last().waitFor();
  await capture(dealerPage, "approvals-submissions");
  await dealerPage.getByRole("tab", { name: t("approvals.tabs.decided") }).click();
  await capture(dealerPage, "approvals-submissions-decided");
});

test("bulk decision and review of one item", async ({ openApp, capture, t }) => {
  const { adminEmail, dealers } = await createNetwork([
    { name: "Kahramanmaraş Onikişubat Motorlu Araçlar" },
  ]);
  const values = {
    state: "pending",
    format: "story",
    caption: "Herkese bedava kahve #test",
    minutesAhead: -5,
  };
  const { id } = await createContent(dealers[0]!.id, values);
  await createContent(dealers[0]!.id, { state: "pending" });
  const page = await openApp(adminEmail, `content/${id}`);
  const pressButton = (name: string) =>
    page.getByRole("button", { name, exact: true }).last().click();

  await page.getByText(t("content.history.title")).waitFor();
  await capture(page, "approvals-detail");

  await pressButton(t("common.back"));
  await page.getByRole("tab", { name: t("tabs.Approvals") }).click();
  await pressButton(t("approvals.select"));
  await pressButton(t("approvals.selectAll"));
  await capture(page, "approvals-selection");

  await pressButton(t("approvals.approve"));
  await page.getByText(t("approvals.confirmation.content")).waitFor();
  await pressButton(t("approvals.approve"));
  await page.getByText(t("approvals.results", { decided: 1, total: 2 })).waitFor();
  await capture(page, "approvals-results");

  await pressButton(t("common.done"));
  await page.context().setOffline(true);
  await page.getByText(t("common.offline.actionDisabled")).scrollIntoViewIfNeeded();
  await capture(page, "approvals-offline");
});

test("loading, failed and empty queue", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).managerEmail);
  const queueRequest = new Promise<Route>((resolve) => page.route(/\/approvals\?/, resolve));

  await page.getByRole("tab", { name: t("tabs.Approvals") }).click();
  await capture(page, "approvals-state-loading", { isLoading: true });

  await (await queueRequest).abort();
  await page.getByText(t("common.loadFailed")).waitFor();
  await capture(page, "approvals-state-error");

  await page.unrouteAll();
  await page
    .getByRole("button", { name: t("common.retry") })
    .last()
    .click();
  await page.getByText(t("approvals.empty.content.title")).waitFor();
  await capture(page, "approvals-state-empty");
});

test("brand rules", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).managerEmail, "brand-rules");
  const rule = page.getByRole("button", { name: /Fiyat vaadi/ });

  await rule.waitFor();
  await capture(page, "brand-rules-list");

  await rule.click();
  await page.getByText(t("brandRules.form.editTitle")).waitFor();
  await capture(page, "brand-rules-form");
});

test("brand rules while empty, loading and after an error", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).managerEmail, "brand-rules");
  const url = `${(await getAddresses()).apiUrl}/brand-rules`;
  await page.route(url, (route) => route.fulfill({ json: { items: [] } }));
  await reloadWithoutCache(page);
  await page.getByText(t("brandRules.emptyTitle")).waitFor();
  await capture(page, "brand-rules-empty");

  await captureLoadStates({ page, capture, t }, url, "brand-rules");
});
