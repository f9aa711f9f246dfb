import type { TFunction } from "i18next";
import { getAddresses, runScenario } from "../support/control";
import { test, type Network } from "../support/fixtures";
import { captureLoadStates, captureOfflineState } from "../support/loadStates";
import { pressControl } from "../support/navigation";

const ID = "[0-9a-f-]{36}";

interface ScreenCase {
  name: string;
  /** A pattern for the request that the screen waits for. */
  apiPath: string;
  path?: string;
  /** The accessible names of the tabs and buttons that lead from `path` to the screen. */
  listSteps?(t: TFunction): (string | RegExp)[];
}

const listAdSteps = (t: TFunction) => [t("tabs.Ads"), /SUV.*15 km/];

const DEALER_SCREENS: ScreenCase[] = [
  { name: "ads-list", apiPath: "/ads", listSteps: (t) => [t("tabs.Ads")] },
  { name: "ads-detail", apiPath: `/ads/${ID}`, listSteps: listAdSteps },
  {
    name: "ads-leads",
    apiPath: `/ads/${ID}/leads`,
    listSteps: (t) => [...listAdSteps(t), `${t("ads.leads.title")} (`],
  },
  { name: "quick-ad", apiPath: "/ads/setup", path: "quick-ad" },
  { name: "reports", apiPath: "/reports", listSteps: (t) => [t("tabs.Reports")] },
  { name: "offer-library", apiPath: "/offers", path: "offers" },
  { name: "offer", apiPath: `/offers/${ID}`, path: "offers", listSteps: () => ["Kış bakımı"] },
];

const ADMIN_SCREENS: ScreenCase[] = [
  { name: "caps", apiPath: "/budget-caps", path: "budget-caps" },
  {
    name: "caps-history",
    apiPath: `/budget-caps/${ID}/changes`,
    path: "budget-caps",
    listSteps: () => ["Bodrum"],
  },
  {
    name: "reports-top-posts",
    apiPath: "/reports/top-posts",
    listSteps: (t) => [t("tabs.Reports"), t("common.seeAll")],
  },
  { name: "brand-list", apiPath: "/brand-posts", path: "brand-posts" },
  {
    name: "brand-results",
    apiPath: `/brand-posts/${ID}`,
    path: "brand-posts",
    listSteps: () => ["Yeni SUV lansmanı"],
  },
  { name: "suspension", apiPath: "/suspensions/active", path: "suspensions" },
  {
    name: "suspension-history",
    apiPath: "/suspensions/past",
    path: "suspensions",
    listSteps: (t) => [t("suspensions.tabs.history")],
  },
  { name: "admin-menu", apiPath: "/organizations/current", path: "admin" },
  { name: "admin-regions", apiPath: "/regions", path: "admin/regions" },
  {
    name: "admin-region",
    apiPath: `/regions/${ID}`,
    path: "admin/regions",
    listSteps: () => ["Ege"],
  },
  { name: "admin-dealers", apiPath: "/dealers", path: "admin/dealers" },
  { name: "admin-user", apiPath: `/users/${ID}`, path: "admin/users", listSteps: () => ["Bodrum"] },
  { name: "admin-users", apiPath: "/users", path: "admin/users" },
  { name: "admin-audit", apiPath: "/audit-entries", path: "admin/audit" },
  {
    name: "admin-dealer",
    apiPath: `/dealers/${ID}`,
    path: "admin/dealers",
    listSteps: () => ["Bodrum"],
  },
];

let demo: Network;

test.describe.configure({ mode: "default" });

test.beforeAll(async () => {
  demo = await runScenario<Network>("demo-networks");
});

for (const screen of [...DEALER_SCREENS, ...ADMIN_SCREENS]) {
  test(`${screen.name} while loading, failed and offline`, async ({ openApp, capture, t }) => {
    const email = DEALER_SCREENS.includes(screen) ? demo.dealers[0]!.email : demo.adminEmail;
    const page = await openApp(email, screen.path);
    const url = new RegExp(`^${(await getAddresses()).apiUrl}${screen.apiPath}(\\?|$)`);

    await captureLoadStates({ page, capture, t }, url, screen.name, async () => {
      for (const name of screen.listSteps?.(t) ?? []) {
        await pressControl(page, name);
      }
    });

    await page.unroute(url);
    await pressControl(page, t("common.retry"));
    await page.getByText(t("common.loadFailed")).waitFor({ state: "hidden" });
    await page
      .getByRole("progressbar", { name: t("common.loading") })
      .first()
      .waitFor({ state: "detached" });
    await captureOfflineState({ page, capture, t }, screen.name);
  });
}
