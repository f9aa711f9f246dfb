import type { Page } from "@playwright/test";

/**
 * Runs `action` with the text enlarged as a phone's font scale setting would. The browser cannot
 * apply `maxFontSizeMultiplier` or `adjustsFontSizeToFit`, so a few labels are larger than on a phone.
 */
export async function runWithFontScale(
  page: Page,
  fontScale: number,
  action: () => Promise<void>,
): Promise<void> {
  const overrides = await page.evaluateHandle((scale) => {
    const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] *, input, textarea")];
    return (
      texts
        .map((element) => ({ element, style: getComputedStyle(element) }))
        .filter(({ style }) => style.fontFamily.includes("Inter"))
        // Only the tab bar's labels are this small, and they ignore the font scale.
        .filter(({ style }) => parseFloat(style.fontSize) >= 12)
        .map(({ element, style }) => ({
          element,
          fontSize: `calc(${style.fontSize} * ${scale})`,
          lineHeight:
            style.lineHeight === "normal" ? "normal" : `calc(${style.lineHeight} * ${scale})`,
        }))
        .map(({ element, ...keyframe }) => element.animate(keyframe, { fill: "forwards" }))
    );
  }, fontScale);
  await waitForLayout(page);
  await action();
  await overrides.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
  await waitForLayout(page);
}

/** `onLayout` handlers run a frame after the layout, and their state renders in the next. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Lists the visible words and numbers that wrap in their middle. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of (node.textContent ?? "").matchAll(/[\p{L}\d₺%.,'’]+/gu)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lines = [...range.getClientRects()];
        const isWrapped = new Set(lines.map((line) => line.top)).size > 1;
        const isVisible = (line: DOMRect) =>
          document.elementFromPoint(line.left + 1, line.top + line.height / 2) ===
          node.parentElement;
        if (isWrapped && lines.every(isVisible)) {
          brokenWords.push(match[0]);
        }
      }
    }
    return brokenWords;
  });
}
