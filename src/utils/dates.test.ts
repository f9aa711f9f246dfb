import { formatDate, getTimezoneCity } from "./dates";

test.each([
  ["Europe/Istanbul", "tr", "İstanbul"],
  ["Europe/Istanbul", "en", "Istanbul"],
  ["America/New_York", "tr", "New York"],
])("the city of %s in %s is %s", (timezone, language, expected) => {
  expect(getTimezoneCity(timezone, language)).toBe(expected);
});

test("Saturday is abbreviated as Cmt in Turkish", () => {
  expect(formatDate("2027-01-09", "weekday", "tr")).toBe("Cmt");
});
