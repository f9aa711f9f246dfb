import type { Locator, Page } from "@playwright/test";
import type { ContentDetail, Language } from "../../src/api/generated";
import { formatDate, shiftDate } from "../../src/utils/dates";
import { runScenario } from "./control";

export function getDayCell(page: Page, date: string, language: Language = "en"): Locator {
  return page.getByRole("button", { name: new RegExp(`^${formatDate(date, "full", language)}`) });
}

/** Schedules an item for the 15th of next month, which is valid whatever today's date is. */
export async function scheduleForNextMonth(dealerId: string) {
  const today = new Date().toLocaleDateString("sv", { timeZone: "Europe/Istanbul" });
  const date = `${shiftDate(`${today.slice(0, 7)}-28`, 7).slice(0, 7)}-15`;
  const item = await runScenario<ContentDetail>("content", {
    dealerId,
    state: "scheduled",
    caption: "Yeni SUV showroomda",
    scheduledAt: `${date}T12:30:00+03:00`,
  });
  return { item, date };
}

/** Holds `row` until the drag starts, then moves it over `target` without releasing it. */
export async function dragOver(page: Page, row: Locator, target: Locator, hint: string) {
  await row.hover();
  await page.mouse.down();
  await page.getByText(hint).waitFor();
  const box = (await target.boundingBox())!;
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 10 });
}
