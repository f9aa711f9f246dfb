import { logInToMeta } from "../support/accounts";
import { runScenario } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import { captureOfflineState, captureWorkingState } from "../support/loadStates";
import { LONG_NAME } from "../support/longValues";
import { closeSheet, findTopButton } from "../support/navigation";

test("connecting accounts", async ({ openApp, capture, t }) => {
  const [dealer] = (await createNetwork([{ name: "Ilgaz Oto", accountStatus: null }])).dealers;
  const page = await openApp(dealer.email, "accounts");
  await findTopButton(page, t("accounts.logIn")).waitFor();
  await capture(page, "accounts-empty");

  await logInToMeta(page, findTopButton(page, t("accounts.logIn")), {
    declinedPermission: "pages_show_list",
  });
  await page.getByText(t("accounts.select.noPagesTitle")).waitFor();
  await capture(page, "accounts-no-pages");

  await logInToMeta(page, findTopButton(page, t("accounts.logInAgain")), {
    pageCount: 310,
    declinedPermission: "leads_retrieval",
  });
  await page.getByRole("button", { name: t("accounts.page") }).click();
  await page.getByRole("radio").first().waitFor();
  await capture(page, "accounts-pages");

  await page.getByRole("radio", { name: "@ilgazoto" }).click();
  await page.getByRole("button", { name: `${t("accounts.adAccount")}:` }).click();
  await page.getByRole("radio", { name: "EUR" }).waitFor();
  await capture(page, "accounts-ad-accounts");

  await closeSheet(page, t("common.close"));
  await capture(page, "accounts-selection");

  const submitButton = findTopButton(page, t("accounts.select.submit"));
  await captureWorkingState({ page, capture, t }, /\/social-accounts$/, "accounts", submitButton);
  await page.getByText(t("accounts.statuses.connected"), { exact: true }).first().waitFor();
  await capture(page, "accounts-connected");
});

test("accounts that need a reconnect", async ({ openApp, capture, t }) => {
  const seeds = [{ name: LONG_NAME, accountStatus: "expired" }, {}];
  const [expired, expiring] = (await createNetwork(seeds)).dealers;
  await runScenario("accounts/expiry", { dealerId: expiring.id, dayCount: 5 });

  const expiredPage = await openApp(expired.email, "accounts");
  await expiredPage.getByText(t("accounts.disconnectedMessage")).waitFor();
  await captureOfflineState({ page: expiredPage, capture, t }, "accounts-expired");

  const page = await openApp(expiring.email, "accounts");
  await page.getByText(t("accounts.expiringMessage")).waitFor();
  await capture(page, "accounts-expiring");

  await page.getByRole("button", { name: t("accounts.disconnect.action") }).click();
  await page.getByText(t("accounts.disconnect.title")).waitFor();
  await capture(page, "accounts-disconnect");
});
