import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { nativeMediaPicker, type PickRequest } from "./mediaPicker";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const PHOTO = { uri: "file:///cache/1.heic", type: "image", width: 4032, height: 3024 };
const pickMedia = (request: Partial<PickRequest> = {}) =>
  nativeMediaPicker.pickMedia({
    source: "gallery",
    kinds: ["image", "video"],
    limit: 2,
    ...request,
  });

beforeEach(() => {
  jest.resetAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: true });
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
});

test.each([
  ["gallery", "requestMediaLibraryPermissionsAsync"],
  ["camera", "requestCameraPermissionsAsync"],
] as const)("a denied %s permission is reported", async (source, requestName) => {
  picker[requestName].mockResolvedValue({ granted: false });

  expect(await pickMedia({ source })).toEqual({ status: "denied" });
});

test("on Android 9, a denied storage permission also denies the camera", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValueOnce(28);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickMedia({ source: "camera" })).toEqual({
    status: Platform.OS === "android" ? "denied" : "cancelled",
  });
});

test("limited access opens the gallery", async () => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: false,
    accessPrivileges: "limited",
  });

  expect(await pickMedia()).toMatchObject({ status: "picked", files: [{ uri: PHOTO.uri }] });
});

test("closing the camera is a cancellation", async () => {
  expect(await pickMedia({ source: "camera", kinds: ["video"] })).toEqual({ status: "cancelled" });
  expect(picker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ["videos"] });
});

test("the limit holds when the picker ignores it", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [PHOTO, PHOTO, PHOTO] });

  expect(await pickMedia()).toHaveProperty("files.length", 2);
  expect(picker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({ selectionLimit: 2 });
});

test("a content URI without a type is classified by its MIME type", async () => {
  const asset = { uri: "content://media/7", type: null, mimeType: "video/mp4", duration: 12_500 };
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

  expect(await pickMedia()).toMatchObject({
    files: [{ uri: "content://media/7", kind: "video", durationSeconds: 12.5 }],
  });
});

test("a photo that outlived the activity is pending", async () => {
  picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await nativeMediaPicker.takePendingMedia()).toMatchObject([{ uri: PHOTO.uri }]);
});

test("nothing is pending after an ordinary start", async () => {
  picker.getPendingResultAsync.mockResolvedValue(null);

  expect(await nativeMediaPicker.takePendingMedia()).toEqual([]);
});

test("a pending error rejects", async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: "ERR_FAILED_TO_READ_FILE", message: "" });

  await expect(nativeMediaPicker.takePendingMedia()).rejects.toThrow("ERR_FAILED_TO_READ_FILE");
});
