import { useEffect, useEffectEvent } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { useServices } from "../../services/AppServices";
import { addImportToDraft } from "../../stores/draftImports";
import { listDrafts, useDraftStore } from "../../stores/drafts";
import type { Draft } from "../../utils/drafts";
import { importFiles } from "../../utils/mediaImport";

/** Android may kill the app behind the camera. This reopens the draft with what was captured. */
export function usePickRecovery(): void {
  const services = useServices();
  const navigation = useAppNavigation();
  const userId = useDraftStore((state) => state.userId);

  const recoverPick = useEffectEvent(async (draft: Draft, ownerId: string) => {
    const pendingImport = services.mediaPicker.takePendingMedia().then(
      (files) => importFiles(services, ownerId, files),
      () => ({ attachments: [], hasFailed: true }),
    );
    await addImportToDraft(draft.id, pendingImport, services.draftFileStore);
    if ((await pendingImport).attachments.length > 0) {
      navigation.navigate("Composer", { contentId: draft.contentId });
    }
  });

  useEffect(() => {
    if (userId !== null) {
      // The pending files go to the first caller, and belong to the draft that was edited last.
      listDrafts()
        .filter(({ isImporting }) => isImporting)
        .sort((first, second) => second.updatedAt - first.updatedAt)
        .forEach((draft) => void recoverPick(draft, userId));
    }
  }, [userId]);
}
