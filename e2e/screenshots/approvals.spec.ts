import { createContent } from "../support/content";
import { runScenario } from "../support/control";
import { createNetwork, test, type Network } from "../support/fixtures";
import { captureOfflineState, captureWorkingState } from "../support/loadStates";
import { LONG_CAPTION, LONG_NAME } from "../support/longValues";
import { closeSheet, findTopButton, openTab } from "../support/navigation";

test("approval queues", async ({ openApp, capture, t }) => {
  test.slow();
  const { managerEmail, dealers } = await runScenario<Network>("demo-networks");
  const page = await openApp(managerEmail);

  await openTab(page, t("tabs.Approvals"));
  await page.getByText(t("approvals.noBannedWords")).first().waitFor();
  await capture(page, "approvals-content");

  await page
    .getByRole("button", { name: t("brandRules.title") })
    .first()
    .click();
  await page.getByRole("dialog").waitFor();
  await capture(page, "approvals-rules");
  await closeSheet(page, t("common.close"));

  await openTab(page, t("approvals.tabs.ad"));
  await page.getByText(t("approvals.newAd")).first().waitFor();
  await capture(page, "approvals-ads");
  await findTopButton(page, t("approvals.approve")).scrollIntoViewIfNeeded();
  await capture(page, "approvals-ads-end");

  await findTopButton(page, t("approvals.select")).click();
  await page.getByRole("checkbox").first().click();
  await capture(page, "approvals-ads-selection");
  await findTopButton(page, t("approvals.approve")).click();
  await page.getByRole("alertdialog").waitFor();
  await capture(page, "approvals-ads-confirmation");
  await findTopButton(page, t("common.cancel")).click();

  await openTab(page, t("approvals.tabs.decided"));
  await capture(page, "approvals-decided");

  const dealerPage = await openApp(dealers[0].email, "submissions");
  await openTab(dealerPage, t("approvals.tabs.pending"));
  await capture(dealerPage, "submissions");
  await openTab(dealerPage, t("approvals.tabs.decided"));
  await capture(dealerPage, "submissions-decided");
  await captureOfflineState({ page: dealerPage, capture, t }, "submissions");
});

test("deciding the items of a dealer with a long name", async ({ openApp, capture, t }) => {
  test.slow();
  const { adminEmail, dealers } = await createNetwork([{ name: LONG_NAME }]);
  const { id } = await createContent(dealers[0].id, {
    state: "pending",
    format: "story",
    caption: "Herkese bedava kahve #test",
    minutesAhead: -5,
  });
  await createContent(dealers[0].id, { state: "pending", caption: LONG_CAPTION });
  const page = await openApp(adminEmail, `content/${id}`);
  const context = { page, capture, t };

  await page.getByText(t("content.history.title")).waitFor();
  await capture(page, "approvals-detail");

  await findTopButton(page, t("common.back")).click();
  await openTab(page, t("tabs.Approvals"));
  await findTopButton(page, t("approvals.select")).click();
  await findTopButton(page, t("approvals.selectAll")).click();
  await capture(page, "approvals-selection");

  await findTopButton(page, t("approvals.approve")).click();
  await page.getByRole("alertdialog").getByText(t("approvals.approve"), { exact: true }).click();
  await page.getByText(t("approvals.results", { decided: 1, total: 2 })).waitFor();
  await capture(page, "approvals-results");
  await closeSheet(page, t("common.done"));

  await page.context().setOffline(true);
  await page.getByText(t("common.offline.actionDisabled")).waitFor();
  await findTopButton(page, t("approvals.reject")).scrollIntoViewIfNeeded();
  await capture(page, "approvals-offline");
  await page.context().setOffline(false);

  await findTopButton(page, t("approvals.reject")).click();
  const rejectButton = findTopButton(page, t("approvals.rejection.confirm"));
  await rejectButton.click();
  await page.getByText(t("approvals.errors.comment_required")).waitFor();
  await capture(page, "approvals-reject-invalid");

  await findTopButton(page, t("approvals.reasons.logo.label")).click();
  await captureWorkingState(
    context,
    /\/approvals\/[\da-f-]{36}$/,
    "approvals-reject",
    rejectButton,
  );
  await page.getByText(t("approvals.empty.content.title")).waitFor();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await capture(page, "approvals-done");

  await openTab(page, t("approvals.tabs.decided"));
  await page.getByText(t("approvals.reasons.logo.sentence")).waitFor();
  await capture(page, "approvals-decided-long");
});

test("empty queues", async ({ openApp, capture, t }) => {
  const { managerEmail, dealers } = await createNetwork();
  const page = await openApp(managerEmail);
  await openTab(page, t("tabs.Approvals"));
  await page.getByText(t("approvals.empty.content.title")).waitFor();
  for (const tab of ["ad", "decided"] as const) {
    await openTab(page, t(`approvals.tabs.${tab}`));
    await page.getByText(t(`approvals.empty.${tab}.title`)).waitFor();
    await capture(page, `approvals-${tab}-empty`);
  }

  const dealerPage = await openApp(dealers[0].email, "submissions");
  await dealerPage.getByText(t("approvals.empty.pending.title")).waitFor();
  await capture(dealerPage, "submissions-empty");
});
