import { listMail } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";

test("acceptance 1: an unknown account cannot sign in or register", async ({ openApp }) => {
  const page = await openApp();

  await page.getByLabel("Work email").fill("nobody@example.com");
  await page.getByRole("button", { name: "Email me a code" }).click();

  await expect(page.getByText("No account found; contact your headquarters.")).toBeVisible();
  await expect(page.getByText(/sign up|register|create account/i)).toHaveCount(0);
});

test("an emailed code signs a dealer in", async ({ openApp }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp();

  await page.getByLabel("Work email").fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await page.getByLabel("Sign-in code").waitFor();
  const [mail] = await listMail(email);
  await page.getByLabel("Sign-in code").fill(mail.body.match(/\d{6}/)![0]);

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});
