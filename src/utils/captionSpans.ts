/** UTF-16 offsets. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface CaptionSpan {
  text: string;
  kind: "plain" | "tag" | "highlight";
}

// Latin letters with diacritics cover Turkish. The capture group keeps the tags in `split`.
const TAG_PATTERN = /(\B[#@][\w\u00C0-\u024F]+(?:\.\w+)*)/;

function splitTags(text: string): CaptionSpan[] {
  return text
    .split(TAG_PATTERN)
    .map((part, index) => ({ text: part, kind: index % 2 ? "tag" : "plain" }));
}

/** Splits `text` into consecutive spans. `highlights` may overlap. */
export function splitCaption(text: string, highlights: TextRange[]): CaptionSpan[] {
  const spans: CaptionSpan[] = [];
  let offset = 0;
  for (const range of [...highlights].sort((left, right) => left.start - right.start)) {
    const start = Math.max(range.start, offset);
    const end = Math.max(range.end, start);
    spans.push(...splitTags(text.slice(offset, start)), {
      text: text.slice(start, end),
      kind: "highlight",
    });
    offset = end;
  }
  return [...spans, ...splitTags(text.slice(offset))].filter((span) => span.text !== "");
}

/** Moves ranges of `previousText` to their offsets in `text`, and drops those that were edited. */
export function shiftRanges(ranges: TextRange[], previousText: string, text: string): TextRange[] {
  const lengthChange = text.length - previousText.length;
  return ranges.flatMap(({ start, end }) => {
    if (text.startsWith(previousText.slice(0, end))) {
      return [{ start, end }];
    }
    if (text.endsWith(previousText.slice(start))) {
      return [{ start: start + lengthChange, end: end + lengthChange }];
    }
    return [];
  });
}
