import type { PanelDealerPage } from "../src/api/generated";
import { formatAmount, formatCompactNumber } from "../src/utils/numbers";
import { runScenario } from "./support/control";
import { createNetwork, expect, test, type Network } from "./support/fixtures";
import { patchResponse, reloadWithoutCache } from "./support/loadStates";

const MARMARA_DEALERS = [
  "Çorlu Oto",
  "Gebze Plaza",
  "Kadıköy Otomotiv",
  "Maslak Premium",
  "Nilüfer Motor",
];
// Total's label -> that figure in the text of a dealer's row.
const ROW_PATTERNS = {
  "Reach, 7 days": /([\d,]+)\nReach, 7 days/,
  "Month's spend": /₺([\d,.]+) of/,
  Pending: /(\d+)\nPending/,
};

function sumFigures(rowTexts: string[], pattern: RegExp): number {
  const figures = rowTexts.map((text) => Number(pattern.exec(text)?.[1].replaceAll(",", "") ?? 0));
  return figures.reduce((sum, figure) => sum + Math.round(figure * 100), 0) / 100;
}

test("acceptance 7: a manager sees only their region, and its totals are the rows' sums", async ({
  openApp,
}) => {
  const { managerEmail } = await runScenario<Network>("demo-networks");

  const page = await openApp(managerEmail);
  await page.setViewportSize({ width: 390, height: 1600 });

  const rows = page.getByRole("button", { name: "Posts this week" });
  await expect(rows).toContainText(MARMARA_DEALERS);
  await expect(rows).toHaveCount(MARMARA_DEALERS.length);
  for (const [label, pattern] of Object.entries(ROW_PATTERNS)) {
    // The worker can pull new metrics between the two reads.
    await expect(async () => {
      const sum = sumFigures(await rows.allInnerTexts(), pattern);
      const totalText = await page.getByLabel(`${label}:`).first().innerText();
      expect(sum).toBeGreaterThan(0);
      expect([formatAmount(sum, "en"), formatCompactNumber(sum, "en")]).toContain(
        totalText.replace(label, "").replace("₺", "").trim(),
      );
    }).toPass({ timeout: 20_000 });
  }
});

test("a panel of 1,000 dealers mounts only the rows near the viewport", async ({ openApp }) => {
  const page = await openApp((await createNetwork()).adminEmail);
  await patchResponse<PanelDealerPage>(page, /\/panel\/dealers/, ({ items: [dealer] }) => ({
    nextCursor: null,
    items: Array.from({ length: 1000 }, (_, index) => ({
      ...dealer,
      id: `dealer-${index + 1}`,
      name: `Dealer ${index + 1}`,
    })),
  }));
  await reloadWithoutCache(page);
  await page.getByText("Dealer 1", { exact: true }).hover();

  // The list's height is an estimate until its rows are measured.
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByText("Dealer 1000")).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });

  expect(await page.getByText("Posts this week").count()).toBeLessThan(40);
});
