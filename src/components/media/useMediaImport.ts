import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { AspectRatio } from "../../api/generated";
import { useServices } from "../../services/AppServices";
import type { MediaSource, PickedMedia, PickRequest } from "../../services/mediaPicker";
import { useProfile } from "../../stores/session";
import type { Attachment } from "../../utils/attachments";
import { createCrop } from "../../utils/crop";

// Keeps enough pixels to zoom in, at a fraction of the original's storage.
const SOURCE_BOUNDS = { width: 2880, height: 2880 };
const TRANSPARENT_MIME_TYPES = ["image/png", "image/webp", "image/gif"];

export type ImportState =
  { status: "idle" | "importing" | "failed" } | { status: "denied"; source: MediaSource };

/** Opens the gallery or the camera, and copies the picked files into the user's directory. */
export function useMediaImport() {
  const { mediaPicker, imageEditor, draftFileStore } = useServices();
  const userId = useProfile().id;
  const [state, setState] = useState<ImportState>({ status: "idle" });

  async function importFile(file: PickedMedia, ratio: AspectRatio): Promise<Attachment> {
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
    return {
      id,
      kind: file.kind,
      source,
      crop: isImage ? createCrop(ratio) : null,
      uploaded: null,
    };
  }

  /** Returns the files that could be imported, also when another one failed. */
  async function importMedia(request: PickRequest, ratio: AspectRatio): Promise<Attachment[]> {
    setState({ status: "importing" });
    const attachments: Attachment[] = [];
    const result = await mediaPicker.pickMedia(request).catch(() => null);
    if (result?.status === "denied") {
      setState({ status: "denied", source: request.source });
      return attachments;
    }
    let hasFailed = result === null;
    // One file at a time, because a decoded photo takes up to 200 MB.
    for (const file of result?.status === "picked" ? result.files : []) {
      try {
        attachments.push(await importFile(file, ratio));
      } catch {
        hasFailed = true;
      }
    }
    setState({ status: hasFailed ? "failed" : "idle" });
    return attachments;
  }

  return { state, importMedia };
}
