import type { ContentDetail, ContentMetrics } from "../../src/api/generated";
import { createContent } from "../support/content";
import { getAddresses } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import {
  captureOfflineState,
  captureWorkingState,
  patchResponse,
  reloadWithoutCache,
} from "../support/loadStates";
import { LONG_CAPTION, LONG_NAME } from "../support/longValues";
import { closeSheet, findTopButton } from "../support/navigation";

const VARIANTS = {
  draft: { state: "draft", minutesAhead: null, artwork: [], caption: "Hafta sonu bedava kahve" },
  pending: { state: "pending", artwork: ["suv-launch", "trade-in"] },
  rejected: { state: "rejected", format: "story", artwork: ["trade-in"] },
  late: { state: "approved", artwork: ["hybrid-range"] },
  publishing: { state: "publishing" },
  failed: { state: "failed", artwork: ["test-drive"] },
  unconfirmed: { state: "failed", failureCode: "could_not_confirm" },
  disconnected: {
    state: "failed",
    failedPlatforms: ["facebook", "instagram"],
    failureCode: "account_not_connected",
    failureMessage: null,
  },
};

test("content detail in each state", async ({ openApp, capture, t }) => {
  test.slow();
  const dealer = (await createNetwork()).dealers[0];
  const page = await openApp(dealer.email);
  for (const [name, values] of Object.entries(VARIANTS)) {
    const { id } = await createContent(dealer.id, values);
    await page.goto(new URL(`/content/${id}`, page.url()).href);
    await page.getByText(t("content.history.title")).waitFor();
    await capture(page, `content-${name}`);
  }
});

test("published content with large results", async ({ openApp, capture, t }) => {
  const [dealer] = (await createNetwork([{ name: LONG_NAME }])).dealers;
  const { id } = await createContent(dealer.id, { state: "published", caption: LONG_CAPTION });
  const page = await openApp(dealer.email, `content/${id}`);
  const pulledAt = new Date().toISOString();
  await patchResponse<ContentMetrics>(page, /\/metrics\/content\//, ({ total }) => ({
    total,
    pulledAt,
    platforms: [
      {
        ...total,
        pulledAt,
        platform: "facebook",
        reach: 12_845_678,
        engagements: 1_284_567,
        engagementRate: 10,
      },
      { ...total, pulledAt, platform: "instagram", reach: 0, engagements: 0, engagementRate: null },
    ],
  }));
  await reloadWithoutCache(page);

  await page.getByText(t("time.updated", { age: "" })).waitFor();
  await capture(page, "content-published");

  await page.getByText(t("content.history.created")).scrollIntoViewIfNeeded();
  await capture(page, "content-published-history");
});

test("content actions", async ({ openApp, capture, t }) => {
  const [dealer] = (await createNetwork()).dealers;
  const { id } = await createContent(dealer.id, { state: "scheduled" });
  const page = await openApp(dealer.email, `content/${id}`);
  const context = { page, capture, t };

  await findTopButton(page, t("content.actions.reschedule")).click();
  await page.getByText(t("content.reschedule.losesApproval")).waitFor();
  await capture(page, "content-reschedule");
  await closeSheet(page, t("common.close"));

  await captureOfflineState(context, "content");
  await page.context().setOffline(false);

  await findTopButton(page, t("common.moreActions")).click();
  await page.getByRole("dialog").waitFor();
  await capture(page, "content-menu");

  await page.getByRole("dialog").getByText(t("content.actions.withdraw")).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await capture(page, "content-withdraw");

  await captureWorkingState(
    context,
    /\/withdraw$/,
    "content",
    findTopButton(page, t("content.actions.withdraw")),
  );
  await page.getByText(t("content.history.withdrawn")).waitFor();
  await capture(page, "content-done");
});

test("failed content that a duplicate has replaced", async ({ openApp, capture, t }) => {
  const [dealer] = (await createNetwork()).dealers;
  const { id } = await createContent(dealer.id, { state: "failed" });
  const page = await openApp(dealer.email, `content/${id}`);
  await patchResponse<ContentDetail>(
    page,
    new RegExp(`^${(await getAddresses()).apiUrl}/content/${id}$`),
    (item) => ({
      ...item,
      actions: ["duplicate"],
      publications: item.publications.map((publication) => ({ ...publication, replacementId: id })),
    }),
  );
  await reloadWithoutCache(page);

  await page.getByText(t("content.publication.replaced")).waitFor();
  await capture(page, "content-replaced");
});

test("deleted content", async ({ openApp, capture, t }) => {
  const { email } = (await createNetwork()).dealers[0];
  const page = await openApp(email, `content/${crypto.randomUUID()}`);

  await page.getByText(t("errors.not_found")).waitFor();
  await capture(page, "content-deleted");
});
