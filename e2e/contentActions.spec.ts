import type { Page } from "@playwright/test";
import type { ContentDetail } from "../src/api/generated";
import { createContent } from "./support/content";
import { callApi } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";

async function arrangeItem(state: string) {
  const [dealer] = (await createNetwork()).dealers;
  const { id } = await createContent(dealer.id, { state, caption: "Kış bakımı" });
  const path = `content/${id}`;
  const fetchItem = () => callApi<ContentDetail>(dealer.email, "GET", `/${path}`);
  return { email: dealer.email, path, fetchItem };
}

async function selectAction(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("dialog").getByText(name, { exact: true }).click();
}

async function confirmAction(page: Page, name: string): Promise<void> {
  await selectAction(page, name);
  await page.getByRole("alertdialog").getByRole("button", { name }).click();
}

test("a withdrawn item returns to draft", async ({ openApp }) => {
  const { email, path, fetchItem } = await arrangeItem("pending");
  const page = await openApp(email, path);

  await confirmAction(page, "Withdraw");

  await expect(page.getByText("Withdrawn", { exact: true })).toBeVisible();
  expect(await fetchItem()).toMatchObject({ state: "draft" });
});

test("deleting an item closes its screen", async ({ openApp }) => {
  const { email, path, fetchItem } = await arrangeItem("draft");
  const page = await openApp(email, path);

  await confirmAction(page, "Delete");

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await expect(fetchItem()).rejects.toThrow("404");
});

test("a duplicate opens in the composer with the same caption", async ({ openApp }) => {
  const { email, path } = await arrangeItem("published");
  const page = await openApp(email, path);

  await selectAction(page, "Duplicate");
  await page.getByRole("button", { name: "Next", exact: true }).click();

  await expect(page.getByRole("textbox", { name: "Caption" })).toHaveValue("Kış bakımı");
});

test("an item that was approved late can be published now", async ({ openApp }) => {
  const { email, path } = await arrangeItem("approved");
  const page = await openApp(email, path);

  await confirmAction(page, "Publish now");

  await expect(page.getByText("Went live")).toBeVisible({ timeout: 30_000 });
});
