import { useState } from "react";
import { useContentLimits, useContentValidation } from "../api/content";
import { translateErrorCode } from "../api/errors";
import type { ContentValidation } from "../api/generated";
import type { MediaTarget } from "../utils/attachments";
import { shiftRanges, type TextRange } from "../utils/captionSpans";
import { useDebouncedValue } from "./useDebouncedValue";

// Applies until the server's limits have loaded once.
const DEFAULT_MAX_LENGTH = 2200;
const LOCALLY_TRACKED_CODES = ["banned_words", "caption_too_long"];

export interface CaptionCheck {
  highlights: TextRange[];
  messages: string[];
  maxLength: number;
}

/** The server's verdict on `text`. Between responses, the last one follows the user's edits. */
export function useCaptionCheck(text: string, { format, platforms }: MediaTarget): CaptionCheck {
  const maxLength = useContentLimits().data?.maxCaptionLength ?? DEFAULT_MAX_LENGTH;
  const caption = useDebouncedValue(text);
  const query = useContentValidation({
    format,
    platforms,
    caption,
    mediaIds: [],
    publishNow: true,
  });
  const [checked, setChecked] = useState<{ caption: string; result: ContentValidation }>();
  const isNewResult = query.data !== checked?.result || caption !== checked?.caption;
  if (query.data && !query.isPlaceholderData && isNewResult) {
    setChecked({ caption, result: query.data });
  }

  const highlights = checked ? shiftRanges(checked.result.bannedWords, checked.caption, text) : [];
  const messages = (checked?.caption === text ? checked.result.fieldErrors : [])
    .filter(({ field, code }) => field === "caption" && !LOCALLY_TRACKED_CODES.includes(code))
    .map(translateErrorCode);
  if (highlights.length > 0) {
    const words = [...new Set(highlights.map(({ start, end }) => text.slice(start, end)))].join(
      ", ",
    );
    messages.push(translateErrorCode({ code: "banned_words", params: { words } }));
  }
  if (text.length > maxLength) {
    messages.push(
      translateErrorCode({
        code: "caption_too_long",
        params: { limit: maxLength, actual: text.length },
      }),
    );
  }
  return { highlights, messages, maxLength };
}
