import { getAddresses } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import {
  captureOfflineState,
  captureWorkingState,
  reloadWithoutCache,
} from "../support/loadStates";
import { LONG_CAPTION } from "../support/longValues";
import { findTopButton } from "../support/navigation";

test("editing brand rules", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).managerEmail, "brand-rules");
  const context = { page, capture, t };
  const rule = page.getByRole("button", { name: /Fiyat vaadi/ });
  const saveButton = findTopButton(page, t("common.save"));
  await rule.waitFor();
  await capture(page, "brand-rules");

  await findTopButton(page, t("brandRules.add")).click();
  await saveButton.click();
  await page.getByText(t("errors.required")).waitFor();
  await capture(page, "brand-rules-form-invalid");

  await page.getByLabel(t("brandRules.form.text"), { exact: true }).fill(LONG_CAPTION);
  await page
    .getByLabel(t("brandRules.form.words"))
    .fill("kaçırılmayacak fırsat*, piyasanın en düşük faizli taşıt kredisi kampanyası, şok");
  await captureWorkingState(
    context,
    `${(await getAddresses()).apiUrl}/brand-rules`,
    "brand-rules-form",
    saveButton,
  );
  await page.getByRole("button", { name: LONG_CAPTION }).waitFor();
  await capture(page, "brand-rules-done");

  await rule.click();
  await findTopButton(page, t("common.delete")).click();
  await page.getByText(t("brandRules.deletion.title")).waitFor();
  await capture(page, "brand-rules-delete");

  await findTopButton(page, t("common.cancel")).click();
  await captureOfflineState(context, "brand-rules-form");
});

test("no brand rules", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).managerEmail, "brand-rules");
  const { apiUrl } = await getAddresses();
  await page.route(`${apiUrl}/brand-rules`, (route) => route.fulfill({ json: { items: [] } }));
  await reloadWithoutCache(page);
  await page.getByText(t("brandRules.emptyTitle")).waitFor();
  await capture(page, "brand-rules-empty");
});
