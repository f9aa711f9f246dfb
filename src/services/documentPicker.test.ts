import { getDocumentAsync } from "expo-document-picker";
import { nativeDocumentPicker } from "./documentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const asset = { uri: "file:///cache/bayiler.csv", name: "bayiler.csv", size: 120, lastModified: 0 };

test("a file of any type is copied to the cache and described for FormData", async () => {
  const assets = [{ ...asset, mimeType: "text/csv" }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const pickedFile = await nativeDocumentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
  expect(pickedFile).toEqual({
    name: "bayiler.csv",
    sizeBytes: 120,
    formPart: { uri: asset.uri, name: "bayiler.csv", type: "text/csv" },
  });
});

test("a file without a MIME type gets one, which Android requires for an upload", async () => {
  const assets = [{ ...asset, mimeType: null as never }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const pickedFile = await nativeDocumentPicker.pickDocument();

  expect(pickedFile?.formPart.type).toBe("application/octet-stream");
});

test("cancelling returns null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});

test("a failed copy rejects", async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error("Copy failed"));

  await expect(nativeDocumentPicker.pickDocument()).rejects.toThrow("Copy failed");
});
