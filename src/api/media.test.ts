import { CanceledError } from "axios";
import { uploadMedia } from "./generated";
import { STALL_TIMEOUT_MS, uploadMediaFile } from "./media";

jest.mock("./generated", () => ({ uploadMedia: jest.fn() }));

function startEndlessUpload() {
  jest
    .mocked(uploadMedia)
    .mockImplementation(
      ({ signal }) =>
        new Promise((_, reject) =>
          signal?.addEventListener?.("abort", () => reject(new CanceledError())),
        ),
    );
  const result = uploadMediaFile(
    { id: "media-1", file: new Blob() },
    new AbortController().signal,
    jest.fn(),
  );
  return { result, options: jest.mocked(uploadMedia).mock.lastCall![0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a slow upload has no timeout while it makes progress", () => {
  const { options } = startEndlessUpload();

  for (let minute = 1; minute <= 10; minute += 1) {
    jest.advanceTimersByTime(60_000);
    options.onUploadProgress?.({ loaded: minute, bytes: 1, lengthComputable: true });
  }

  expect([options.timeout, options.signal?.aborted]).toEqual([0, false]);
});

test("a stalled upload fails as a timeout", async () => {
  const { result } = startEndlessUpload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: "ETIMEDOUT" });
});
