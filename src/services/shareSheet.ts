import { shareAsync } from "expo-sharing";

const FILE_TYPES = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
  },
};

export interface ShareSheet {
  shareFile(uri: string, fileType: keyof typeof FILE_TYPES, fileName: string): Promise<void>;
}

export const nativeShareSheet: ShareSheet = {
  shareFile: (uri, fileType, fileName) =>
    shareAsync(uri, { ...FILE_TYPES[fileType], dialogTitle: fileName }),
};
