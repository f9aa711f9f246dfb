import { runScenario } from "../support/control";
import { createNetwork, test, type Network } from "../support/fixtures";

test("Home, panel and calendar", async ({ openApp, capture, t }) => {
  const network = await runScenario<Network>("demo-networks");
  const home = await openApp(network.dealers[0].email);
  await home.getByText(t("home.reach")).waitFor();
  await capture(home, "home");
  await home.getByRole("button", { name: t("home.drafts") }).scrollIntoViewIfNeeded();
  await capture(home, "home-end");

  await home.getByRole("tab", { name: t("tabs.Calendar") }).click();
  await home.getByRole("button", { name: t("calendar.next.month") }).waitFor();
  await capture(home, "calendar-month");
  await home.getByRole("button", { name: t("calendar.views.week"), exact: true }).click();
  await home.getByRole("button", { name: t("calendar.next.week") }).click();
  await capture(home, "calendar-week");

  const panel = await openApp(network.adminEmail);
  await panel.getByText("Bornova Otomotiv").waitFor();
  await capture(panel, "panel");
  await panel.getByRole("button", { name: t("panel.sort") }).click();
  await panel.getByRole("dialog").waitFor();
  await capture(panel, "panel-sort");
  await panel.getByRole("radio", { name: t("panel.sorts.spend") }).click();
  await panel
    .getByRole("button", { name: t("panel.filters.near_cap") })
    .first()
    .click();
  await panel.getByRole("dialog").waitFor({ state: "detached" });
  await capture(panel, "panel-near-cap");
  await panel.getByLabel(t("common.dealerPicker.search")).fill("Trabzon");
  await panel.getByText(t("panel.noMatch")).waitFor();
  await capture(panel, "panel-no-match");

  await panel.getByRole("button", { name: t("panel.showAll") }).click();
  await panel.getByLabel(t("common.dealerPicker.search")).fill("kadikoy");
  await panel.getByText("Kadıköy Otomotiv").click();
  await panel.getByText(t("home.reach")).waitFor();
  await capture(panel, "panel-dealer-home");

  await panel.getByRole("button", { name: t("common.back") }).click();
  await panel.getByRole("tab", { name: t("tabs.Calendar") }).click();
  await panel.getByRole("button", { name: t("calendar.next.month") }).waitFor();
  await capture(panel, "calendar-headquarters");
});

test("Home states", async ({ openApp, capture, t }) => {
  const { dealers } = await createNetwork([
    { name: "Ilgaz Oto", accountStatus: null },
    { name: "Çorlu Oto", accountStatus: "expired" },
  ]);
  const unconnected = await openApp(dealers[0].email);
  await unconnected.getByText(t("home.connectMessage")).waitFor();
  await capture(unconnected, "home-not-connected");

  const page = await openApp(dealers[1].email);
  await page.getByText(t("home.firstPost.title")).waitFor();
  await page.context().setOffline(true);
  await page.getByText(t("common.offline.banner")).waitFor();
  await capture(page, "home-expired-offline");
});

test("Home while loading and after an error", async ({ openApp, capture, t }) => {
  const [dealer] = (await createNetwork()).dealers;
  const page = await openApp(dealer.email);
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith("vitrin.cache"))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.route("**/dealers/*/home", () => {});
  await page.reload();
  await page.getByRole("progressbar", { name: t("common.loading") }).waitFor();
  await capture(page, "home-loading", { isLoading: true });

  await page.route("**/dealers/*/home", (route) => route.abort());
  await page.reload();
  await page.getByText(t("common.loadFailed")).waitFor();
  await capture(page, "home-error");
});
