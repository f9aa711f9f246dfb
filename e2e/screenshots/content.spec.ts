import type { ContentPage } from "../../src/api/generated";
import { createContent } from "../support/content";
import { callApi, getAddresses, runScenario } from "../support/control";
import { createNetwork, test, type Network } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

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
  const dealer = (await createNetwork()).dealers[0]!;
  const page = await openApp(dealer.email);
  for (const [name, values] of Object.entries(VARIANTS)) {
    const { id } = await createContent(dealer.id, values);
    await page.goto(new URL(`/content/${id}`, page.url()).href);
    await page.getByText(t("content.history.title")).waitFor();
    await capture(page, `content-${name}`);
  }
});

test("published content with its results", async ({ openApp, capture, t }) => {
  const { email } = (await runScenario<Network>("demo-networks")).dealers[0]!;
  const { items } = await callApi<ContentPage>(
    email,
    "GET",
    "/content?states=published&format=post",
  );
  const page = await openApp(email, `content/${items[0]!.id}`);

  await page.getByText(t("content.history.title")).waitFor();
  await capture(page, "content-published");

  await page.getByText(t("content.history.created")).scrollIntoViewIfNeeded();
  await capture(page, "content-published-history");
});

test("content actions", async ({ openApp, capture, t }) => {
  const dealer = (await createNetwork()).dealers[0]!;
  const { id } = await createContent(dealer.id, { state: "scheduled" });
  const page = await openApp(dealer.email, `content/${id}`);

  await page.getByRole("button", { name: t("common.moreActions") }).click();
  await capture(page, "content-menu");

  await page.getByRole("dialog").getByText(t("content.actions.reschedule")).click();
  await page.getByText(t("content.reschedule.losesApproval")).waitFor();
  await capture(page, "content-reschedule");

  await page
    .getByRole("button", { name: t("common.close") })
    .last()
    .click();
  await page.context().setOffline(true);
  await page.getByText(t("common.offline.actionDisabled")).first().waitFor();
  await capture(page, "content-offline");
});

test("deleted content", async ({ openApp, capture, t }) => {
  const { email } = (await createNetwork()).dealers[0]!;
  const page = await openApp(email, `content/${crypto.randomUUID()}`);

  await page.getByText(t("errors.not_found")).waitFor();
  await capture(page, "content-deleted");
});

test("content while loading and after an error", async ({ openApp, capture, t }) => {
  const contentId = crypto.randomUUID();
  const page = await openApp((await createNetwork()).dealers[0].email, `content/${contentId}`);
  const url = `${(await getAddresses()).apiUrl}/content/${contentId}`;

  await captureLoadStates({ page, capture, t }, url, "content");
});
