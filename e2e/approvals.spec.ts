import type { ContentDetail } from "../src/api/generated";
import { createContent } from "./support/content";
import { callApi, controlMeta, runScenario } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";

const PUBLISHING_TIMEOUT_MS = 30_000;

test("acceptance 3: rejecting needs a comment, and notifies the dealer", async ({ openApp }) => {
  const { managerEmail, dealers } = await createNetwork();
  await createContent(dealers[0]!.id, { state: "pending" });
  const manager = await openApp(managerEmail);
  await manager.getByRole("tab", { name: "Approvals" }).click();
  await manager.getByRole("button", { name: "Reject", exact: true }).click();

  await manager.getByRole("button", { name: "Reject and notify" }).click();
  await expect(manager.getByText("Tell the dealer what to change.")).toBeVisible();

  await manager.getByLabel("Comment").fill("Please hide the number plate.");
  await manager.getByRole("button", { name: "Reject and notify" }).click();
  await expect(manager.getByText("All caught up")).toBeVisible();

  const dealer = await openApp(dealers[0]!.email);
  await dealer.getByRole("tab", { name: /^Inbox/ }).click();
  await dealer.getByRole("button", { name: /Post rejected/ }).click();
  await expect(dealer.getByText("Rejected", { exact: true }).last()).toBeVisible();
  await expect(
    dealer.getByRole("alert").filter({ hasText: "Rejected by headquarters" }),
  ).toContainText("Please hide the number plate.");
});

test("acceptance 4: an approved item is published when its time arrives", async ({ openApp }) => {
  const { managerEmail, dealers } = await createNetwork();
  const { id: dealerId, email, pageId, instagramId } = dealers[0]!;
  const item = await createContent(dealerId, { state: "pending", minutesAhead: 10 });
  const manager = await openApp(managerEmail);
  await manager.getByRole("tab", { name: "Approvals" }).click();
  await manager.getByRole("button", { name: "Approve", exact: true }).click();
  await manager.getByText("All caught up").waitFor();
  const dealer = await openApp(email, `content/${item.id}`);
  await dealer.getByText("Scheduled to publish").waitFor();

  await runScenario("content/advance", { contentId: item.id, minutes: 10 });

  await expect(dealer.getByText("Went live")).toBeVisible({ timeout: PUBLISHING_TIMEOUT_MS });
  const { publications } = await callApi<ContentDetail>(email, "GET", `/content/${item.id}`);
  const postLists = await Promise.all([
    controlMeta<{ id: string }[]>(`objects?kind=facebook_post&parent_id=${pageId}`),
    controlMeta<{ id: string }[]>(`objects?kind=instagram_media&parent_id=${instagramId}`),
  ]);
  expect(postLists.map((posts) => posts.map(({ id }) => id))).toEqual(
    publications.map(({ externalPostId }) => [externalPostId]),
  );
  await dealer.getByRole("button", { name: "Back" }).click();
  await dealer.getByRole("tab", { name: /^Inbox/ }).click();
  await expect(dealer.getByRole("button", { name: /Post published/ })).toBeVisible();
});

test("a bulk approval reports the item that a new brand rule blocks", async ({ openApp }) => {
  const { managerEmail, dealers } = await createNetwork();
  await createContent(dealers[0]!.id, { state: "pending", caption: "Büyük çekiliş" });
  await createContent(dealers[0]!.id, { state: "pending", caption: "Kış bakımı" });
  const page = await openApp(managerEmail, "brand-rules");
  await page.getByRole("button", { name: "Add a rule" }).click();
  await page.getByLabel("Rule", { exact: true }).fill("No giveaways.");
  await page.getByLabel("Banned words").fill("çekiliş*");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Approvals" }).click();

  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await page.getByRole("button", { name: "Approve", exact: true }).click();
  await page.getByText("Approve 2 items?").waitFor();
  await page.getByRole("button", { name: "Approve", exact: true }).last().click();

  await expect(page.getByRole("dialog", { name: "1 of 2 decided" })).toContainText(
    "Not allowed by your brand rules: çekiliş",
  );
  await expect(page.getByRole("tab", { name: "Content 1" })).toBeVisible();
});
