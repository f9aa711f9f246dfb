import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { ContentPage } from "../src/api/generated";
import { logInToMeta } from "./support/accounts";
import { advanceSteps, pickFiles, pressButton, readPhoto } from "./support/composer";
import { callApi, controlMeta, listMail, runScenario } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";
import { buildDealerCsv, chooseCsv } from "./support/imports";
import { signInWithCode } from "./support/signIn";

async function signInFirstTime(page: Page, t: TFunction, email: string): Promise<void> {
  await signInWithCode(page, t, email);
  await pressButton(page, "Not now");
}

async function connectAccounts(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Connect accounts" }).click();
  await logInToMeta(page, page.getByRole("button", { name: "Continue with Facebook" }));
  await page.getByRole("button", { name: "Facebook Page: Choose" }).click();
  await page.getByRole("radio", { name: "@ilgazoto" }).click();
  await pressButton(page, "Connect");
  await page.getByText("Connected", { exact: true }).first().waitFor();
  await pressButton(page, "Back");
}

test("a new organization imports 300 dealers, and an invited dealer publishes", async ({
  openApp,
  t,
}) => {
  test.slow();
  const { adminEmail, emailDomain } = await runScenario<{
    adminEmail: string;
    emailDomain: string;
  }>("organizations");
  const dealerEmail = `bayi1@${emailDomain}`;

  await test.step("the admin imports the network", async () => {
    const page = await openApp();
    await signInFirstTime(page, t, adminEmail);
    await pressButton(page, "Settings");
    await page.getByRole("button", { name: /^Admin/ }).click();
    await pressButton(page, "Import a spreadsheet");
    await chooseCsv(page, "Choose a file", buildDealerCsv(300, emailDomain));
    await expect(page.getByLabel("New dealers: 300")).toBeVisible();
    await pressButton(page, "Confirm import");
    await expect(page.getByText("Import complete")).toBeVisible();
  });

  await expect
    .poll(() => listMail(dealerEmail), { timeout: 60_000 })
    .toMatchObject([{ subject: "Anadolu Motor has invited you to Vitrin" }]);

  await test.step("the dealer connects accounts and posts", async () => {
    const page = await openApp();
    await signInFirstTime(page, t, dealerEmail);
    await connectAccounts(page);
    await pressButton(page, "Create");
    await pickFiles(page, t, [readPhoto()]);
    await advanceSteps(page, t);
    await page.getByRole("textbox", { name: "Caption" }).fill(`Açılış ${emailDomain}`);
    await advanceSteps(page, t, 2);
    await pressButton(page, "Publish now");
  });

  await expect
    .poll(() => callApi<ContentPage>(dealerEmail, "GET", "/content"), { timeout: 60_000 })
    .toMatchObject({ items: [{ state: "published" }] });
  const posts = await controlMeta<object[]>("objects?kind=facebook_post");
  expect(posts.filter((post) => JSON.stringify(post).includes(emailDomain))).toHaveLength(1);
});

test("a deactivated user is signed out while the app is open", async ({ openApp }) => {
  const network = await createNetwork();
  const dealerPage = await openApp(network.dealers[0]!.email);
  await dealerPage.getByText("Create your first post").waitFor();
  const adminPage = await openApp(network.adminEmail, "admin/users");

  await adminPage.getByRole("button", { name: "Deniz Kaya" }).click();
  await adminPage.getByRole("switch", { name: "Active" }).click();
  await pressButton(adminPage, "Save");

  await expect(dealerPage.getByLabel("Work email")).toBeVisible();
  await expect(adminPage.getByText("Deactivated", { exact: true })).toBeVisible();
});

test("an admin adds a dealer in a new region and finds it in the audit log", async ({
  openApp,
}) => {
  const page = await openApp((await createNetwork([])).adminEmail, "admin/dealers");

  await pressButton(page, "Add dealer");
  await page.getByLabel("Dealer name").fill("Lara Oto");
  await page.getByLabel("Monthly ad cap").fill("1,250.50");
  await pressButton(page, "New region");
  await page.getByLabel("Region name").fill("Akdeniz");
  await pressButton(page, "Save");
  await pressButton(page, "Akdeniz");
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: /Lara Oto.*Akdeniz.*₺1,250.50/ })).toBeVisible();
  await page.goto(page.url().replace(/admin\/.*/, "admin/audit"));
  await expect(page.getByText("Region: Akdeniz")).toBeVisible();
});
