import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { getAddresses, runScenario } from "./support/control";
import { createNetwork, expect, test, type Network } from "./support/fixtures";

const openReports = (page: Page) => page.getByRole("tab", { name: "Reports" }).click();

async function createPostWithoutReach(): Promise<string> {
  const [{ id, email }] = (await createNetwork()).dealers;
  const counts = { reach: 0, engagements: 0 };
  await runScenario("metrics/posts", { dealerId: id, caption: "Kış bakımı", counts });
  return email;
}

async function readTotal(page: Page, label: string): Promise<number> {
  const text = await page.getByRole("tab", { name: new RegExp(`^${label}`) }).innerText();
  return Number(text.split("\n")[1].replace(/[^\d.]/g, ""));
}

test("acceptance 8: a post with no reach shows a dash as its engagement rate", async ({
  openApp,
}) => {
  const page = await openApp(await createPostWithoutReach());

  await openReports(page);

  const row = page.getByRole("button", { name: /Kış bakımı.*Reach: 0/ });
  await expect(row.getByText("—", { exact: true })).toBeVisible();
});

test("acceptance 9: the shared workbook has the totals on screen", async ({ openApp }) => {
  const { adminEmail } = await runScenario<Network>("demo-networks");
  const page = await openApp(adminEmail);
  await openReports(page);
  const reach = await readTotal(page, "Reach");
  const rate = await readTotal(page, "Engagement rate");
  const spend = await readTotal(page, "Spend");

  await page.getByRole("button", { name: "Export" }).click();
  await page.getByRole("radio", { name: /Excel/ }).click();
  await page.getByRole("button", { name: "Create file" }).click();
  await expect(page.getByText("Your file is ready")).toBeVisible();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share" }).click();

  const file = await readFile(await (await download).path(), "base64");
  const summary = await runScenario<Record<string, number>>("metrics/workbook-summary", { file });
  expect(reach).toBeGreaterThan(0);
  expect([summary.Reach, summary["Ad spend"]]).toEqual([reach, spend]);
  expect(summary["Engagement rate"] * 100).toBeCloseTo(rate);
});

test("a report stays readable after a restart without the server", async ({ openApp }) => {
  const page = await openApp(await createPostWithoutReach());
  await openReports(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("topPosts"));
  const { apiUrl } = await getAddresses();
  await page.route(`${apiUrl}/**`, (route) => route.abort("internetdisconnected"));

  await page.reload();
  await openReports(page);
  await page.context().setOffline(true);

  await expect(page.getByText("Offline.").last()).toBeVisible();
  await expect(page.getByRole("button", { name: /Kış bakımı.*Reach: 0/ })).toBeVisible();
});
