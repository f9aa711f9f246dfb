import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { ApprovalPage, ContentPage } from "../src/api/generated";
import { fillMediaStep, listPublishedCaptions } from "./support/brandPosts";
import { advanceSteps, pressButton } from "./support/composer";
import { callApi, runScenario } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";

const MILLISECONDS_PER_MINUTE = 60_000;

/** Writes "{name} welcomes you to {city}" with the chips, and stops on the audience step. */
async function writeBrandPost(page: Page, t: TFunction): Promise<void> {
  await fillMediaStep(page, t, "Test drive");
  await advanceSteps(page, t);
  const caption = page.getByRole("textbox", { name: t("composer.caption.label") });
  await caption.pressSequentially(" welcomes you to ");
  await pressButton(page, t("brandPosts.variables.city"));
  await caption.press("Control+Home");
  await pressButton(page, t("brandPosts.variables.name"));
  await advanceSteps(page, t);
  await pressButton(page, t("common.region.all"));
}

async function getScheduledTime(email: string) {
  const { items } = await callApi<ContentPage>(email, "GET", "/content");
  return items[0]!.scheduledTime!;
}

async function advanceTo(organizationId: string, instant: string): Promise<void> {
  const minutes = Math.ceil((Date.parse(instant) - Date.now()) / MILLISECONDS_PER_MINUTE);
  await runScenario("content/advance", { organizationId, minutes });
}

test("one post is published once per dealer, with its caption, at its local time", async ({
  openApp,
  t,
}) => {
  const { organizationId, adminEmail, dealers } = await createNetwork([
    {},
    { name: "Spree Autohaus", city: "Berlin", timezone: "Europe/Berlin", regionIndex: 1 },
  ]);
  const [istanbul, berlin] = [dealers[0]!, dealers[1]!];
  const page = await openApp(adminEmail, "brand-posts");

  await writeBrandPost(page, t);
  await page.getByRole("radio", { name: t("brandPosts.form.schedule.label") }).click();
  await advanceSteps(page, t);
  await pressButton(page, t("brandPosts.form.schedule.confirm"));
  await page.getByText(t("brandPosts.results.byDealer")).waitFor();

  const istanbulTime = await getScheduledTime(istanbul.email);
  expect((await getScheduledTime(berlin.email)).localTime).toBe(istanbulTime.localTime);
  const istanbulCaptions = Array(2).fill("Kadıköy Otomotiv welcomes you to İstanbul");
  await advanceTo(organizationId, istanbulTime.instant);
  await expect.poll(() => listPublishedCaptions(istanbul)).toEqual(istanbulCaptions);
  expect(await listPublishedCaptions(berlin)).toEqual([]);

  await advanceTo(organizationId, (await getScheduledTime(berlin.email)).instant);
  await expect(page.getByLabel(`${t("brandPosts.statuses.published")}: 2`).last()).toBeVisible();
  expect(await listPublishedCaptions(istanbul)).toEqual(istanbulCaptions);
  expect(await listPublishedCaptions(berlin)).toEqual(
    Array(2).fill("Spree Autohaus welcomes you to Berlin"),
  );
});

test("a dealer publishes an offer in three taps, without a review", async ({ openApp, t }) => {
  const { adminEmail, dealers } = await createNetwork([{ requiresApproval: true }]);
  const dealer = dealers[0]!;
  const headquarters = await openApp(adminEmail, "brand-posts");
  await writeBrandPost(headquarters, t);
  await advanceSteps(headquarters, t);
  await pressButton(headquarters, t("brandPosts.form.offer.confirm"));
  await headquarters.getByText(t("brandPosts.results.byDealer")).waitFor();
  const home = await openApp(dealer.email);

  await home.getByRole("button", { name: "Test drive" }).click();
  await pressButton(home, t("common.publishNow"));
  await pressButton(home, t("brandPosts.offers.publish"));

  await expect
    .poll(() => listPublishedCaptions(dealer))
    .toEqual(Array(2).fill("Kadıköy Otomotiv welcomes you to İstanbul"));
  expect((await callApi<ApprovalPage>(adminEmail, "GET", "/approvals")).items).toEqual([]);
});
