import { createNetwork, test } from "../support/fixtures";

test("sign in", async ({ openApp, capture, t }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp();
  const sendButton = page.getByRole("button", { name: t("auth.sendCode") });

  await page.getByLabel(t("auth.email")).fill("nobody@example.com");
  await capture(page, "auth-email");

  await sendButton.click();
  await page.getByText(t("auth.errors.account_not_found")).waitFor();
  await capture(page, "auth-unknown-account");

  await page.getByLabel(t("auth.email")).fill(email);
  await sendButton.click();
  await page.getByLabel(t("auth.code")).fill("123");
  await capture(page, "auth-code");
});
