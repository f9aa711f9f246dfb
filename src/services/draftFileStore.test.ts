import { nativeDraftFileStore } from "./draftFileStore";

const mockDisk = { container: "", copies: new Map<string, string>() };

jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    parentDirectory = { create: jest.fn() };
    constructor(...segments: string[]) {
      this.uri = segments.join("/");
    }
    get exists() {
      return [...mockDisk.copies.keys()].some((uri) => uri.startsWith(this.uri));
    }
    copy = async (destination: { uri: string }) =>
      void mockDisk.copies.set(destination.uri, this.uri);
    list = () => [...mockDisk.copies.keys()].map((uri) => ({ name: uri.split("/").pop() }));
    delete() {
      if (!mockDisk.copies.delete(this.uri)) {
        throw new Error("The file does not exist.");
      }
    }
  }
  const Paths = {
    get document() {
      return mockDisk.container;
    },
  };
  return { File: Entry, Directory: Entry, Paths };
});

beforeEach(() => {
  mockDisk.container = "file:///A/Documents";
  mockDisk.copies.clear();
});

test.each(["file:///cache/1.jpg", "content://media/7"])(
  "%s is copied into the documents directory",
  async (uri) => {
    await nativeDraftFileStore.importFile(uri, "user-1/1.jpeg");

    expect([...mockDisk.copies]).toEqual([["file:///A/Documents/drafts/user-1/1.jpeg", uri]]);
  },
);

test("a stored path resolves in the container of the current launch", () => {
  mockDisk.container = "file:///B/Documents";

  expect(nativeDraftFileStore.getUri("user-1/1.jpeg")).toBe(
    "file:///B/Documents/drafts/user-1/1.jpeg",
  );
});

test("only an existing directory lists paths", async () => {
  await nativeDraftFileStore.importFile("file:///cache/1.jpg", "user-1/1.jpeg");

  expect(await nativeDraftFileStore.listPaths("user-1")).toEqual(["user-1/1.jpeg"]);
  expect(await nativeDraftFileStore.listPaths("user-2")).toEqual([]);
});

test("deleting a missing file succeeds", async () => {
  await expect(nativeDraftFileStore.deleteFile("user-1/1.jpeg")).resolves.toBeUndefined();
});
