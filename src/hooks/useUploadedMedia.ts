import { useEffect, useRef } from "react";
import { useShallow } from "zustand/react/shallow";
import type { MediaFile } from "../api/generated";
import type { DisplayMedia } from "../components/media/MediaImage";
import { useServices } from "../services/AppServices";
import { useIsOnline } from "../stores/connection";
import {
  cancelRemovedUploads,
  ensureUploaded,
  getUploadedFile,
  useUploadStore,
} from "../stores/uploads";
import type { Attachment } from "../utils/attachments";
import { calculateImageLayout, OUTPUT_SIZES } from "../utils/crop";

function useUploadedFiles(attachments: Attachment[]): (MediaFile | null)[] {
  return useUploadStore(
    useShallow((states) => attachments.map((attachment) => getUploadedFile(attachment, states))),
  );
}

/**
 * Uploads `attachments` while the phone is online. Returns null until all are uploaded.
 * Call it in the form that owns the attachments, and keep the array's identity stable.
 */
export function useUploadedMedia(attachments: Attachment[]): MediaFile[] | null {
  const services = useServices();
  const isOnline = useIsOnline();
  const previousAttachments = useRef(attachments);

  useEffect(() => {
    cancelRemovedUploads(previousAttachments.current, attachments);
    previousAttachments.current = attachments;
    if (isOnline) {
      attachments.forEach((attachment) => void ensureUploaded(services, attachment));
    }
  }, [attachments, isOnline, services]);

  const files = useUploadedFiles(attachments);
  return files.every((file) => file !== null) ? files : null;
}

/** What to display for each attachment. Local files need no connection and no download. */
export function useDisplayMedia(attachments: Attachment[]): DisplayMedia[] {
  const { draftFileStore } = useServices();
  const files = useUploadedFiles(attachments);
  return attachments.map(({ id, kind, source, crop }, index) => {
    const url = source ? draftFileStore.getUri(source.path) : "";
    if (source && crop) {
      const layout = calculateImageLayout(source, crop);
      return { id, kind, url, thumbnailUrl: url, layout, ...OUTPUT_SIZES[crop.ratio] };
    }
    const file = files[index];
    if (file) {
      return { ...file, url: url || file.url };
    }
    const { width, height } = source?.width ? source : OUTPUT_SIZES["9:16"];
    return { id, kind, url, thumbnailUrl: null, width, height };
  });
}
