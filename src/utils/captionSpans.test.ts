import { shiftRanges, splitCaption } from "./captionSpans";

test("a highlight after an emoji covers exactly its word", () => {
  expect(splitCaption("🚗 İNDİRİM", [{ start: 3, end: 10 }])).toEqual([
    { text: "🚗 ", kind: "plain" },
    { text: "İNDİRİM", kind: "highlight" },
  ]);
});

test("Turkish hashtags and mentions are tags, and an email address is not", () => {
  const spans = splitCaption("#testsürüşü @kadikoy.oto satis@example.com", []);

  expect(spans.filter(({ kind }) => kind === "tag").map(({ text }) => text)).toEqual([
    "#testsürüşü",
    "@kadikoy.oto",
  ]);
});

test("overlapping highlights repeat no text", () => {
  const spans = splitCaption("garanti kredi", [
    { start: 0, end: 13 },
    { start: 0, end: 7 },
  ]);

  expect(spans.map(({ text }) => text).join("")).toBe("garanti kredi");
});

test.each([
  ["after it", "bir bedava kahve!", [{ start: 4, end: 10 }]],
  ["before it", "size bir bedava kahve", [{ start: 9, end: 15 }]],
  ["inside it", "bir bedva kahve", []],
])("a range follows an edit %s", (_position, text, expected) => {
  expect(shiftRanges([{ start: 4, end: 10 }], "bir bedava kahve", text)).toEqual(expected);
});
