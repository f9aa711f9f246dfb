import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { runScenario } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";

test("acceptance 12: labels and dates switch to Turkish without a restart", async ({ openApp }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email);
  const today = new Date(new Date().toLocaleString("en-US", { timeZone: "Europe/Istanbul" }));
  await expect(page.getByText(format(today, "EEEE d MMMM", { locale: enGB }))).toBeVisible();

  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "Türkçe" }).click();
  await page.getByRole("button", { name: "Geri" }).click();

  await expect(page.getByRole("tab", { name: "Takvim" })).toBeVisible();
  await expect(page.getByText(format(today, "d MMMM EEEE", { locale: tr }))).toBeVisible();
});

test("a notification about a deleted item is explained", async ({ openApp }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email);
  await page.getByRole("tab", { name: "Inbox" }).click();
  await page.getByText("You are all caught up").waitFor();

  await runScenario("notifications", {
    email,
    codes: ["content_approved"],
    params: { title: "Yeni SUV" },
  });
  await page.getByRole("button", { name: /Unread, Post approved/ }).click();

  await expect(page.getByText("This no longer exists. It may have been deleted.")).toBeVisible();
});
