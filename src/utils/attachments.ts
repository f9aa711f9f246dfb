import { randomUUID } from "expo-crypto";
import { z } from "zod";
import type { AspectRatio, ContentFormat, MediaFile, Platform } from "../api/generated";
import { createCrop } from "./crop";

const kindSchema = z.enum(["image", "video"]);
const measurements = {
  width: z.number(),
  height: z.number(),
  durationSeconds: z.number().nullable(),
};

export const attachmentSchema = z.object({
  /** The server's media id. Media is immutable, so a new crop takes a new id. */
  id: z.string(),
  kind: kindSchema,
  /** The uncropped copy in the draft file store. Null for media that came from the server. */
  source: z.object({ path: z.string(), ...measurements }).nullable(),
  crop: z
    .object({
      ratio: z.enum(["1:1", "4:5", "9:16"]),
      mode: z.enum(["fill", "fit"]),
      zoom: z.number(),
      centerX: z.number(),
      centerY: z.number(),
    })
    .nullable(),
  uploaded: z
    .object({
      id: z.string(),
      kind: kindSchema,
      url: z.string(),
      thumbnailUrl: z.string(),
      sizeBytes: z.number(),
      ...measurements,
    })
    .nullable(),
});

/** A photo or video in a form. */
export type Attachment = z.infer<typeof attachmentSchema>;

export interface MediaTarget {
  format: ContentFormat;
  platforms: Platform[];
}

export function convertToAttachment(file: MediaFile): Attachment {
  return { id: file.id, kind: file.kind, source: null, crop: null, uploaded: file };
}

/** Returns a copy that is uploaded again, under a new id. */
export function renewAttachment(attachment: Attachment, crop = attachment.crop): Attachment {
  return { ...attachment, id: randomUUID(), crop, uploaded: null };
}

export function listAllowedRatios({
  format,
  platforms,
}: MediaTarget): [AspectRatio, ...AspectRatio[]] {
  if (format !== "post") {
    return ["9:16"];
  }
  const isFacebookOnly = platforms.length === 1 && platforms[0] === "facebook";
  return isFacebookOnly ? ["1:1", "4:5", "9:16"] : ["1:1", "4:5"];
}

/** All images share one ratio, because Instagram crops a carousel to its first image. */
export function getSharedRatio(attachments: Attachment[]): AspectRatio | undefined {
  return attachments.find(({ crop }) => crop)?.crop?.ratio;
}

export function applyRatio(attachments: Attachment[], ratio: AspectRatio): Attachment[] {
  return attachments.map((attachment) =>
    attachment.crop && attachment.crop.ratio !== ratio
      ? renewAttachment(attachment, { ...createCrop(ratio), mode: attachment.crop.mode })
      : attachment,
  );
}

/** Added images take the ratio of `current`, or the first one that `target` allows. */
export function appendAttachments(
  current: Attachment[],
  added: Attachment[],
  target: MediaTarget,
): Attachment[] {
  return [
    ...current,
    ...applyRatio(added, getSharedRatio(current) ?? listAllowedRatios(target)[0]),
  ];
}

/** Call after the format or the platforms change, to crop images to a ratio that they allow. */
export function conformAttachments(attachments: Attachment[], target: MediaTarget): Attachment[] {
  const ratios = listAllowedRatios(target);
  const ratio = getSharedRatio(attachments);
  return !ratio || ratios.includes(ratio) ? attachments : applyRatio(attachments, ratios[0]);
}

export function getImageFormat(path: string): "png" | "jpeg" {
  return path.endsWith(".png") ? "png" : "jpeg";
}
