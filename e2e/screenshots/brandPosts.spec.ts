import { fillMediaStep } from "../support/brandPosts";
import { advanceSteps, pressButton } from "../support/composer";
import { runScenario } from "../support/control";
import { createNetwork, test, type Network } from "../support/fixtures";
import { captureWorkingState } from "../support/loadStates";
import { findButton } from "../support/navigation";

test("brand posts and offers", async ({ openApp, capture, t }) => {
  test.slow();
  const { adminEmail, dealers } = await runScenario<Network>("demo-networks");

  await test.step("results", async () => {
    const page = await openApp(adminEmail, "brand-posts");
    const launch = page.getByRole("button", { name: "Yeni SUV lansmanı" });
    await launch.waitFor();
    await capture(page, "brand-list");
    await launch.click();
    await page.getByText("Bornova Otomotiv").last().waitFor();
    await capture(page, "brand-results");
    await pressButton(page, `${t("brandPosts.statuses.failed")} 1`);
    await page.getByText("could not download").scrollIntoViewIfNeeded();
    await capture(page, "brand-results-failed");
    await launch.last().click();
    await capture(page, "brand-results-post");
    await pressButton(page, t("common.close"));
    await pressButton(page, t("brandPosts.results.cancel"));
    await capture(page, "brand-results-cancel");
  });

  await test.step("form", async () => {
    const page = await openApp(adminEmail, "brand-posts");
    await fillMediaStep(page, t, "Hafta sonu test sürüşü");
    await page.getByRole("button", { name: t("common.next") }).click({ trial: true });
    await capture(page, "brand-form-media");
    await advanceSteps(page, t);
    const caption = page.getByRole("textbox", { name: t("composer.caption.label") });
    await caption.fill("Bu hafta sonu {sehir} yollarında test sürüşü!");
    await advanceSteps(page, t);
    await page.getByText(t("brandPosts.errors.unknown_variable", { text: "{sehir}" })).waitFor();
    await capture(page, "brand-form-caption-error");
    await caption.fill("Bu hafta sonu {city} yollarında test sürüşü! {name} sizi bekliyor: ");
    await caption.press("Control+End");
    await pressButton(page, t("brandPosts.variables.phone"));
    await capture(page, "brand-form-caption");
    await advanceSteps(page, t);
    await pressButton(page, "Marmara");
    await pressButton(page, "İç Anadolu");
    await page.getByRole("switch").click();
    await capture(page, "brand-form-offer");
    await page.getByRole("radio", { name: t("brandPosts.form.schedule.label") }).click();
    await capture(page, "brand-form-schedule");
    await advanceSteps(page, t);
    await page.getByText(t("brandPosts.review.previewAs")).waitFor();
    await page
      .getByRole("button", { name: t("brandPosts.form.schedule.confirm"), exact: true })
      .click({ trial: true });
    await capture(page, "brand-form-review");
    await captureWorkingState(
      { page, capture, t },
      /\/brand-posts$/,
      "brand-form",
      findButton(page, t("brandPosts.form.schedule.confirm")),
    );
    await page.getByText(t("brandPosts.results.byDealer")).waitFor();
    await capture(page, "brand-form-done");
  });

  await test.step("offers", async () => {
    const page = await openApp(dealers[0]!.email);
    await page.getByText(t("brandPosts.offers.ready")).first().scrollIntoViewIfNeeded();
    await capture(page, "offer-carousel");
    await page
      .getByRole("button", { name: t("common.seeAll") })
      .last()
      .click();
    const offer = page.getByRole("button", { name: "Kış bakımı" }).last();
    await offer.waitFor();
    await capture(page, "offer-library");
    await offer.click();
    await page.getByText(t("brandPosts.offers.preapproved")).waitFor();
    await capture(page, "offer-detail");
    await pressButton(page, t("common.publishNow"));
    await capture(page, "offer-publish");
    await page.getByText(t("common.cancel"), { exact: true }).click();
    await pressButton(page, t("brandPosts.offers.schedule"));
    await capture(page, "offer-schedule");
    await page.getByRole("dialog").getByText(t("brandPosts.offers.schedule")).click();
    await page.getByText(t("brandPosts.offers.preapproved")).waitFor({ state: "hidden" });
    await capture(page, "offer-scheduled");

    const disconnected = await openApp(dealers[1]!.email, "offers");
    await disconnected.getByRole("button", { name: "Kış bakımı" }).last().click();
    await disconnected.getByText(t("brandPosts.offers.blocked")).waitFor();
    await capture(disconnected, "offer-blocked");
  });
});

test("brand posts without data", async ({ openApp, capture, t }) => {
  const { adminEmail, dealers } = await createNetwork();
  const headquarters = await openApp(adminEmail, "brand-posts");
  await headquarters.getByText(t("brandPosts.emptyTitle")).waitFor();
  await capture(headquarters, "brand-list-empty");

  const page = await openApp(dealers[0]!.email, "offers");
  await page.getByText(t("brandPosts.offers.emptyTitle")).waitFor();
  await capture(page, "offer-library-empty");
});

test("a brand post that no dealer can use", async ({ openApp, capture, t }) => {
  const names = ["Çorlu Oto", "Gebze Plaza", "Ilgaz Oto", "Nilüfer Motor"];
  const { adminEmail } = await createNetwork(names.map((name) => ({ name, accountStatus: null })));
  const page = await openApp(adminEmail, "brand-posts");
  await fillMediaStep(page, t, "Hafta sonu test sürüşü");
  await advanceSteps(page, t);
  await page.getByRole("textbox", { name: t("composer.caption.label") }).fill("Test sürüşü");
  await advanceSteps(page, t);
  await pressButton(page, t("common.region.all"));
  await advanceSteps(page, t);
  await page.getByText(t("brandPosts.errors.no_eligible_dealers")).first().waitFor();
  await capture(page, "brand-form-no-dealers");

  await pressButton(page, t("common.seeAll"));
  await page.getByRole("dialog").getByText(names[0]!).waitFor();
  await capture(page, "brand-form-blocked-dealers");
});
