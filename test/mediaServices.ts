import { act } from "@testing-library/react-native";
import type { AppServices } from "../src/services/AppServices";
import type { PickedMedia, PickResult } from "../src/services/mediaPicker";
import { NativeRichTextInput } from "../src/services/RichTextInput";

export function buildPickedMedia(overrides: Partial<PickedMedia> = {}): PickedMedia {
  return {
    uri: "file:///cache/photo.jpg",
    kind: "image",
    mimeType: "image/jpeg",
    width: 1600,
    height: 1200,
    durationSeconds: null,
    ...overrides,
  };
}

/** In-memory media services. The picker returns one photo. */
export function createMediaServices() {
  const paths = new Set<string>();
  const editImage = async (uri: string) => ({ uri, width: 1600, height: 1200 });
  return {
    RichTextInput: NativeRichTextInput,
    mediaPicker: {
      pickMedia: jest.fn().mockResolvedValue({ status: "picked", files: [buildPickedMedia()] }),
      takePendingMedia: jest.fn().mockResolvedValue([]),
    },
    imageEditor: { scaleImage: jest.fn(editImage), cropImage: jest.fn(editImage) },
    videoCompressor: { compressVideo: jest.fn(async (uri: string) => uri) },
    draftFileStore: {
      importFile: async (_uri: string, path: string) => void paths.add(path),
      getUri: (path: string) => `file:///drafts/${path}`,
      listPaths: async (directory: string) =>
        [...paths].filter((path) => path.startsWith(`${directory}/`)),
      deleteFile: async (path: string) => void paths.delete(path),
      createFormPart: async (uri: string) => uri as unknown as Blob,
    },
  } satisfies Partial<AppServices>;
}

/** Keeps every pick pending until the returned function ends it. */
export function deferPick({ mediaPicker }: ReturnType<typeof createMediaServices>) {
  let resolvePick: (result: PickResult) => void;
  mediaPicker.pickMedia.mockReturnValue(new Promise((resolve) => (resolvePick = resolve)));
  return (result: PickResult) => act(async () => resolvePick(result));
}
