import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { getAddresses, getPreviewUrl, runScenario } from "../support/control";
import { test, type Network } from "../support/fixtures";
import { reloadWithoutCache } from "../support/loadStates";
import { pressControl } from "../support/navigation";

const NAME_SUFFIX = " Motorlu Araçlar Sanayi ve Ticaret Anonim Şirketi";
const TEXT_FIELDS = ["name", "scopeName", "title", "fullName", "actorName", "subjectName"];
const COUNT_FIELDS = ["reach", "impressions", "clicks", "engagements"];
const MONEY_FIELDS = ["spend", "spent", "reserved", "left", "cap", "totalBudget", "monthlyAdCap"];
const FACTOR = 137;

function enlargeValue(key: string, value: unknown): unknown {
  if (typeof value === "string" && TEXT_FIELDS.includes(key)) {
    return value + NAME_SUFFIX;
  }
  if (typeof value === "string" && MONEY_FIELDS.includes(key)) {
    return (Number(value) * FACTOR).toFixed(2);
  }
  return typeof value === "number" && COUNT_FIELDS.includes(key) ? value * FACTOR : value;
}

/** Lengthens the names and multiplies the figures in every JSON response. */
async function enlargeResponses(page: Page): Promise<void> {
  const { apiUrl } = await getAddresses();
  await page.route(
    (url) => url.origin === apiUrl && !url.pathname.startsWith("/media"),
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: JSON.parse(await response.text(), enlargeValue) });
    },
  );
}

interface ScreenCase {
  name: string;
  /** Starts from this deep link. Without one, it continues from the previous screen. */
  path?: string;
  /** The accessible name of the tab or button that opens the screen. */
  getControlName?(t: TFunction): string | RegExp;
}

const SCREENS: Record<"dealer" | "admin", ScreenCase[]> = {
  dealer: [
    { name: "offer-library", path: "offers" },
    { name: "offer", getControlName: () => "Kış bakımı" },
    { name: "quick-ad", path: "quick-ad" },
    { name: "ads-dealer", path: "", getControlName: (t) => t("tabs.Ads") },
    { name: "ads-detail", getControlName: () => /SUV.*15 km/ },
    { name: "ads-leads", getControlName: (t) => `${t("ads.leads.title")} (` },
  ],
  admin: [
    { name: "ads", path: "", getControlName: (t) => t("tabs.Ads") },
    { name: "reports", getControlName: (t) => t("tabs.Reports") },
    { name: "reports-region", getControlName: () => /^Marmara/ },
    { name: "reports-top-posts", getControlName: (t) => t("common.seeAll") },
    { name: "caps", path: "budget-caps" },
    { name: "caps-dealer", getControlName: () => /^Bodrum.*₺/ },
    { name: "admin-dealers", path: "admin/dealers" },
    { name: "admin-dealer", getControlName: () => "Bodrum" },
    { name: "admin-users", path: "admin/users" },
    { name: "admin-audit", path: "admin/audit" },
    { name: "brand-list", path: "brand-posts" },
    { name: "brand-results", getControlName: () => "Yeni SUV lansmanı" },
  ],
};

for (const [role, screens] of Object.entries(SCREENS)) {
  test(`long names and large numbers for the ${role}`, async ({ openApp, capture, t }) => {
    test.slow();
    const { adminEmail, dealers } = await runScenario<Network>("demo-networks");
    const page = await openApp(role === "admin" ? adminEmail : dealers[0]!.email);
    await enlargeResponses(page);
    await reloadWithoutCache(page);

    for (const screen of screens) {
      if (screen.path !== undefined) {
        await page.goto(`${getPreviewUrl()}/${screen.path}`);
      }
      const name = screen.getControlName?.(t);
      if (name) {
        await pressControl(page, name);
      }
      await page.getByText(NAME_SUFFIX).filter({ visible: true }).last().waitFor();
      await capture(page, `long-${screen.name}`);
    }
    await page.unrouteAll({ behavior: "ignoreErrors" });
  });
}
