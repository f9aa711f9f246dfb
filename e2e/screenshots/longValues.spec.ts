import type { Page } from "@playwright/test";
import { pressButton } from "../support/composer";
import { getAddresses, runScenario } from "../support/control";
import { test, type Network } from "../support/fixtures";

const NAME_SUFFIX = " Motorlu Araçlar Sanayi ve Ticaret Anonim Şirketi";
const TEXT_FIELDS = ["name", "scopeName", "title"];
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

test("long names and large numbers", async ({ openApp, capture, t }) => {
  test.slow();
  const { adminEmail } = await runScenario<Network>("demo-networks");
  const page = await openApp(adminEmail, "settings");
  const longName = page.getByText(NAME_SUFFIX).filter({ visible: true }).first();
  await enlargeResponses(page);

  async function captureScreen(name: string): Promise<void> {
    await longName.waitFor();
    await capture(page, `long-${name}`);
  }

  await pressButton(page, t("common.back"));
  await page.getByRole("tab", { name: t("tabs.Ads") }).click();
  await captureScreen("ads");
  await page.getByRole("tab", { name: t("tabs.Reports") }).click();
  await captureScreen("reports");

  for (const path of ["budget-caps", "admin/dealers", "admin/users", "brand-posts"]) {
    await page.goto(new URL(`/${path}`, page.url()).href);
    await captureScreen(path.replace("/", "-"));
  }
  await page.getByRole("button", { name: "Yeni SUV lansmanı" }).click();
  await captureScreen("brand-results");
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
