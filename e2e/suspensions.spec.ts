import { listPublishedCaptions } from "./support/brandPosts";
import { pressButton } from "./support/composer";
import { createContent } from "./support/content";
import { controlMeta } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";

test("Meta receives no publish call for a suspended region until it resumes", async ({
  openApp,
  t,
}) => {
  const { managerEmail, dealers } = await createNetwork([{}, { name: "Bornova", regionIndex: 1 }]);
  const [suspendedDealer, otherDealer] = [dealers[0]!, dealers[1]!];
  const page = await openApp(managerEmail, "suspensions");
  await pressButton(page, t("suspensions.suspend"));
  await page.getByRole("textbox", { name: t("suspensions.form.reason") }).fill("Flood warning");
  await pressButton(page, t("suspensions.form.confirm"));
  await page.getByRole("button", { name: t("suspensions.resume.action") }).waitFor();

  // The other dealer's item is due later, so its publication shows that the first was passed over.
  await createContent(suspendedDealer.id, { state: "scheduled", minutesAhead: -1 });
  await createContent(otherDealer.id, { state: "scheduled", minutesAhead: -1 });
  await expect.poll(() => listPublishedCaptions(otherDealer)).toHaveLength(2);

  const accountIds = [suspendedDealer.pageId, suspendedDealer.instagramId];
  const calls = await controlMeta<{ method: string; node_id: string }[]>("calls");
  expect(
    calls.filter((call) => call.method === "POST" && accountIds.includes(call.node_id)),
  ).toEqual([]);
  await expect((await openApp(suspendedDealer.email)).getByText("Flood warning")).toBeVisible();

  await pressButton(page, t("suspensions.resume.action"));
  await pressButton(page, t("suspensions.resume.confirm"));
  await expect.poll(() => listPublishedCaptions(suspendedDealer)).toHaveLength(2);
});
