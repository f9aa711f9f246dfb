import { findDateAt, getVisibleRange, listVisibleDates, shiftPeriod } from "./calendarDates";

test.each([
  ["month", "2027-01-12", "2026-12-28", "2027-01-31"],
  ["month", "2027-02-28", "2027-02-01", "2027-02-28"],
  ["month", "2027-05-01", "2027-04-26", "2027-06-06"],
  ["week", "2027-03-28", "2027-03-22", "2027-03-28"],
] as const)("the %s of %s covers whole weeks", (view, date, startDate, endDate) => {
  expect(getVisibleRange(view, date)).toEqual({ startDate, endDate });
});

test("the month after 31 January is February", () => {
  expect(shiftPeriod("month", "2027-01-31", 1)).toBe("2027-02-28");
});

test.each([
  [21, 101, "2026-12-28"],
  [369, 319, "2027-01-31"],
  [19, 200, undefined],
  [371, 101, undefined],
  [100, 99, undefined],
  [100, 321, undefined],
])("the point %d, %d is over %s", (x, y, expectedDate) => {
  const grid = { x: 20, y: 100, width: 350, height: 220 };

  expect(findDateAt({ x, y }, grid, listVisibleDates("month", "2027-01-12"))).toBe(expectedDate);
});
