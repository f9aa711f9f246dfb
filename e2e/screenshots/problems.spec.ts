import type { BrandRuleList } from "../../src/api/generated";
import { advanceSteps } from "../support/composer";
import { callApi, runScenario } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import { patchResponse, reloadWithoutCache } from "../support/loadStates";
import { findTopButton, openTab, pressControl } from "../support/navigation";
import { addVirtualAuthenticator } from "../support/passkeys";

test("failed sign-in", async ({ openApp, capture, t }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp();
  await addVirtualAuthenticator(page);

  await pressControl(page, t("auth.passkey.use"));
  await page.getByText(t("auth.passkey.signInFailed")).scrollIntoViewIfNeeded();
  await capture(page, "auth-passkey-failed");

  await page.getByLabel(t("auth.email")).fill(email);
  await pressControl(page, t("auth.sendCode"));
  await page.getByLabel(t("auth.code")).fill("000000");
  await page.getByText(t("auth.errors.code_incorrect")).waitFor();
  await capture(page, "auth-code-incorrect");
});

test("expiring connection and a full inbox", async ({ openApp, capture, t }) => {
  const [dealer] = (await createNetwork()).dealers;
  await runScenario("accounts/expiry", { dealerId: dealer.id, dayCount: 5 });
  const page = await openApp(dealer.email);
  await patchResponse(page, /\/unread-count/, () => ({ count: 100 }));
  await reloadWithoutCache(page);

  await page.getByText("99+").waitFor();
  await page.getByText(t("accounts.reconnect")).waitFor();
  await capture(page, "home-expiring");
});

test("sign-out with an unsynced draft", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).dealers[0].email, "compose");
  await page.route(/\/content$/, (route) => route.abort());
  await advanceSteps(page, t);
  await page.getByRole("textbox", { name: t("composer.caption.label") }).fill("Yeni SUV");
  await findTopButton(page, t("common.close")).click();

  await pressControl(page, t("common.settings"));
  await pressControl(page, t("settings.signOut"));
  await page.getByText(t("settings.unsyncedTitle")).waitFor();
  await capture(page, "settings-sign-out");
});

test("brand rule changed by a colleague", async ({ openApp, capture, t }) => {
  const { managerEmail, adminEmail } = await createNetwork();
  const [rule] = (await callApi<BrandRuleList>(adminEmail, "GET", "/brand-rules")).items;
  const page = await openApp(managerEmail, "brand-rules");
  await pressControl(page, rule.text);

  await callApi(adminEmail, "PATCH", `/brand-rules/${rule.id}`, { ...rule, text: "Yeni kural" });
  await page.getByText(t("brandRules.form.outdated")).waitFor();
  await capture(page, "brand-rules-form-outdated");
});

test("denied location", async ({ openApp, capture, t }) => {
  const { adminEmail, dealers } = await createNetwork();
  const page = await openApp(adminEmail, `admin/dealers/${dealers[0].id}`);
  await page.context().grantPermissions([]);

  await pressControl(page, t("admin.location.useCurrent"));
  await page.getByText(t("admin.location.denied")).scrollIntoViewIfNeeded();
  await capture(page, "admin-dealer-location-denied");
});

test("crash", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).dealers[0].email);
  await patchResponse(page, /\/notifications$/, () => ({ items: [null], nextCursor: null }));

  await openTab(page, t("tabs.Inbox"));
  await page.getByText(t("common.crash.title")).waitFor();
  await capture(page, "crash");
});
