import { AxiosError } from "axios";
import { uploadMedia, type MediaFile, type MediaUploadForm } from "./generated";
import { buildMultipartOptions } from "./multipart";

/** An upload may take any time, as long as it makes progress. */
export const STALL_TIMEOUT_MS = 90_000;

export async function uploadMediaFile(
  { id, padToRatio = null, file }: MediaUploadForm,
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
      ...buildMultipartOptions({ id, padToRatio, file }),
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
