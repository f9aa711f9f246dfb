import { translateErrorCode } from "../../api/errors";
import type { ContentFormat, ContentLimits, FieldError } from "../../api/generated";
import { i18n } from "../../i18n";
import type { Attachment } from "../../utils/attachments";

/** Names the file that an error on "mediaIds.N" concerns, when there are several. */
export function describeMediaError(error: FieldError, attachments: Attachment[]): string {
  const index = Number(error.field.split(".")[1]);
  const attachment = attachments.length > 1 ? attachments[index] : undefined;
  const message = translateErrorCode(error);
  return attachment
    ? `${i18n.t(`composer.media.${attachment.kind}`, { number: index + 1 })}: ${message}`
    : message;
}

/** Warns before a long upload. The server's measurement decides once the file has arrived. */
export function predictDurationErrors(
  attachments: Attachment[],
  format: ContentFormat,
  limits: ContentLimits,
): FieldError[] {
  if (format === "post") {
    return [];
  }
  const limit = format === "reel" ? limits.maxReelSeconds : limits.maxStorySeconds;
  return attachments.flatMap(({ source }, index) => {
    const seconds = Math.round(source?.durationSeconds ?? 0);
    return seconds > limit
      ? [{ field: `mediaIds.${index}`, code: `${format}_too_long`, params: { limit, seconds } }]
      : [];
  });
}
