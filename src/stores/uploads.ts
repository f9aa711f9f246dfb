/** Prepares and uploads attachments one at a time, whichever screen is open. */
import { isAxiosError } from "axios";
import { AppState } from "react-native";
import { create } from "zustand";
import { parseApiError } from "../api/errors";
import type { FieldError, MediaFile } from "../api/generated";
import { uploadMediaFile } from "../api/media";
import type { AppServices } from "../services/AppServices";
import { getImageFormat, type Attachment } from "../utils/attachments";
import { calculateCropRectangle, OUTPUT_SIZES } from "../utils/crop";

export type UploadServices = Pick<
  AppServices,
  "draftFileStore" | "imageEditor" | "videoCompressor"
>;

export type UploadState =
  | { status: "queued" | "cancelled" }
  | { status: "preparing" | "uploading"; progress: number }
  | { status: "failed"; error: Pick<FieldError, "code" | "params">; isTransient: boolean }
  | { status: "uploaded"; file: MediaFile };

interface Upload {
  controller: AbortController;
  result: Promise<MediaFile | null>;
}

/** By attachment id. */
export const useUploadStore = create<Record<string, UploadState | undefined>>(() => ({}));

const activeUploads = new Map<string, Upload>();
// A retry does not compress a video a second time.
const preparedUris = new Map<string, string>();
let queueTail: Promise<unknown> = Promise.resolve();

function setUploadState(id: string, state: UploadState | undefined): void {
  useUploadStore.setState({ [id]: state });
}

export function getUploadedFile(
  attachment: Attachment,
  states = useUploadStore.getState(),
): MediaFile | null {
  const state = states[attachment.id];
  return attachment.uploaded ?? (state?.status === "uploaded" ? state.file : null);
}

async function prepareFile(
  { draftFileStore, imageEditor, videoCompressor }: UploadServices,
  { id, source, crop }: Attachment,
  signal: AbortSignal,
): Promise<string> {
  if (!source) {
    throw new Error(`Attachment ${id} has no source file.`);
  }
  const uri = draftFileStore.getUri(source.path);
  if (!crop) {
    return videoCompressor.compressVideo(uri, {
      durationSeconds: source.durationSeconds,
      signal,
      onProgress: (progress) =>
        signal.aborted || setUploadState(id, { status: "preparing", progress }),
    });
  }
  const format = getImageFormat(source.path);
  const size = OUTPUT_SIZES[crop.ratio];
  // expo-image-manipulator cannot pad on a phone, so the server adds the borders of "fit".
  const image = await (crop.mode === "fit"
    ? imageEditor.scaleImage(uri, size, format)
    : imageEditor.cropImage(uri, calculateCropRectangle(source, crop), size, format));
  return image.uri;
}

function describeFailure(error: unknown, wasInterrupted: boolean): UploadState {
  if (!isAxiosError(error)) {
    return {
      status: "failed",
      error: { code: "media_preparation_failed", params: {} },
      isTransient: wasInterrupted,
    };
  }
  const response = parseApiError(error);
  const isTransient = !error.response || error.response.status >= 500;
  return { status: "failed", error: response.fieldErrors[0] ?? response, isTransient };
}

async function runUpload(
  services: UploadServices,
  attachment: Attachment,
  signal: AbortSignal,
): Promise<MediaFile | null> {
  const { id, crop } = attachment;
  const reportState = (state: UploadState) => signal.aborted || setUploadState(id, state);
  // iOS stops the video encoder of an app in the background, which is no fault of the file.
  let wasInterrupted = AppState.currentState === "background";
  const subscription = AppState.addEventListener("change", (appState) => {
    wasInterrupted ||= appState === "background";
  });
  try {
    reportState({ status: "preparing", progress: 0 });
    const uri = preparedUris.get(id) ?? (await prepareFile(services, attachment, signal));
    preparedUris.set(id, uri);
    const formPart = await services.draftFileStore.createFormPart(uri);
    if (signal.aborted) {
      return null;
    }
    reportState({ status: "uploading", progress: 0 });
    const form = { id, file: formPart, padToRatio: crop?.mode === "fit" ? crop.ratio : null };
    const file = await uploadMediaFile(form, signal, (progress) =>
      reportState({ status: "uploading", progress }),
    );
    reportState({ status: "uploaded", file });
    return file;
  } catch (error) {
    reportState(describeFailure(error, wasInterrupted));
    return null;
  } finally {
    subscription.remove();
    if (!signal.aborted) {
      activeUploads.delete(id);
    }
  }
}

export function startUpload(
  services: UploadServices,
  attachment: Attachment,
): Promise<MediaFile | null> {
  const activeUpload = activeUploads.get(attachment.id);
  if (activeUpload) {
    return activeUpload.result;
  }
  const controller = new AbortController();
  const { signal } = controller;
  const result = queueTail.then(() =>
    signal.aborted ? null : runUpload(services, attachment, signal),
  );
  queueTail = result;
  activeUploads.set(attachment.id, { controller, result });
  setUploadState(attachment.id, { status: "queued" });
  return result;
}

/** Resolves with null if the upload fails. A cancelled or refused file waits for `startUpload`. */
export async function ensureUploaded(
  services: UploadServices,
  attachment: Attachment,
): Promise<MediaFile | null> {
  const state = useUploadStore.getState()[attachment.id];
  const needsUser =
    state?.status === "cancelled" || (state?.status === "failed" && !state.isTransient);
  return getUploadedFile(attachment) ?? (needsUser ? null : startUpload(services, attachment));
}

export function cancelUpload(id: string): void {
  const upload = activeUploads.get(id);
  if (upload) {
    upload.controller.abort();
    activeUploads.delete(id);
    setUploadState(id, { status: "cancelled" });
  }
}

/** Cancels the uploads of attachments that were removed or cropped again. */
export function cancelRemovedUploads(previous: Attachment[], current: Attachment[]): void {
  previous
    .filter(({ id }) => !current.some((attachment) => attachment.id === id))
    .forEach(({ id }) => cancelUpload(id));
}

/** Call when a session ends, so that no file is sent with the next user's token. */
export function resetUploads(): void {
  [...activeUploads.keys()].forEach(cancelUpload);
  preparedUris.clear();
  useUploadStore.setState({}, true);
}
