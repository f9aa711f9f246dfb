import { Directory, File, Paths } from "expo-file-system";

export interface FileStore {
  /** Returns the local URI. An existing file of that name is replaced. */
  downloadFile(url: string, fileName: string, headers: Record<string, string>): Promise<string>;
  deleteDownloads(): Promise<void>;
}

const getDownloadDirectory = () => new Directory(Paths.cache, "downloads");

export const nativeFileStore: FileStore = {
  async downloadFile(url, fileName, headers) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, fileName);
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    return file.uri;
  },
  async deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
