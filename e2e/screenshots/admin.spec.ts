import type { Page } from "@playwright/test";
import type { AdminDealer } from "../../src/api/generated";
import { runScenario } from "../support/control";
import { createNetwork, test, type Network } from "../support/fixtures";
import { buildDealerCsv, chooseCsv } from "../support/imports";
import { captureWorkingState, patchResponse } from "../support/loadStates";
import { findButton } from "../support/navigation";

const pressButton = (page: Page, name: string) =>
  page
    .getByRole("button", { name: new RegExp(`^${name}`) })
    .last()
    .click();

test("admin lists and forms", async ({ openApp, capture, t }) => {
  test.slow();
  const network = await runScenario<Network>("demo-networks");
  const page = await openApp(network.adminEmail, "admin");
  const goBack = () => pressButton(page, t("common.back"));
  await page.getByRole("heading", { name: t("admin.menu.network") }).waitFor();
  await capture(page, "admin-menu");

  await pressButton(page, t("admin.regions.title"));
  await page.getByRole("button", { name: "Ege" }).waitFor();
  await capture(page, "admin-regions");
  await pressButton(page, "Ege");
  await page.getByLabel(t("admin.regions.name")).fill("Ege Kıyıları");
  await capture(page, "admin-region-edit");
  await goBack();
  await capture(page, "admin-region-discard");
  await pressButton(page, t("common.discard.cancel"));
  await captureWorkingState(
    { page, capture, t },
    /\/regions\/[^/]+$/,
    "admin-region",
    findButton(page, t("common.save")),
  );
  const savedMessage = page.getByText(t("common.saved"), { exact: true });
  await savedMessage.waitFor();
  await capture(page, "admin-region-done");
  await savedMessage.waitFor({ state: "hidden" });
  await goBack();

  await pressButton(page, t("admin.dealers.title"));
  await page.getByRole("button", { name: "Bodrum" }).waitFor();
  await capture(page, "admin-dealers");
  await pressButton(page, "Bodrum");
  await page.getByLabel(t("admin.dealers.name"), { exact: true }).waitFor();
  await capture(page, "admin-dealer-edit");
  await page.getByRole("button", { name: t("admin.location.useCurrent") }).scrollIntoViewIfNeeded();
  await capture(page, "admin-dealer-location");
  await pressButton(page, t("admin.fields.timezone"));
  await page.getByRole("dialog").getByRole("textbox").fill("europe");
  await page.getByText("Europe/Amsterdam").waitFor();
  await capture(page, "admin-dealer-timezone");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("admin.dealers.delete"));
  await capture(page, "admin-dealer-delete");
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: t("common.cancel") })
    .click();
  await goBack();
  await pressButton(page, t("admin.dealers.add"));
  await pressButton(page, t("common.save"));
  await page.getByText(t("admin.checkFields")).waitFor();
  await capture(page, "admin-dealer-errors");
  await goBack();
  await goBack();

  await pressButton(page, t("admin.users.title"));
  await page.getByRole("button", { name: "Burak" }).first().waitFor();
  await capture(page, "admin-users");
  await pressButton(page, t("admin.users.add"));
  await page.getByLabel(t("admin.users.name")).waitFor();
  await capture(page, "admin-user-new");
  await pressButton(page, `${t("admin.fields.dealer")}:`);
  await page.getByRole("radio", { name: "Bodrum" }).waitFor();
  await capture(page, "admin-user-dealer");
  await pressButton(page, t("common.close"));
  await goBack();
  await page.getByPlaceholder(t("admin.users.search")).fill("xyz");
  await page.getByText(t("admin.noMatches.title")).waitFor();
  await capture(page, "admin-users-no-matches");
  await page.getByPlaceholder(t("admin.users.search")).fill("murat");
  await pressButton(page, "Murat Demir");
  await page.getByRole("button", { name: t("admin.users.delete") }).scrollIntoViewIfNeeded();
  await capture(page, "admin-user-edit");
  await goBack();
  await goBack();

  await pressButton(page, t("admin.audit.title"));
  await page.getByText(t("admin.audit.actions.cap_changed")).first().waitFor();
  await capture(page, "admin-audit");
  await goBack();

  await pressButton(page, t("admin.organization.title"));
  await page.getByLabel(t("admin.organization.name")).waitFor();
  await capture(page, "admin-organization");
});

test("admin lists without data", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork([])).adminEmail, "admin");
  await page.getByText(t("admin.menu.setUpTitle")).waitFor();
  await capture(page, "admin-menu-empty");

  await pressButton(page, t("admin.dealers.title"));
  await page.getByRole("heading", { name: t("admin.dealers.emptyTitle") }).waitFor();
  await capture(page, "admin-dealers-empty");
  await pressButton(page, t("common.back"));

  await pressButton(page, t("admin.audit.title"));
  await page.getByRole("heading", { name: t("admin.audit.emptyTitle") }).waitFor();
  await capture(page, "admin-audit-empty");
});

test("import", async ({ openApp, capture, t }) => {
  const { adminEmail } = await createNetwork();
  const csv = `${buildDealerCsv(40, adminEmail.split("@")[1]!)}\r\nKadıköy Otomotiv;Ege;;;25000`;
  const page = await openApp(adminEmail, "admin/import");
  await page.getByText("5 MB").waitFor();
  await capture(page, "import-start");

  await chooseCsv(page, t("admin.import.choose"), Buffer.from(csv, "latin1"));
  await page.getByText(t("admin.errors.import_not_utf8")).waitFor();
  await capture(page, "import-not-utf8");

  const faultyCsv = csv.replace("5.000,00 ₺", "5.000").replace("bayi2@", "bayi2 ");
  await chooseCsv(page, t("admin.import.choose"), faultyCsv.replace("Onay gerekli", "Not"));
  await page.getByText(t("admin.errors.import_has_errors")).waitFor();
  await capture(page, "import-errors");

  await chooseCsv(page, t("admin.import.chooseAnother"), csv);
  await page.getByRole("button", { name: t("admin.import.confirm") }).waitFor();
  await capture(page, "import-preview");
  await page.getByRole("tab", { name: t("admin.import.tabs.updates", { total: 1 }) }).click();
  await capture(page, "import-updates");

  await captureWorkingState(
    { page, capture, t },
    /\/imports$/,
    "import",
    findButton(page, t("admin.import.confirm")),
  );
  await page.getByText(t("admin.import.doneTitle")).waitFor();
  await capture(page, "import-done");

  await page.reload();
  await chooseCsv(page, t("admin.import.choose"), csv);
  await page.getByText(t("admin.import.unchangedTitle")).waitFor();
  await capture(page, "import-unchanged");
});

test("a dealer that is being removed", async ({ openApp, capture, t }) => {
  const { adminEmail, dealers } = await createNetwork();
  const page = await openApp(adminEmail, "admin/dealers");
  await patchResponse<AdminDealer>(page, new RegExp(`/dealers/${dealers[0]!.id}$`), (dealer) => ({
    ...dealer,
    isBeingRemoved: true,
  }));
  await page.getByRole("button", { name: dealers[0]!.name }).click();
  await page.getByText(t("admin.dealers.removingMessage")).waitFor();
  await capture(page, "admin-dealer-removing");
});
