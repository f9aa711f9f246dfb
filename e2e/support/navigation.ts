import type { Locator, Page } from "@playwright/test";

export function findButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Presses the last tab or button whose accessible name contains `name`. */
export async function pressControl(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("tab", { name }).or(page.getByRole("button", { name })).last().click();
}

/** The last match is the topmost one: sheets and dialogs follow the screen in the document. */
export function findTopButton(page: Page, name: string): Locator {
  return findButton(page, name).last();
}

/** Matches by prefix, since a tab's name can end in a count. */
export async function openTab(page: Page, name: string): Promise<void> {
  await page
    .getByRole("tab", { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

export async function closeSheet(page: Page, closeLabel: string): Promise<void> {
  await findTopButton(page, closeLabel).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
}
