import { File } from "expo-file-system";
import { nativeFileStore } from "./fileStore";

const mockDirectory = { exists: true, create: jest.fn(), delete: jest.fn() };

jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  Directory: jest.fn(() => mockDirectory),
  File: Object.assign(
    jest.fn((_directory: unknown, name: string) => ({ name })),
    { downloadFileAsync: jest.fn() },
  ),
}));

const URL = "https://api.example.com/file";
const downloadFileAsync = jest.mocked(File.downloadFileAsync);

beforeEach(() => jest.clearAllMocks());

test("a download sends the headers and replaces a file of the same name", async () => {
  downloadFileAsync.mockResolvedValue({ uri: "file:///report.pdf" } as File);
  const headers = { Authorization: "Bearer token" };

  const uri = await nativeFileStore.downloadFile(URL, "report.pdf", headers);

  expect(uri).toBe("file:///report.pdf");
  expect(downloadFileAsync).toHaveBeenCalledWith(
    URL,
    { name: "report.pdf" },
    { headers, idempotent: true },
  );
});

test("a failed download rejects", async () => {
  downloadFileAsync.mockRejectedValue(new Error("HTTP 404"));

  await expect(nativeFileStore.downloadFile(URL, "report.pdf", {})).rejects.toThrow("HTTP 404");
});

test.each([
  [true, 1],
  [false, 0],
])("with exists=%s, deleting downloads makes %i delete calls", async (exists, callCount) => {
  mockDirectory.exists = exists;

  await nativeFileStore.deleteDownloads();

  expect(mockDirectory.delete).toHaveBeenCalledTimes(callCount);
});
