import type { Locator, Page } from "@playwright/test";

export function findButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Presses the last tab or button whose accessible name contains `name`. */
export async function pressControl(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("tab", { name }).or(page.getByRole("button", { name })).last().click();
}
