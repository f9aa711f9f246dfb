import { randomUUID } from "expo-crypto";
import type { AppServices } from "../services/AppServices";
import type { PickedMedia } from "../services/mediaPicker";
import type { Attachment } from "./attachments";
import { createCrop } from "./crop";

// Keeps enough pixels to zoom in, at a fraction of the original's storage.
const SOURCE_BOUNDS = { width: 2880, height: 2880 };
const TRANSPARENT_MIME_TYPES = ["image/png", "image/webp", "image/gif"];

type ImportServices = Pick<AppServices, "imageEditor" | "draftFileStore">;

export interface ImportResult {
  /** The files that could be imported, also when another one failed. */
  attachments: Attachment[];
  hasFailed: boolean;
}

async function importFile(
  { imageEditor, draftFileStore }: ImportServices,
  userId: string,
  file: PickedMedia,
): Promise<Attachment> {
  const id = randomUUID();
  const isImage = file.kind === "image";
  const format = TRANSPARENT_MIME_TYPES.includes(file.mimeType ?? "") ? "png" : "jpeg";
  const videoExtension = file.mimeType === "video/quicktime" ? "mov" : "mp4";
  const path = `${userId}/${id}.${isImage ? format : videoExtension}`;
  const { uri, width, height } = isImage
    ? await imageEditor.scaleImage(file.uri, SOURCE_BOUNDS, format)
    : file;
  await draftFileStore.importFile(uri, path);
  const source = { path, width, height, durationSeconds: file.durationSeconds };
  return { id, kind: file.kind, source, crop: isImage ? createCrop("1:1") : null, uploaded: null };
}

/** Copies `files` into the directory of `userId`. `appendAttachments` gives them the form's ratio. */
export async function importFiles(
  services: ImportServices,
  userId: string,
  files: PickedMedia[],
): Promise<ImportResult> {
  const result: ImportResult = { attachments: [], hasFailed: false };
  // One file at a time, because a decoded photo takes up to 200 MB.
  for (const file of files) {
    try {
      result.attachments.push(await importFile(services, userId, file));
    } catch {
      result.hasFailed = true;
    }
  }
  return result;
}
