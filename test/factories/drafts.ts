import type { MediaFile } from "../../src/api/generated";
import type { Attachment } from "../../src/utils/attachments";
import { createCrop } from "../../src/utils/crop";
import type { Draft, DraftValues } from "../../src/utils/drafts";

export function buildUploadedFile(id: string): MediaFile {
  const url = `http://api.example.com/media/${id}/image.jpg`;
  return {
    id,
    kind: "image",
    url,
    thumbnailUrl: url,
    width: 1080,
    height: 1080,
    durationSeconds: null,
    sizeBytes: 1000,
  };
}

/** A photo on the phone that is not uploaded. */
export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  const id = overrides.id ?? "media-1";
  const source = { path: `user-1/${id}.jpeg`, width: 1600, height: 1200, durationSeconds: null };
  return { id, kind: "image", source, crop: createCrop("1:1"), uploaded: null, ...overrides };
}

export function buildDraft(values: Partial<DraftValues> = {}, id = "draft-1"): Draft {
  return {
    id,
    contentId: id,
    values: {
      format: "post",
      platforms: ["facebook", "instagram"],
      caption: "Yeni SUV",
      attachments: [],
      publishNow: true,
      scheduledLocalTime: null,
      ...values,
    },
    remote: null,
    sentFingerprint: null,
    updatedAt: Date.now(),
  };
}
