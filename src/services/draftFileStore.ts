import { Directory, File, Paths } from "expo-file-system";

/**
 * Keeps picked media until it is published. A `path` is "<directory>/<file name>".
 * Persist paths and never URIs: iOS moves the app's container on an update or a restore.
 */
export interface DraftFileStore {
  importFile(temporaryUri: string, path: string): Promise<void>;
  getUri(path: string): string;
  listPaths(directory: string): Promise<string[]>;
  /** Ignores a missing file. */
  deleteFile(path: string): Promise<void>;
  /** The value to append to a FormData. */
  createFormPart(uri: string): Promise<Blob>;
}

const ROOT_DIRECTORY = "drafts";

const getFile = (path: string) => new File(Paths.document, ROOT_DIRECTORY, path);

export const nativeDraftFileStore: DraftFileStore = {
  async importFile(temporaryUri, path) {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // A move would need write access to the provider of a content:// URI.
    await new File(temporaryUri).copy(destination);
  },
  getUri: (path) => getFile(path).uri,
  async listPaths(directoryName) {
    const directory = new Directory(Paths.document, ROOT_DIRECTORY, directoryName);
    return directory.exists ? directory.list().map(({ name }) => `${directoryName}/${name}`) : [];
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },
  async createFormPart(uri) {
    // React Native's FormData streams a file from this descriptor. The server detects the type.
    return { uri, name: "media", type: "application/octet-stream" } as unknown as Blob;
  },
};
