import { runScenario } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import { captureOfflineState, captureWorkingState } from "../support/loadStates";
import { LONG_CAPTION, LONG_NAME } from "../support/longValues";
import { findTopButton, openTab } from "../support/navigation";

const params = {
  title: "Yeni SUV showroomda",
  format: "reel",
  dealerName: "Kadıköy Otomotiv",
  comment: "Lütfen yeni logoyu kullanın.",
  platforms: "instagram,facebook",
  reach: 21304,
  spend: "1800.00",
  totalBudget: "3600.00",
  committed: "18250.00",
  cap: "20000.00",
  publishedCount: 1240,
  failedCount: 3,
};

const DEALER_CODES = [
  "brand_post_offered",
  "reconnect_required",
  "ad_approved",
  "ad_half_spent",
  "content_high_reach",
  "content_published",
  "content_rejected",
];
const HEADQUARTERS_CODES = [
  "content_submitted",
  "content_due_soon",
  "ad_submitted",
  "cap_nearly_reached",
  "brand_post_finished",
];

test("a dealer's inbox", async ({ openApp, capture, t }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email);
  const context = { page, capture, t };
  await openTab(page, t("tabs.Inbox"));
  await page.getByText(t("inbox.emptyTitle")).waitFor();
  await capture(page, "inbox-empty");

  await runScenario("notifications", { email, codes: DEALER_CODES, params });
  await page
    .getByText(t("inbox.unreadCount", { amount: DEALER_CODES.length }), { exact: true })
    .waitFor();
  await page.getByText(params.comment).waitFor();
  await capture(page, "inbox-unread", { showsNotification: true });

  const markAllButton = findTopButton(page, t("inbox.markAllRead"));
  await captureWorkingState(context, /\/read-all/, "inbox", markAllButton);
  await markAllButton.waitFor({ state: "detached" });
  await captureOfflineState(context, "inbox");
});

test("headquarters' inbox with long names", async ({ openApp, capture, t }) => {
  const { managerEmail: email } = await createNetwork();
  await runScenario("notifications", {
    email,
    codes: HEADQUARTERS_CODES,
    params: { ...params, dealerName: LONG_NAME, title: LONG_CAPTION },
  });
  const page = await openApp(email);

  await openTab(page, t("tabs.Inbox"));
  await findTopButton(page, t("inbox.markAllRead")).waitFor();
  await capture(page, "inbox-headquarters");
});
