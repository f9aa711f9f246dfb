// Hermes lacks these APIs. Removing them makes a test fail where a phone would crash.
for (const name of [
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "ListFormat",
  "DisplayNames",
  "Locale",
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatRange");
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, "formatRange");
Reflect.deleteProperty(Array.prototype, "toSorted");
