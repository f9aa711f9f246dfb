import { useQueryClient } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import { useContent, useContentLimits } from "../../api/content";
import { isAccessLost } from "../../api/errors";
import { invalidateResources } from "../../api/queryClient";
import { useServices } from "../../services/AppServices";
import { useIsOnline } from "../../stores/connection";
import {
  findDraft,
  listDrafts,
  loadDrafts,
  patchDraft,
  removeDraft,
  unloadDrafts,
  useDraftStore,
} from "../../stores/drafts";
import { storeUploadedFiles, syncDraft } from "../../stores/draftSync";
import { useProfile } from "../../stores/session";
import { useUploadStore } from "../../stores/uploads";
import { describeRemote, getDraftStatus, readValues, type Draft } from "../../utils/drafts";
import { usePickRecovery } from "./usePickRecovery";

const EDIT_DEBOUNCE_MS = 2000;
const RETRY_INTERVAL_MS = 30_000;

/** Loads the user's drafts, and keeps them and the server in step for the whole session. */
export function DraftSync(): ReactElement {
  const { draftFileStore } = useServices();
  const userId = useProfile().id;
  // Caches the limits for a composer that is first opened offline.
  useContentLimits();

  useEffect(() => {
    const controller = new AbortController();
    void loadDrafts(userId, draftFileStore, controller.signal);
    return () => {
      controller.abort();
      unloadDrafts();
    };
  }, [userId, draftFileStore]);
  useEffect(() => useUploadStore.subscribe(storeUploadedFiles), []);
  useAutomaticSync();
  usePickRecovery();

  const syncedDrafts = useDraftStore(
    useShallow(({ drafts, openDraftIds }) =>
      Object.values(drafts).filter(
        (draft) =>
          !openDraftIds.includes(draft.id) &&
          !draft.isImporting &&
          getDraftStatus(draft) === "synced",
      ),
    ),
  );
  return (
    <>
      {syncedDrafts.map((draft) => (
        <RemoteChangeListener key={draft.id} draft={draft} />
      ))}
    </>
  );
}

function useAutomaticSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isLoaded = useDraftStore((state) => state.userId !== null);

  useEffect(() => {
    if (!isOnline || !isLoaded) {
      return;
    }
    function syncLocalDrafts(): void {
      for (const draft of listDrafts().filter((entry) => getDraftStatus(entry) === "local")) {
        void syncDraft(services, draft.id).then(
          (item) => item && invalidateResources(queryClient, ["content"]),
        );
      }
    }
    let debounceTimer = setTimeout(syncLocalDrafts, 0);
    const retryTimer = setInterval(syncLocalDrafts, RETRY_INTERVAL_MS);
    const unsubscribe = useDraftStore.subscribe((state, previousState) => {
      if (state.editCount !== previousState.editCount) {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(syncLocalDrafts, EDIT_DEBOUNCE_MS);
      }
    });
    return () => {
      clearTimeout(debounceTimer);
      clearInterval(retryTimer);
      unsubscribe();
    };
  }, [isOnline, isLoaded, services, queryClient]);
}

/** Applies to a synced draft what happens to its item elsewhere: an edit, a submit or a deletion. */
function RemoteChangeListener({ draft: { id, contentId } }: { draft: Draft }): null {
  const { draftFileStore } = useServices();
  const { data: item, error, isFetchedAfterMount } = useContent(contentId);

  useEffect(() => {
    const draft = findDraft(id);
    if (!draft?.remote || getDraftStatus(draft) !== "synced") {
      return;
    }
    const isCurrent = item !== undefined && item.version >= draft.remote.version;
    if ((isFetchedAfterMount && isAccessLost(error)) || (isCurrent && item.state !== "draft")) {
      void removeDraft(id, draftFileStore);
    } else if (isCurrent) {
      void patchDraft(id, {
        values: readValues(item, draft.values.attachments),
        remote: describeRemote(item),
      });
    }
  }, [id, item, error, isFetchedAfterMount, draftFileStore]);
  return null;
}
