import { callApi } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import { captureLoadStates, captureOfflineState } from "../support/loadStates";
import { LONG_NAME } from "../support/longValues";
import { findTopButton } from "../support/navigation";
import { addVirtualAuthenticator } from "../support/passkeys";
import { signInWithCode } from "../support/signIn";

test("settings", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).adminEmail, "settings");
  await page.getByText(t("settings.notifications.title"), { exact: true }).waitFor();
  await capture(page, "settings-admin");

  await page.getByRole("button", { name: t("settings.signOut") }).scrollIntoViewIfNeeded();
  await capture(page, "settings-notifications");
  await captureOfflineState({ page, capture, t }, "settings");
});

test("passkeys", async ({ openApp, capture, t, language }) => {
  const [{ email }] = (await createNetwork([{ name: LONG_NAME }])).dealers;
  await callApi(email, "PATCH", "/me", { language });
  const page = await openApp();
  await addVirtualAuthenticator(page);
  await signInWithCode(page, t, email);
  await page.getByText(t("auth.passkey.offerTitle")).waitFor();
  await capture(page, "settings-passkey-offer");

  await page.getByRole("button", { name: t("auth.passkey.notNow") }).click();
  await page.getByRole("button", { name: t("common.settings") }).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await capture(page, "settings-dealer");

  await page.getByRole("button", { name: t("settings.passkeys.title") }).click();
  await page.getByText(t("settings.passkeys.emptyTitle")).waitFor();
  await capture(page, "settings-passkeys-empty");

  await page.getByRole("button", { name: t("auth.passkey.add") }).click();
  const removeButton = page.getByText(t("settings.passkeys.remove"), { exact: true });
  await removeButton.waitFor();
  await capture(page, "settings-passkeys-done");

  await removeButton.click();
  await page.getByRole("alertdialog").waitFor();
  await capture(page, "settings-passkey-remove");
});

test("settings while loading and after an error", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).managerEmail, "settings");
  const passkeysButton = page.getByRole("button", { name: t("settings.passkeys.title") });
  const context = { page, capture, t };

  await captureLoadStates(context, /\/passkeys$/, "settings-passkeys", () =>
    passkeysButton.click(),
  );

  await findTopButton(page, t("common.back")).click();
  await captureLoadStates(context, /\/notification-preferences$/, "settings", () =>
    passkeysButton.scrollIntoViewIfNeeded(),
  );
});
