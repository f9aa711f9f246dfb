import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import type { MediaKind } from "../api/generated";

export type MediaSource = "gallery" | "camera";

export interface PickedMedia {
  /** A temporary file:// or content:// URI. */
  uri: string;
  kind: MediaKind;
  mimeType: string | undefined;
  width: number;
  height: number;
  durationSeconds: number | null;
}

export interface PickRequest {
  source: MediaSource;
  /** Android's camera opens for one kind only. */
  kinds: MediaKind[];
  limit: number;
}

export type PickResult =
  { status: "picked"; files: PickedMedia[] } | { status: "cancelled" | "denied" };

export interface MediaPicker {
  pickMedia(request: PickRequest): Promise<PickResult>;
  /** Returns, once, the files of a pick during which Android destroyed the app's activity. */
  takePendingMedia(): Promise<PickedMedia[]>;
}

const ANDROID_10_API_LEVEL = 29;

async function requestPermission(source: MediaSource): Promise<boolean> {
  if (source === "camera") {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    // Before Android 10, launchCameraAsync also rejects without the storage permission.
    const needsStorage = Platform.OS === "android" && Platform.Version < ANDROID_10_API_LEVEL;
    return granted && (!needsStorage || requestPermission("gallery"));
  }
  const { granted, accessPrivileges } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  // The system picker runs outside the app, and offers the whole library under limited access.
  return granted || accessPrivileges === "limited";
}

function convertAsset(asset: ImagePicker.ImagePickerAsset): PickedMedia {
  // Some Android content providers report no type.
  const isVideo = asset.type ? asset.type === "video" : !!asset.mimeType?.startsWith("video/");
  return {
    uri: asset.uri,
    kind: isVideo ? "video" : "image",
    mimeType: asset.mimeType,
    width: asset.width,
    height: asset.height,
    durationSeconds: asset.duration ? asset.duration / 1000 : null,
  };
}

export const nativeMediaPicker: MediaPicker = {
  async pickMedia({ source, kinds, limit }) {
    if (!(await requestPermission(source))) {
      return { status: "denied" };
    }
    const mediaTypes = kinds.map((kind) => `${kind}s` as const);
    const result =
      source === "camera"
        ? await ImagePicker.launchCameraAsync({ mediaTypes })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes,
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
            orderedSelection: true,
            shouldDownloadFromNetwork: true,
          });
    if (result.canceled) {
      return { status: "cancelled" };
    }
    // The document picker of older Android versions ignores selectionLimit.
    return { status: "picked", files: result.assets.slice(0, limit).map(convertAsset) };
  },
  async takePendingMedia() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && "code" in result) {
      throw new Error(`getPendingResultAsync failed with ${result.code}: ${result.message}`);
    }
    return result?.assets?.map(convertAsset) ?? [];
  },
};
