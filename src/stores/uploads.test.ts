import { AppState } from "react-native";
import { serveDraftRoutes } from "../../test/draftServer";
import { buildAttachment } from "../../test/factories/drafts";
import { createMediaServices } from "../../test/mediaServices";
import { API_URL, serveError, serveNetworkFailure } from "../../test/server";
import { configureHttpClient } from "../api/httpClient";
import { createCrop } from "../utils/crop";
import { cancelUpload, ensureUploaded, resetUploads, startUpload } from "./uploads";

const video = buildAttachment({ kind: "video", crop: null });

function arrangeUploads() {
  resetUploads();
  configureHttpClient(API_URL, jest.fn());
  return { services: createMediaServices(), remote: serveDraftRoutes() };
}

test("a filled photo is cropped to the exact output size", async () => {
  const { services } = arrangeUploads();

  await ensureUploaded(services, buildAttachment({ crop: createCrop("4:5") }));

  expect(services.imageEditor.cropImage).toHaveBeenCalledWith(
    "file:///drafts/user-1/media-1.jpeg",
    { originX: 320, originY: 0, width: 960, height: 1200 },
    { width: 1080, height: 1350 },
    "jpeg",
  );
});

test("a fitted photo is sent whole, for the server to pad", async () => {
  const { services } = arrangeUploads();
  const append = jest.spyOn(FormData.prototype, "append");

  await ensureUploaded(services, buildAttachment({ crop: { ...createCrop("4:5"), mode: "fit" } }));

  expect(services.imageEditor.cropImage).not.toHaveBeenCalled();
  expect(append).toHaveBeenCalledWith("padToRatio", "4:5");
});

test("a retry after a network failure does not compress the video again", async () => {
  const { services } = arrangeUploads();
  serveNetworkFailure("post", "/media");
  await ensureUploaded(services, video);
  serveDraftRoutes();

  expect(await ensureUploaded(services, video)).toMatchObject({ id: "media-1" });
  expect(services.videoCompressor.compressVideo).toHaveBeenCalledTimes(1);
});

test("a refused file is not sent again automatically", async () => {
  const { services } = arrangeUploads();
  const requests = serveError("post", "/media", 422, {});

  await ensureUploaded(services, video);
  await ensureUploaded(services, video);

  expect(requests).toHaveLength(1);
});

test("a cancelled upload waits for the user's retry while the others continue", async () => {
  const { services, remote } = arrangeUploads();
  void ensureUploaded(services, video);
  cancelUpload(video.id);

  await ensureUploaded(services, video);
  await ensureUploaded(services, buildAttachment({ id: "media-2" }));
  await startUpload(services, video);

  expect(remote.uploadedIds).toEqual(["media-2", "media-1"]);
});

test.each([
  ["background", 2],
  ["active", 1],
] as const)("a compression that fails after app state %s runs %d times", async (state, count) => {
  const { services } = arrangeUploads();
  const addListener = jest.spyOn(AppState, "addEventListener");
  services.videoCompressor.compressVideo.mockImplementationOnce(async () => {
    addListener.mock.lastCall?.[1](state);
    throw new Error("Operation interrupted");
  });

  await ensureUploaded(services, video);
  await ensureUploaded(services, video);

  expect(services.videoCompressor.compressVideo).toHaveBeenCalledTimes(count);
});
