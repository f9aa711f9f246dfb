import type { ContentDetail } from "../src/api/generated";
import { formatDate, shiftDate } from "../src/utils/dates";
import { dragOver, getDayCell, scheduleForNextMonth } from "./support/calendar";
import { callApi, getAddresses } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";

test("a drag reschedules an item and returns it to approval", async ({ openApp }) => {
  const [dealer] = (await createNetwork()).dealers;
  const { item, date } = await scheduleForNextMonth(dealer.id);
  const targetDate = shiftDate(date, 4);
  const page = await openApp(dealer.email);
  await page.getByRole("tab", { name: "Calendar" }).click();
  await page.getByRole("button", { name: "Next month" }).click();
  await getDayCell(page, date).click();

  const row = page.getByText("Yeni SUV showroomda");
  await dragOver(page, row, getDayCell(page, targetDate), "Drop it on the new day");
  await page.getByText(formatDate(targetDate, "full", "en")).waitFor();
  await page.mouse.up();
  await page.getByRole("button", { name: "Move and send" }).click();

  await expect(getDayCell(page, targetDate)).toHaveAccessibleName(/Pending 1/);
  const moved = await callApi<ContentDetail>(dealer.email, "GET", `/content/${item.id}`);
  expect(moved.scheduledTime?.localTime).toBe(`${targetDate}T12:30:00`);
});

test("the calendar opens from cache when the server is unreachable", async ({ openApp }) => {
  const [dealer] = (await createNetwork()).dealers;
  const { item, date } = await scheduleForNextMonth(dealer.id);
  const page = await openApp(dealer.email);
  await page.getByRole("tab", { name: "Calendar" }).click();
  await page.getByRole("button", { name: "Next month" }).click();
  await page.waitForFunction((id) => JSON.stringify(localStorage).includes(id), item.id);

  await page.route(`${(await getAddresses()).apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole("tab", { name: "Calendar" }).click();
  await page.getByRole("button", { name: "Next month" }).click();
  await getDayCell(page, date).click();

  await expect(page.getByText("Yeni SUV showroomda")).toBeVisible();
  await expect(page.getByText("Vitrin is not responding").last()).toBeVisible();
});
