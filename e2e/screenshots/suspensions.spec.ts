import type { AdPauseProgress } from "../../src/api/generated";
import { pressButton } from "../support/composer";
import { createNetwork, test } from "../support/fixtures";
import { captureWorkingState, patchResponse } from "../support/loadStates";
import { findButton } from "../support/navigation";

const REASON = "Ulusal yas nedeniyle tüm paylaşımlara yarın sabaha kadar ara verildi.";
const PROGRESS: AdPauseProgress = {
  totalCount: 14,
  pausedCount: 11,
  failures: [
    {
      adId: "ad-1",
      title: "Kış bakımı",
      dealerName: "Nilüfer Motor",
      code: "reconnect_required",
      message: null,
    },
  ],
};

test("suspension", async ({ openApp, capture, t }) => {
  const { adminEmail, dealers } = await createNetwork();
  const page = await openApp(adminEmail, "suspensions");
  await page.getByText(t("suspensions.running.title")).waitFor();
  await capture(page, "suspension-none");
  await page.getByRole("tab", { name: t("suspensions.tabs.history") }).click();
  await page.getByText(t("suspensions.noHistory.title")).waitFor();
  await capture(page, "suspension-history-empty");
  await page.getByRole("tab", { name: t("suspensions.tabs.current") }).click();

  await pressButton(page, t("suspensions.suspend"));
  await pressButton(page, t("suspensions.form.confirm"));
  await page.getByText(t("suspensions.form.noReason")).waitFor();
  await capture(page, "suspension-form-error");
  await page.getByRole("textbox", { name: t("suspensions.form.reason") }).fill(REASON);
  await capture(page, "suspension-form");

  await patchResponse(page, /\/ad-progress$/, () => PROGRESS);
  await captureWorkingState(
    { page, capture, t },
    /\/suspensions$/,
    "suspension-form",
    findButton(page, t("suspensions.form.confirm")),
  );
  await page.getByText(t("suspensions.ads.failed")).waitFor();
  await capture(page, "suspension-active");

  for (const [name, email] of Object.entries({ home: dealers[0]!.email, panel: adminEmail })) {
    const home = await openApp(email);
    await home.getByText(REASON).waitFor();
    await capture(home, `suspension-${name}`);
  }

  await pressButton(page, t("suspensions.resume.action"));
  await capture(page, "suspension-resume");

  await pressButton(page, t("suspensions.resume.confirm"));
  await page.getByRole("tab", { name: t("suspensions.tabs.history") }).click();
  await page.getByText(t("suspensions.resumed")).waitFor();
  await capture(page, "suspension-history");
});
