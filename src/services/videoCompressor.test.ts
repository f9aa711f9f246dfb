import { Video } from "react-native-compressor";
import { nativeVideoCompressor } from "./videoCompressor";

jest.mock("react-native-compressor", () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

const compressVideo = (durationSeconds: number | null, signal = new AbortController().signal) =>
  nativeVideoCompressor.compressVideo("file:///drafts/1.mov", {
    durationSeconds,
    signal,
    onProgress: jest.fn(),
  });

test.each([15, 90, 900])(
  "the bitrate keeps %d seconds with audio under 100 MB",
  async (seconds) => {
    jest.mocked(Video.compress).mockResolvedValue("file:///tmp/1.mp4");

    await compressVideo(seconds);

    const { bitrate, maxSize } = jest.mocked(Video.compress).mock.lastCall![1]!;
    expect(((bitrate! + 128_000) * seconds) / 8).toBeLessThan(100_000_000);
    expect(maxSize).toBe(1920);
  },
);

test.each(["/cache/1.mp4", "file:/cache/1.mp4", "file:///cache/1.mp4"])(
  "the result %s becomes a file URI",
  async (path) => {
    jest.mocked(Video.compress).mockResolvedValue(path);

    expect(await compressVideo(null)).toBe("file:///cache/1.mp4");
  },
);

test("aborting cancels the native job and rejects", async () => {
  const controller = new AbortController();
  jest
    .mocked(Video.compress)
    .mockImplementation(
      (_uri, options) => new Promise(() => options?.getCancellationId?.("job-1")),
    );
  const result = compressVideo(10, controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow("cancelled");
  expect(Video.cancelCompression).toHaveBeenCalledWith("job-1");
});

test("an encoder failure rejects", async () => {
  jest.mocked(Video.compress).mockRejectedValue(new Error("Compression Failed"));

  await expect(compressVideo(10)).rejects.toThrow("Compression Failed");
});

test("an input that comes back uncompressed rejects", async () => {
  jest.mocked(Video.compress).mockImplementation(async (uri) => uri);

  await expect(compressVideo(10)).rejects.toThrow("uncompressed");
});
