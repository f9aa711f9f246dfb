import { shiftDate } from "../../src/utils/dates";
import { dragOver, getDayCell, scheduleForNextMonth } from "../support/calendar";
import { createNetwork, test } from "../support/fixtures";
import { captureOfflineState } from "../support/loadStates";
import { LONG_NAME } from "../support/longValues";
import { closeSheet, findTopButton, openTab } from "../support/navigation";

test("moving an item", async ({ openApp, capture, t, language }) => {
  const [dealer] = (await createNetwork()).dealers;
  const { date } = await scheduleForNextMonth(dealer.id);
  const page = await openApp(dealer.email);
  await openTab(page, t("tabs.Calendar"));
  await page.getByText(t("calendar.empty.day")).waitFor();
  await capture(page, "calendar-empty");

  await page.getByRole("button", { name: t("calendar.next.month") }).click();
  await getDayCell(page, date, language).click();
  await page.getByRole("button", { name: t("calendar.reschedule", { title: "" }) }).click();
  await page.getByRole("dialog").waitFor();
  await capture(page, "calendar-reschedule");

  await closeSheet(page, t("common.close"));
  const target = getDayCell(page, shiftDate(date, 4), language);
  await dragOver(page, page.getByText("Yeni SUV showroomda"), target, t("calendar.dropHint"));
  await capture(page, "calendar-drag");

  await page.mouse.up();
  await page.getByText(t("calendar.move.title")).waitFor();
  await capture(page, "calendar-move-warning");

  await findTopButton(page, t("calendar.move.confirm")).click();
  await page
    .getByRole("button", { name: /Yeni SUV/ })
    .getByText(t("common.contentStates.pending"))
    .waitFor();
  await capture(page, "calendar-done");
  await captureOfflineState({ page, capture, t }, "calendar");
});

test("filtering by a dealer with a long name", async ({ openApp, capture, t, language }) => {
  const { managerEmail, dealers } = await createNetwork([{ name: LONG_NAME }, {}]);
  const { date } = await scheduleForNextMonth(dealers[0].id);
  const page = await openApp(managerEmail);
  await openTab(page, t("tabs.Calendar"));
  await findTopButton(page, t("calendar.next.month")).click();
  await getDayCell(page, date, language).click();

  await findTopButton(page, t("common.dealerPicker.all")).click();
  const option = page.getByRole("radio", { name: LONG_NAME });
  await option.waitFor();
  await capture(page, "calendar-dealers");

  await option.click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await capture(page, "calendar-long");
});
