import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildAttachment, buildDraft } from "../../test/factories/drafts";
import { createMediaServices } from "../../test/mediaServices";
import {
  listDrafts,
  loadDrafts,
  removeDraft,
  saveDraft,
  unloadDrafts,
  useDraftStore,
} from "./drafts";

let fileStore: ReturnType<typeof createMediaServices>["draftFileStore"];

function startSession(userId = "user-1"): Promise<void> {
  unloadDrafts();
  return loadDrafts(userId, fileStore, new AbortController().signal);
}

beforeEach(async () => {
  fileStore = createMediaServices().draftFileStore;
  await startSession();
  await fileStore.importFile("file:///photo.jpg", "user-1/media-1.jpeg");
});

test("a draft and its file survive a restart", async () => {
  const draft = buildDraft({ attachments: [buildAttachment()] });
  await saveDraft(draft);

  await startSession();

  expect([listDrafts(), await fileStore.listPaths("user-1")]).toEqual([
    [draft],
    ["user-1/media-1.jpeg"],
  ]);
});

test("another user loads none of them and deletes none of their files", async () => {
  await saveDraft(buildDraft({ attachments: [buildAttachment()] }));

  await startSession("user-2");

  expect([listDrafts(), await fileStore.listPaths("user-1")]).toEqual([
    [],
    ["user-1/media-1.jpeg"],
  ]);
});

test.each(["{", '{"id":1}'])(
  "the unreadable record %s costs no other draft and no file",
  async (json) => {
    await saveDraft(buildDraft());
    await AsyncStorage.setItem("vitrin.draft.user-1.v1.damaged", json);

    await startSession();

    expect([listDrafts().length, await fileStore.listPaths("user-1")]).toEqual([
      1,
      ["user-1/media-1.jpeg"],
    ]);
  },
);

test("empty drafts and unused files are deleted at start", async () => {
  await saveDraft(buildDraft({ caption: " " }));

  await startSession();

  expect([await AsyncStorage.getAllKeys(), await fileStore.listPaths("user-1")]).toEqual([[], []]);
});

test("removing a draft deletes its record and files", async () => {
  await saveDraft(buildDraft({ attachments: [buildAttachment()] }));

  await removeDraft("draft-1", fileStore);

  expect([await AsyncStorage.getAllKeys(), await fileStore.listPaths("user-1")]).toEqual([[], []]);
});

test("a failed write is reported and keeps the draft in memory", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("database or disk is full"));

  await saveDraft(buildDraft());

  expect([useDraftStore.getState().hasStorageError, listDrafts().length]).toEqual([true, 1]);
});
