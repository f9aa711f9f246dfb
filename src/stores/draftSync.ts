/** Sends local drafts to the server. Every step can be repeated after a lost response. */
import { randomUUID } from "expo-crypto";
import { createItem, fetchItem, submitItem, updateItem } from "../api/drafts";
import { parseApiError } from "../api/errors";
import type { ContentDetail } from "../api/generated";
import { i18n } from "../i18n";
import { renewAttachment } from "../utils/attachments";
import {
  buildContentFields,
  computeFingerprint,
  describeRemote,
  getDraftStatus,
  hasForeignChanges,
  isSubmitted,
  readValues,
  type Draft,
} from "../utils/drafts";
import { editDraft, findDraft, listDrafts, patchDraft, useDraftStore } from "./drafts";
import { showSnackbar } from "./feedback";
import { ensureUploaded, getUploadedFile, type UploadServices } from "./uploads";

const runningTasks = new Map<string, Promise<unknown>>();

/** Runs the tasks of one draft in sequence. */
function runExclusively<Result>(draftId: string, task: () => Promise<Result>): Promise<Result> {
  const result = (runningTasks.get(draftId) ?? Promise.resolve()).then(task, task);
  runningTasks.set(draftId, result);
  return result;
}

/** Records finished uploads in the drafts, so that a restart does not repeat them. */
export function storeUploadedFiles(): void {
  for (const { id, values } of listDrafts()) {
    if (
      values.attachments.some((attachment) => !attachment.uploaded && getUploadedFile(attachment))
    ) {
      editDraft(id, {
        attachments: values.attachments.map((attachment) => ({
          ...attachment,
          uploaded: getUploadedFile(attachment),
        })),
      });
    }
  }
}

/** The server deletes media that nothing refers to. Uploads such files again from their source. */
export function renewMissingMedia(draftId: string, mediaIds: string[], error: unknown): void {
  const missingIds = parseApiError(error)
    .fieldErrors.filter(({ code }) => code === "media_not_found")
    .map(({ field }) => mediaIds[Number(field.split(".")[1])]);
  const attachments = findDraft(draftId)?.values.attachments ?? [];
  const renewable = attachments.filter(({ id, source }) => source && missingIds.includes(id));
  if (renewable.length > 0) {
    editDraft(draftId, {
      attachments: attachments.map((entry) =>
        renewable.includes(entry) ? renewAttachment(entry) : entry,
      ),
    });
  }
}

/** Keeps both versions: the server's item stays, and the draft becomes a new one. */
async function separateDraft(draftId: string, item: ContentDetail): Promise<void> {
  await patchDraft(draftId, { contentId: randomUUID(), remote: null, sentFingerprint: null });
  editDraft(draftId, {});
  const reason = item.actions.includes("edit") ? "conflict" : "alreadyPublished";
  showSnackbar(i18n.t(`composer.drafts.${reason}`), { isError: true });
}

/** Returns the item with the draft's values, or null if they were not written. */
async function writeDraft(draft: Draft, isSubmission: boolean): Promise<ContentDetail | null> {
  const { id, contentId, values } = draft;
  const fields = buildContentFields(values);
  const fingerprint = computeFingerprint(values);
  // The draft is gone once the user deletes it or the session ends, and nothing more may be sent.
  const isRemoved = () => findDraft(id) === undefined;

  let item = draft.remote && (await fetchItem(contentId));
  if (isRemoved()) {
    return null;
  }
  item ??= await createItem(contentId, fields);

  const isChanged = computeFingerprint(readValues(item)) !== fingerprint;
  if (isChanged && (hasForeignChanges(draft, item) || !item.actions.includes("edit"))) {
    await separateDraft(id, item);
    return null;
  }
  if (isChanged && isSubmitted(item.state) && !isSubmission) {
    await patchDraft(id, { remote: describeRemote(item), sentFingerprint: null });
    return null;
  }
  // An update returns a rejected or failed item to draft, even without a change.
  const needsReopening = isSubmission && ["rejected", "failed"].includes(item.state);
  if (isChanged || needsReopening) {
    await patchDraft(id, { remote: describeRemote(item), sentFingerprint: fingerprint });
    if (isRemoved()) {
      return null;
    }
    item = await updateItem(item, fields);
  }
  await patchDraft(id, { remote: describeRemote(item, values), sentFingerprint: null });
  return isRemoved() ? null : item;
}

async function pushDraft(draftId: string, isSubmission: boolean): Promise<ContentDetail | null> {
  const draft = findDraft(draftId);
  const isDue = draft && (isSubmission || getDraftStatus(draft) === "local");
  if (!isDue || !draft.values.attachments.every((attachment) => getUploadedFile(attachment))) {
    return null;
  }
  try {
    return await writeDraft(draft, isSubmission);
  } catch (error) {
    renewMissingMedia(draftId, buildContentFields(draft.values).mediaIds, error);
    throw error;
  }
}

function setSyncError(draftId: string, error: unknown): void {
  useDraftStore.setState(({ syncErrors }) => ({ syncErrors: { ...syncErrors, [draftId]: error } }));
}

/** Uploads the draft's media and then writes it. A failure is recorded and waits for the next run. */
export async function syncDraft(
  services: UploadServices,
  draftId: string,
): Promise<ContentDetail | null> {
  const attachments = findDraft(draftId)?.values.attachments ?? [];
  await Promise.all(attachments.map((attachment) => ensureUploaded(services, attachment)));
  try {
    const item = await runExclusively(draftId, () => pushDraft(draftId, false));
    setSyncError(draftId, undefined);
    return item;
  } catch (error) {
    setSyncError(draftId, error);
    return null;
  }
}

/** Call once the media is uploaded. Returns null after a conflict, which the user must see first. */
export function submitDraft(draftId: string): Promise<ContentDetail | null> {
  return runExclusively(draftId, async () => {
    const item = await pushDraft(draftId, true);
    if (item?.state !== "draft") {
      return item;
    }
    const submittedItem = await submitItem(item);
    await patchDraft(draftId, { remote: describeRemote(submittedItem) });
    return submittedItem;
  });
}
