import { logInToMeta } from "../support/accounts";
import { runScenario } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

test("connecting accounts", async ({ openApp, capture, t }) => {
  const [dealer] = (await createNetwork([{ name: "Ilgaz Oto", accountStatus: null }])).dealers;
  const page = await openApp(dealer.email, "accounts");
  const getButton = (name: string) => page.getByRole("button", { name });
  await getButton(t("accounts.logIn")).waitFor();
  await capture(page, "accounts-empty");

  await logInToMeta(page, getButton(t("accounts.logIn")), {
    declinedPermission: "pages_show_list",
  });
  await page.getByText(t("accounts.select.noPagesTitle")).waitFor();
  await capture(page, "accounts-no-pages");

  await logInToMeta(page, getButton(t("accounts.logInAgain")), {
    pageCount: 310,
    declinedPermission: "leads_retrieval",
  });
  await getButton(t("accounts.page")).click();
  await page.getByRole("radio").first().waitFor();
  await capture(page, "accounts-pages");

  await page.getByRole("radio", { name: "@ilgazoto" }).click();
  await getButton(`${t("accounts.adAccount")}:`).click();
  await page.getByRole("radio", { name: "EUR" }).waitFor();
  await capture(page, "accounts-ad-accounts");

  await getButton(t("common.close")).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await capture(page, "accounts-selection");

  await page.getByRole("button", { name: t("accounts.select.submit"), exact: true }).click();
  await page.getByText(t("accounts.statuses.connected"), { exact: true }).first().waitFor();
  await capture(page, "accounts-connected");
});

test("accounts that need a reconnect", async ({ openApp, capture, t }) => {
  const seeds = [{ name: "Nilüfer Motor", accountStatus: "expired" }, {}];
  const [expired, expiring] = (await createNetwork(seeds)).dealers;
  await runScenario("accounts/expiry", { dealerId: expiring.id, dayCount: 5 });

  const expiredPage = await openApp(expired.email, "accounts");
  await expiredPage.getByText(t("accounts.brokenMessage")).waitFor();
  await expiredPage.context().setOffline(true);
  await expiredPage.getByText(t("common.offline.actionDisabled")).waitFor();
  await capture(expiredPage, "accounts-expired-offline");

  const page = await openApp(expiring.email, "accounts");
  await page.getByText(t("accounts.expiringMessage")).waitFor();
  await capture(page, "accounts-expiring");

  await page.getByRole("button", { name: t("accounts.disconnect.action") }).click();
  await page.getByText(t("accounts.disconnect.title")).waitFor();
  await capture(page, "accounts-disconnect");
});

test("accounts while loading and after an error", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).dealers[0].email, "accounts");

  await captureLoadStates({ page, capture, t }, /\/social-accounts/, "accounts");
});
