import { formatAmount, formatCompactNumber } from "../src/utils/numbers";
import { runScenario } from "./support/control";
import { expect, test, type Network } from "./support/fixtures";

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
