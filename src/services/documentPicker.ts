import { getDocumentAsync } from "expo-document-picker";

export interface PickedDocument {
  name: string;
  sizeBytes: number | undefined;
  /** The value to append to a FormData. */
  formPart: Blob;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: Android providers report CSV files under many different MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) {
      return null;
    }
    const { uri, name } = asset;
    // Android reports an unknown type as null, and refuses to upload a part without a type.
    const type = asset.mimeType ?? "application/octet-stream";
    // React Native's FormData streams a file from this descriptor.
    const formPart = { uri, name, type } as unknown as Blob;
    return { name, sizeBytes: asset.size, formPart };
  },
};
