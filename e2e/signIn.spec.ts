import { createNetwork, expect, test } from "./support/fixtures";
import { addVirtualAuthenticator } from "./support/passkeys";
import { signInWithCode } from "./support/signIn";

test("acceptance 1: an unknown account cannot sign in or register", async ({ openApp }) => {
  const page = await openApp();

  await page.getByLabel("Work email").fill("nobody@example.com");
  await page.getByRole("button", { name: "Email me a code" }).click();

  await expect(page.getByText("No account found; contact your headquarters.")).toBeVisible();
  await expect(page.getByText(/sign up|register|create account/i)).toHaveCount(0);
});

test("a passkey added after an email sign-in signs the user in again", async ({ openApp, t }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp();
  await addVirtualAuthenticator(page);
  await signInWithCode(page, t, email);
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await page.getByText("Passkey added").waitFor();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();

  await page.getByRole("button", { name: "Use a passkey" }).click();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});
