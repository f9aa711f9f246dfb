import { createNetwork, test } from "../support/fixtures";
import { captureWorkingState } from "../support/loadStates";
import { findTopButton } from "../support/navigation";

test("sign in", async ({ openApp, capture, t }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp();
  const sendButton = findTopButton(page, t("auth.sendCode"));

  await page.getByLabel(t("auth.email")).fill("nobody@example.com");
  await capture(page, "auth-email");

  await captureWorkingState({ page, capture, t }, /\/auth\/challenge/, "auth", sendButton);
  await page.getByText(t("auth.errors.account_not_found")).waitFor();
  await capture(page, "auth-unknown-account");

  await page.getByLabel(t("auth.email")).fill(email);
  await sendButton.click();
  await page.getByLabel(t("auth.code")).fill("123");
  await capture(page, "auth-code");

  await page.context().setOffline(true);
  await page.getByLabel(t("auth.code")).fill("123456");
  await page.getByText(t("errors.server_unreachable")).waitFor();
  await capture(page, "auth-offline");
});
