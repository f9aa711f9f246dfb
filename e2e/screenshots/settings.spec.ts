import { callApi } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import { addVirtualAuthenticator } from "../support/passkeys";
import { signInWithCode } from "../support/signIn";

test("settings", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).adminEmail, "settings");
  await capture(page, "settings-admin");

  await page.getByRole("button", { name: t("settings.signOut") }).scrollIntoViewIfNeeded();
  await capture(page, "settings-notifications");

  await page.context().setOffline(true);
  await capture(page, "settings-offline");
});

test("passkeys", async ({ openApp, capture, t, language }) => {
  const [{ email }] = (await createNetwork()).dealers;
  await callApi(email, "PATCH", "/me", { language });
  const page = await openApp();
  await addVirtualAuthenticator(page);
  await signInWithCode(page, t, email);
  await page.getByText(t("auth.passkey.offerTitle")).waitFor();
  await capture(page, "settings-passkey-offer");

  await page.getByRole("button", { name: t("auth.passkey.notNow") }).click();
  await page.getByRole("button", { name: t("common.settings") }).click();
  await capture(page, "settings-dealer");

  await page.getByRole("button", { name: t("settings.passkeys.title") }).click();
  await capture(page, "settings-passkeys-empty");

  await page.getByRole("button", { name: t("auth.passkey.add") }).click();
  await page.getByText(t("settings.passkeys.remove"), { exact: true }).click();
  await capture(page, "settings-passkey-remove");
});
