import type { DraftFileStore } from "../../src/services/draftFileStore";
import type { MediaPicker, PickedMedia } from "../../src/services/mediaPicker";
import type { VideoCompressor } from "../../src/services/videoCompressor";
import { chooseFiles } from "./browserFiles";

async function describeFile(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  const picked = { uri, mimeType: file.type, width: 0, height: 0, durationSeconds: null };
  if (!file.type.startsWith("video/")) {
    return { ...picked, kind: "image" };
  }
  const video = Object.assign(document.createElement("video"), { src: uri });
  await new Promise((resolve) => (video.onloadedmetadata = video.onerror = resolve));
  const { videoWidth: width, videoHeight: height, duration } = video;
  return { ...picked, kind: "video", width, height, durationSeconds: duration || null };
}

export const browserMediaPicker: MediaPicker = {
  async pickMedia({ source, kinds, limit }) {
    const permission =
      source === "camera" && (await navigator.permissions.query({ name: "camera" }));
    if (permission && permission.state === "denied") {
      return { status: "denied" };
    }
    const accept = kinds.map((kind) => `${kind}/*`).join();
    const files = (await chooseFiles({ accept, multiple: limit > 1 })).slice(0, limit);
    return files.length === 0
      ? { status: "cancelled" }
      : { status: "picked", files: await Promise.all(files.map(describeFile)) };
  },
  takePendingMedia: async () => [],
};

export const browserVideoCompressor: VideoCompressor = { compressVideo: async (uri) => uri };

const readBlob = async (uri: string) => (await fetch(uri)).blob();
const openCache = () => caches.open("vitrin.drafts");
const objectUrls = new Map<string, string>();

/** Keeps files in the Cache API, so that they survive a reload. */
export const browserDraftFileStore: DraftFileStore = {
  async importFile(temporaryUri, path) {
    await (await openCache()).put(`/${path}`, new Response(await readBlob(temporaryUri)));
    objectUrls.set(path, temporaryUri);
  },
  getUri: (path) => objectUrls.get(path) ?? "",
  // The app lists a user's files before it shows a draft, which is when they get object URLs.
  async listPaths(directory) {
    const cache = await openCache();
    const paths = (await cache.keys())
      .map(({ url }) => new URL(url).pathname.slice(1))
      .filter((path) => path.startsWith(`${directory}/`));
    for (const path of paths) {
      objectUrls.set(path, URL.createObjectURL(await (await cache.match(`/${path}`))!.blob()));
    }
    return paths;
  },
  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },
  createFormPart: readBlob,
};
