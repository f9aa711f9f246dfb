import type { Page } from "@playwright/test";
import type { ApprovalPage } from "../src/api/generated";
import { pickFiles, pressButton, readPhoto } from "./support/composer";
import { callApi, controlMeta, runScenario } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";

async function createDealerWithPost(overrides: Record<string, unknown> = {}) {
  const network = await createNetwork([overrides]);
  const dealer = network.dealers[0]!;
  const post = await runScenario<{ id: string }>("content", {
    dealerId: dealer.id,
    state: "published",
  });
  return { network, dealer, post };
}

async function openNextStep(page: Page, stepName: string): Promise<void> {
  await pressButton(page, "Next");
  await expect(page.getByRole("button", { name: `: ${stepName}` })).toHaveAttribute(
    "aria-selected",
    "true",
  );
}

async function listCampaignStatuses(adAccountId: string): Promise<string[]> {
  const path = `objects?kind=campaign&parent_id=act_${adAccountId}`;
  const campaigns = await controlMeta<{ fields: { status: string } }[]>(path);
  return campaigns.map(({ fields }) => fields.status);
}

test("acceptance 6: an ad that exceeds the monthly cap is blocked", async ({ openApp }) => {
  const { dealer, post } = await createDealerWithPost({ monthlyAdCap: 5000 });
  await runScenario("ads", { dealerId: dealer.id, dailyBudget: 4000, dayCount: 1 });
  const page = await openApp(dealer.email, `quick-ad?contentId=${post.id}`);
  await openNextStep(page, "Budget");

  await page.getByLabel("Daily budget").fill("100");
  await page.getByRole("button", { name: "End date" }).click();
  const picker = page.getByLabel("date picker");
  const endDate = new Date((await picker.getAttribute("min"))!);
  endDate.setUTCDate(endDate.getUTCDate() + 10);
  await picker.fill(endDate.toISOString().slice(0, 10));
  await pressButton(page, "Done");
  await pressButton(page, "Next");

  await expect(page.getByText("exceeds monthly cap by 100.")).toBeVisible();
  await expect(page.getByText("11 days")).toBeVisible();
  await expect(page.getByRole("button", { name: "Send for approval" })).toHaveCount(0);
});

test("Promote submits an ad in four taps, and it runs after approval", async ({ openApp }) => {
  const { network, dealer, post } = await createDealerWithPost();
  const page = await openApp(dealer.email, `content/${post.id}`);

  await pressButton(page, "Promote");
  await openNextStep(page, "Budget");
  await openNextStep(page, "Review");
  await pressButton(page, "Send for approval");

  await expect(page.getByText("once headquarters approves it")).toBeVisible();
  const { items } = await callApi<ApprovalPage>(network.managerEmail, "GET", "/approvals");
  await callApi(network.managerEmail, "PATCH", `/approvals/${items[0]!.id}`, {
    decision: "approved",
    version: items[0]!.ad!.version,
  });
  await expect(page.getByText("Active", { exact: true })).toBeVisible({ timeout: 40_000 });
  expect(await listCampaignStatuses(dealer.adAccountId)).toEqual(["ACTIVE"]);
});

test("a new photo becomes a lead ad with the dragged radius", async ({ openApp, t }) => {
  const dealer = (await createNetwork([{ requiresApproval: false }])).dealers[0]!;
  const page = await openApp(dealer.email, "quick-ad");
  await pressButton(page, "New media");
  await pickFiles(page, t, [readPhoto()]);
  await page.getByLabel("Ad text").fill("Test sürüşüne bekliyoruz");
  await openNextStep(page, "Audience");
  await page.getByRole("radio", { name: "Leads" }).click();
  await page.getByLabel("Privacy policy link").fill("example.com/gizlilik");

  await page.getByRole("slider", { name: "Distance from your showroom" }).hover();
  await page.mouse.down();
  const thumb = (await page.getByRole("slider").first().boundingBox())!;
  await page.mouse.move(page.viewportSize()!.width - 2, thumb.y, { steps: 12 });
  await page.mouse.up();
  await openNextStep(page, "Budget");
  await openNextStep(page, "Review");
  await pressButton(page, "Start ad");

  await expect(page.getByText("Leads · 80 km")).toBeVisible();
  await expect.poll(() => listCampaignStatuses(dealer.adAccountId)).toEqual(["ACTIVE"]);
});

test("headquarters pauses a dealer's ad at Meta", async ({ openApp }) => {
  const network = await createNetwork();
  const dealer = network.dealers[0]!;
  await runScenario("ads", { dealerId: dealer.id });
  const page = await openApp(network.managerEmail);
  await page.getByRole("tab", { name: "Ads" }).click();

  await pressButton(page, "Pause");

  await expect(page.getByText("Paused", { exact: true })).toBeVisible();
  expect(await listCampaignStatuses(dealer.adAccountId)).toEqual(["PAUSED"]);
});

test("one cap for several dealers appears in each one's history", async ({ openApp }) => {
  const network = await createNetwork([{}, { name: "Gebze Plaza" }]);
  const page = await openApp(network.managerEmail, "budget-caps");

  await pressButton(page, "Set one cap for all (2)");
  await page.getByLabel("Monthly cap").fill("12,500.50");
  await pressButton(page, "Save");
  await pressButton(page, "Apply");
  await page.getByRole("button", { name: /Gebze Plaza.*12,500.50/ }).click();

  await expect(page.getByText("₺20,000 → ₺12,500.50")).toBeVisible();
  await expect(page.getByText("Murat Demir")).toBeVisible();
});
