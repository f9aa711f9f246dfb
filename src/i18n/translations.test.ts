import * as english from "./en";
import * as turkish from "./tr";
import { i18n } from ".";

function listPlaceholders(value: unknown, key = ""): [string, string[]][] {
  if (typeof value === "string") {
    return [[key, [...new Set(value.match(/(?<=\{\{)\w+/g))].sort()]];
  }
  return Object.entries(value as object).flatMap(([name, child]) =>
    listPlaceholders(child, `${key}.${name}`),
  );
}

test("both languages interpolate the same values", () => {
  expect(Object.fromEntries(listPlaceholders(turkish))).toEqual(
    Object.fromEntries(listPlaceholders(english)),
  );
});

test("no error code is translated in two areas", () => {
  const codes = Object.values(english).flatMap((area) =>
    "errors" in area ? Object.keys(area.errors) : [],
  );
  codes.push(...Object.keys(english.errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test("plurals work without Intl.PluralRules", () => {
  expect([1, 2].map((count) => i18n.t("time.days", { count }))).toEqual(["1 day", "2 days"]);
});
