import { runScenario } from "../support/control";
import { createNetwork, test } from "../support/fixtures";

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
  dayCount: 7,
  publishedCount: 1240,
  failedCount: 3,
  reason: "Geri çağırma duyurusu bekleniyor.",
};

test("inbox", async ({ openApp, capture, t }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email);
  await page.getByRole("tab", { name: t("tabs.Inbox") }).click();
  await capture(page, "inbox-empty");

  const codes = [
    "brand_post_offered",
    "reconnect_required",
    "ad_approved",
    "ad_half_spent",
    "content_high_reach",
    "content_published",
    "content_rejected",
  ];
  await runScenario("notifications", { email, codes, params });
  await page.getByText(params.comment).waitFor();
  await capture(page, "inbox-unread");

  await page.getByRole("button", { name: t("inbox.markAllRead") }).click();
  await page.getByRole("button", { name: t("inbox.markAllRead") }).waitFor({ state: "detached" });
  await page.context().setOffline(true);
  await capture(page, "inbox-offline");
});

test("inbox loading and error", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).managerEmail);
  const request = new Promise<() => Promise<void>>(
    (resolve) => void page.route(/\/notifications(\?|$)/, (route) => resolve(() => route.abort())),
  );
  await page.getByRole("tab", { name: t("tabs.Inbox") }).click();
  await capture(page, "inbox-loading", { isLoading: true });

  await (
    await request
  )();
  await capture(page, "inbox-error");
});
