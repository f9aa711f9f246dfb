import { formatAmount, formatCompactNumber, formatPercent, parseAmount } from "./numbers";

test.each([
  ["1.250,50", "tr", "1250.50"],
  ["1,250.50", "en", "1250.50"],
  ["1.250", "tr", "1250.00"],
  ["75,5", "en", "75.50"],
  ["1.250", "en", null],
  ["1,250", "tr", null],
  ["-5", "en", null],
  ["", "tr", null],
])("parseAmount(%j, %s) returns %j", (text, language, expected) => {
  expect(parseAmount(text, language)).toBe(expected);
});

test.each(["en", "tr"])("a formatted amount parses to the same value in %s", (language) => {
  const amounts = Array.from({ length: 200 }, (_, index) =>
    (((index * 7919) ** 2 % 1e9) / 100).toFixed(2),
  );

  const parsedAmounts = amounts.map((amount) =>
    parseAmount(formatAmount(amount, language), language),
  );

  expect(parsedAmounts).toEqual(amounts);
});

test.each([
  [912, "912"],
  [48_210, "48.2K"],
  [999_999, "1M"],
  [1_840_000, "1.84M"],
  [null, "—"],
])("formatCompactNumber(%j) returns %s", (value, expected) => {
  expect(formatCompactNumber(value, "en")).toBe(expected);
});

test("the Turkish percent sign precedes the number", () => {
  expect(formatPercent("4.7", "tr")).toBe("%4,7");
});
