import { serveDraftRoutes } from "../../test/draftServer";
import { buildAttachment, buildDraft, buildUploadedFile } from "../../test/factories/drafts";
import { createMediaServices } from "../../test/mediaServices";
import { API_URL, serveError, serveNetworkFailure } from "../../test/server";
import { configureHttpClient } from "../api/httpClient";
import { getDraftStatus, type DraftValues } from "../utils/drafts";
import { editDraft, findDraft, loadDrafts, saveDraft, unloadDrafts } from "./drafts";
import { submitDraft, syncDraft } from "./draftSync";
import { useFeedbackStore } from "./feedback";

const DRAFT_ID = "draft-1";
const services = createMediaServices();
const sync = () => syncDraft(services, DRAFT_ID);
const getStatus = () => getDraftStatus(findDraft(DRAFT_ID)!);
const restartApp = () => {
  unloadDrafts();
  return loadDrafts("user-1", services.draftFileStore, new AbortController().signal);
};

async function arrangeDraft(values?: Partial<DraftValues>) {
  configureHttpClient(API_URL, jest.fn());
  await restartApp();
  await saveDraft(buildDraft(values));
  const remote = serveDraftRoutes();
  return {
    ...remote,
    listCaptions: () => [...remote.items.values()].map(({ caption }) => caption),
  };
}

test("overlapping syncs upload and create once", async () => {
  const remote = await arrangeDraft({ attachments: [buildAttachment()] });

  await Promise.all([sync(), sync()]);

  expect([remote.uploadedIds, remote.writes, getStatus()]).toEqual([
    ["media-1"],
    ["create"],
    "synced",
  ]);
});

test("an edit after a lost creation response updates the same item", async () => {
  const remote = await arrangeDraft();
  remote.loseResponse("create");
  await sync();

  editDraft(DRAFT_ID, { caption: "Second" });
  await sync();

  expect(remote.listCaptions()).toEqual(["Second"]);
});

test("a lost update response is not a conflict, also after a restart", async () => {
  const remote = await arrangeDraft();
  await sync();
  remote.loseResponse("update");
  editDraft(DRAFT_ID, { caption: "Second" });
  await sync();
  await restartApp();

  editDraft(DRAFT_ID, { caption: "Third" });
  await sync();

  expect(remote.listCaptions()).toEqual(["Third"]);
});

test("undoing an edit whose response was lost reaches the server", async () => {
  const remote = await arrangeDraft({ caption: "First" });
  await sync();
  remote.loseResponse("update");
  editDraft(DRAFT_ID, { caption: "Second" });
  await sync();

  editDraft(DRAFT_ID, { caption: "First" });
  await sync();

  expect(remote.listCaptions()).toEqual(["First"]);
});

test("a conflict keeps both versions", async () => {
  const remote = await arrangeDraft();
  await sync();
  remote.changeItem(DRAFT_ID, { caption: "Theirs" });

  editDraft(DRAFT_ID, { caption: "Mine" });
  await sync();
  await sync();

  expect(remote.listCaptions()).toEqual(["Theirs", "Mine"]);
});

test("a conflict during a submission submits neither version", async () => {
  const remote = await arrangeDraft();
  await sync();
  remote.changeItem(DRAFT_ID, { caption: "Theirs" });
  editDraft(DRAFT_ID, { caption: "Mine" });

  expect(await submitDraft(DRAFT_ID)).toBeNull();
  expect(remote.writes).toEqual(["create"]);
});

test("an edit of an item that has gone live warns of a second post", async () => {
  const remote = await arrangeDraft();
  await sync();
  remote.changeItem(DRAFT_ID, { state: "published", actions: [] });

  editDraft(DRAFT_ID, { caption: "Mine" });
  await sync();

  expect(useFeedbackStore.getState().snackbar?.text).toMatch(/already gone out/);
});

test("edits of a deleted item create it again", async () => {
  const remote = await arrangeDraft();
  await sync();
  remote.items.clear();

  editDraft(DRAFT_ID, { caption: "Mine" });
  await sync();

  expect(remote.listCaptions()).toEqual(["Mine"]);
});

test.each(["pending", "approved", "scheduled"] as const)(
  "edits of a %s item wait for a submission",
  async (state) => {
    const remote = await arrangeDraft({ caption: "Submitted" });
    await sync();
    remote.changeItem(DRAFT_ID, { state });
    editDraft(DRAFT_ID, { caption: "Edited" });

    await sync();
    expect([remote.listCaptions(), getStatus()]).toEqual([["Submitted"], "held"]);

    await submitDraft(DRAFT_ID);
    expect(remote.listCaptions()).toEqual(["Edited"]);
  },
);

test("repeating a submission whose response was lost succeeds without a second one", async () => {
  const remote = await arrangeDraft();
  remote.loseResponse("submit");
  await expect(submitDraft(DRAFT_ID)).rejects.toThrow();

  expect(await submitDraft(DRAFT_ID)).toMatchObject({ state: "pending" });
  expect(remote.writes).toEqual(["create", "submit"]);
});

test("media that the server cleaned up is uploaded again", async () => {
  await arrangeDraft({
    attachments: [buildAttachment({ uploaded: buildUploadedFile("media-1") })],
  });
  serveError("post", "/content", 422, {
    fieldErrors: [{ field: "mediaIds.0", code: "media_not_found", params: {} }],
  });
  await sync();

  const remote = serveDraftRoutes();
  await sync();

  expect(remote.uploadedIds).toHaveLength(1);
  expect(remote.items.get(DRAFT_ID)?.media).toMatchObject([{ id: remote.uploadedIds[0] }]);
});

test("a draft is not written while one of its uploads has failed", async () => {
  const remote = await arrangeDraft({ attachments: [buildAttachment()] });
  serveNetworkFailure("post", "/media");

  await sync();

  expect([remote.writes, getStatus()]).toEqual([[], "local"]);
});

test("a 401 keeps the draft for the next sign-in", async () => {
  await arrangeDraft();
  serveError("post", "/content", 401, { code: "unauthorized" });
  await sync();

  await restartApp();

  expect(getStatus()).toBe("local");
});

test("the end of a session stops a running sync", async () => {
  const remote = await arrangeDraft({ attachments: [buildAttachment()] });

  const runningSync = sync();
  unloadDrafts();
  await runningSync;

  expect([remote.uploadedIds, remote.writes]).toEqual([[], []]);
});
