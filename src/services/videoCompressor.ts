import { Video } from "react-native-compressor";

export interface CompressionOptions {
  durationSeconds: number | null;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface VideoCompressor {
  /** Returns the URI of a temporary H.264 file. Rejects when `signal` aborts. */
  compressVideo(uri: string, options: CompressionOptions): Promise<string>;
}

const MAX_SIDE_PIXELS = 1920;
const MAX_BITRATE = 3_500_000;
// Leaves room under the 100 MB upload limit for audio and for the encoder's overshoot.
const TARGET_VIDEO_BITS = 75_000_000 * 8;

function parseOutputPath(path: string, inputUri: string): string {
  const outputUri = path.replace(/^(file:)?\/+/, "file:///");
  // On iOS, the library resolves with its input when the encoder fails or is interrupted.
  if (outputUri === inputUri) {
    throw new Error(`Video.compress returned ${inputUri} uncompressed.`);
  }
  return outputUri;
}

export const nativeVideoCompressor: VideoCompressor = {
  compressVideo(uri, { durationSeconds, signal, onProgress }) {
    const bitrate = Math.floor(Math.min(MAX_BITRATE, TARGET_VIDEO_BITS / (durationSeconds || 1)));
    return new Promise((resolve, reject) => {
      const registerCancellation = (cancellationId: string) =>
        signal.addEventListener("abort", () => {
          Video.cancelCompression(cancellationId);
          // The library's promise is not guaranteed to settle after a cancellation.
          reject(new Error("Video compression was cancelled."));
        });
      Video.compress(
        uri,
        {
          // The automatic method caps the bitrate at 1.7 Mbps, which is too low for 1080p.
          compressionMethod: "manual",
          maxSize: MAX_SIDE_PIXELS,
          bitrate,
          progressDivider: 2,
          getCancellationId: registerCancellation,
        },
        onProgress,
      )
        .then((path) => parseOutputPath(path, uri))
        .then(resolve, reject);
    });
  },
};
