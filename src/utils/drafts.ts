import { z } from "zod";
import type { ContentDetail, ContentFields, ContentState } from "../api/generated";
import { attachmentSchema, convertToAttachment, type Attachment } from "./attachments";

const CONTENT_STATES = [
  "draft",
  "pending",
  "approved",
  "rejected",
  "scheduled",
  "publishing",
  "published",
  "failed",
] as const;
const SUBMITTED_STATES: ContentState[] = ["pending", "approved", "scheduled"];

export const draftSchema = z.object({
  /** Local and permanent. */
  id: z.string(),
  /** The server's id. It changes when a conflict turns the draft into a separate item. */
  contentId: z.string(),
  values: z.object({
    format: z.enum(["post", "story", "reel"]),
    platforms: z.array(z.enum(["facebook", "instagram"])),
    caption: z.string(),
    attachments: z.array(attachmentSchema),
    publishNow: z.boolean(),
    scheduledLocalTime: z.string().nullable(),
  }),
  /** The item as last confirmed by the server. Null until the first sync. */
  remote: z
    .object({
      version: z.number(),
      state: z.enum(CONTENT_STATES),
      requiresApproval: z.boolean(),
      fingerprint: z.string(),
    })
    .nullable(),
  /** The values of a request whose response has not arrived. */
  sentFingerprint: z.string().nullable(),
  /** Set from the opening of the picker until its files have joined `values`. */
  isImporting: z.boolean().optional(),
  /** Milliseconds since the epoch. */
  updatedAt: z.number(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftValues = Draft["values"];

/** "held": edits of a submitted item, which wait until the user submits them. */
export type DraftStatus = "empty" | "local" | "held" | "synced";

export function isSubmitted(state: ContentState | undefined): boolean {
  return state !== undefined && SUBMITTED_STATES.includes(state);
}

export function buildContentFields(values: DraftValues): Required<ContentFields> {
  return {
    format: values.format,
    platforms: [...values.platforms].sort(),
    caption: values.caption,
    mediaIds: values.attachments.map(({ id }) => id),
    publishNow: values.publishNow,
    scheduledLocalTime: values.publishNow ? null : values.scheduledLocalTime,
  };
}

/** Equal for values that the server stores identically. */
export function computeFingerprint(values: DraftValues): string {
  return JSON.stringify(buildContentFields(values));
}

/** `localAttachments` contribute their source files, so that those can be cropped again. */
export function readValues(item: ContentDetail, localAttachments: Attachment[] = []): DraftValues {
  return {
    format: item.format,
    platforms: item.platforms,
    caption: item.caption,
    attachments: item.media.map((file) => ({
      ...(localAttachments.find(({ id }) => id === file.id) ?? convertToAttachment(file)),
      uploaded: file,
    })),
    publishNow: item.publishNow,
    scheduledLocalTime: item.publishNow ? null : (item.scheduledTime?.localTime ?? null),
  };
}

export function describeRemote(item: ContentDetail, values = readValues(item)): Draft["remote"] {
  const { version, state, requiresApproval } = item;
  return { version, state, requiresApproval, fingerprint: computeFingerprint(values) };
}

export function getDraftStatus({ values, remote, sentFingerprint }: Draft): DraftStatus {
  if (!remote) {
    return values.caption.trim() === "" && values.attachments.length === 0 ? "empty" : "local";
  }
  if (sentFingerprint === null && computeFingerprint(values) === remote.fingerprint) {
    return "synced";
  }
  return isSubmitted(remote.state) ? "held" : "local";
}

export function isUnsynced(draft: Draft): boolean {
  return ["local", "held"].includes(getDraftStatus(draft));
}

/** True if someone else changed the values of `item` since this phone last saw them. */
export function hasForeignChanges(
  { remote, sentFingerprint }: Draft,
  item: ContentDetail,
): boolean {
  // A new item has version 1. A later version may also be a state change, or this phone's own
  // request whose response was lost.
  const knownFingerprints = [remote?.fingerprint, sentFingerprint];
  return (
    item.version !== (remote?.version ?? 1) &&
    !knownFingerprints.includes(computeFingerprint(readValues(item)))
  );
}
