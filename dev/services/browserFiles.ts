import type { DocumentPicker } from "../../src/services/documentPicker";
import type { FileStore } from "../../src/services/fileStore";
import type { ShareSheet } from "../../src/services/shareSheet";

/** Opens the browser's file chooser. Resolves with no files when the user cancels. */
export function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", ...options });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles();
    return file ? { name: file.name, sizeBytes: file.size, formPart: file } : null;
  },
};

const downloadUrls: string[] = [];

export const browserFileStore: FileStore = {
  async downloadFile(url, _fileName, headers) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`Download failed with HTTP ${response.status}.`);
    }
    const objectUrl = URL.createObjectURL(await response.blob());
    downloadUrls.push(objectUrl);
    return objectUrl;
  },
  async deleteDownloads() {
    downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};

export const browserShareSheet: ShareSheet = {
  async shareFile(uri, _fileType, fileName) {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
  },
};
