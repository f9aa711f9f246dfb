import { i18n } from "../i18n";
import type { DraftFileStore } from "../services/draftFileStore";
import { appendAttachments } from "../utils/attachments";
import type { ImportResult } from "../utils/mediaImport";
import {
  deleteSourceFiles,
  editDraft,
  findDraft,
  isDisposable,
  patchDraft,
  removeDraft,
  useDraftStore,
} from "./drafts";
import { showSnackbar } from "./feedback";

/** Adds the files of `pendingImport` to the draft, also when the composer has closed by then. */
export async function addImportToDraft(
  draftId: string,
  pendingImport: Promise<ImportResult>,
  fileStore: DraftFileStore,
): Promise<void> {
  void patchDraft(draftId, { isImporting: true });
  const { attachments, hasFailed } = await pendingImport;

  const values = findDraft(draftId)?.values;
  if (!values) {
    // The user has deleted the draft or signed out in the meantime.
    await deleteSourceFiles(attachments, fileStore);
    return;
  }
  if (attachments.length > 0) {
    editDraft(draftId, { attachments: appendAttachments(values.attachments, attachments, values) });
  }
  await patchDraft(draftId, { isImporting: false });

  const draft = findDraft(draftId);
  if (!draft || useDraftStore.getState().openDraftIds.includes(draftId)) {
    return;
  }
  if (hasFailed) {
    showSnackbar(i18n.t("composer.media.importFailed"), { isError: true });
  } else if (attachments.length > 0) {
    showSnackbar(i18n.t("composer.drafts.kept"));
  }
  if (isDisposable(draft)) {
    await removeDraft(draftId, fileStore);
  }
}
