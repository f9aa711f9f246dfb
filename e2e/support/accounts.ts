import type { Locator, Page } from "@playwright/test";

/** Presses `button` and passes the fake Meta login page that it opens. */
export async function logInToMeta(
  page: Page,
  button: Locator,
  { pageCount = 3, declinedPermission = "" } = {},
): Promise<void> {
  const [popup] = await Promise.all([page.waitForEvent("popup"), button.click()]);
  await popup.getByLabel("Number of Pages").fill(String(pageCount));
  if (declinedPermission) {
    await popup.getByLabel(declinedPermission).uncheck();
  }
  await popup.getByRole("button", { name: "Continue" }).click({ noWaitAfter: true });
}
