import { AxiosError } from "axios";
import { uploadMedia, type MediaFile, type MediaUploadForm } from "./generated";

/** An upload may take any time, as long as it makes progress. */
export const STALL_TIMEOUT_MS = 90_000;

// The generated serializer would turn React Native's file descriptor into JSON.
function buildFormData({ id, file, padToRatio }: MediaUploadForm): FormData {
  const data = new FormData();
  data.append("id", id);
  if (padToRatio) {
    data.append("padToRatio", padToRatio);
  }
  data.append("file", file);
  return data;
}

export async function uploadMediaFile(
  body: MediaUploadForm,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<MediaFile> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal.addEventListener("abort", abortRequest);
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  let isSettled = false;
  try {
    const response = await uploadMedia({
      body,
      bodySerializer: () => buildFormData(body),
      // Without this header, axios declares a URL-encoded body, which Android refuses to send.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        // axios throttles these events, so the last one can follow the response.
        if (isSettled) {
          return;
        }
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress(progress);
      },
      throwOnError: true,
    });
    return response.data;
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal.aborted;
    throw hasStalled ? new AxiosError("The upload stalled.", AxiosError.ETIMEDOUT) : error;
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
}
