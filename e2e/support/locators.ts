import type { Locator, Page } from "@playwright/test";

/** The last match is the topmost one: sheets and dialogs follow the screen in the document. */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true }).last();
}

/** Matches by prefix, since a tab's name can end in a count. */
export async function openTab(page: Page, name: string): Promise<void> {
  await page
    .getByRole("tab", { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

export async function closeSheet(page: Page, closeLabel: string): Promise<void> {
  await getButton(page, closeLabel).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
}
