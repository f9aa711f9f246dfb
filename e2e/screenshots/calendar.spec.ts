import { shiftDate } from "../../src/utils/dates";
import { dragOver, getDayCell, scheduleForNextMonth } from "../support/calendar";
import { createNetwork, test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

test("moving an item", async ({ openApp, capture, t, language }) => {
  const [dealer] = (await createNetwork()).dealers;
  const { date } = await scheduleForNextMonth(dealer.id);
  const page = await openApp(dealer.email);
  await page.getByRole("tab", { name: t("tabs.Calendar") }).click();
  await page.getByText(t("calendar.empty.day")).waitFor();
  await capture(page, "calendar-empty");

  await page.getByRole("button", { name: t("calendar.next.month") }).click();
  await getDayCell(page, date, language).click();
  await page.getByRole("button", { name: t("calendar.reschedule", { title: "" }) }).click();
  await page.getByRole("dialog").waitFor();
  await capture(page, "calendar-reschedule");

  await page.getByRole("button", { name: t("common.close") }).click();
  const target = getDayCell(page, shiftDate(date, 4), language);
  await dragOver(page, page.getByText("Yeni SUV showroomda"), target, t("calendar.dropHint"));
  await capture(page, "calendar-drag");

  await page.mouse.up();
  await page.getByText(t("calendar.move.title")).waitFor();
  await capture(page, "calendar-move-warning");
});

test("calendar while loading and after an error", async ({ openApp, capture, t }) => {
  const page = await openApp((await createNetwork()).dealers[0].email);

  await captureLoadStates({ page, capture, t }, /\/calendar\?/, "calendar", () =>
    page.getByRole("tab", { name: t("tabs.Calendar") }).click(),
  );
});
