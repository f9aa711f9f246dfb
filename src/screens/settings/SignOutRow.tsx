import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut } from "../../api/auth";
import { MenuRow } from "../../components/Menu";
import { useServices } from "../../services/AppServices";
import { useClearLocalDrafts, useUnsyncedDraftCount } from "../../stores/drafts";
import { requestConfirmation } from "../../stores/feedback";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const unsyncedCount = useUnsyncedDraftCount();
  const clearLocalDrafts = useClearLocalDrafts();
  const signOut = useSignOut(() =>
    Promise.allSettled([clearLocalDrafts(), fileStore.deleteDownloads()]),
  );

  async function confirmSignOut(): Promise<void> {
    const isConfirmed =
      unsyncedCount === 0 ||
      (await requestConfirmation({
        title: t("settings.unsyncedTitle"),
        message: t("settings.unsyncedMessage", { count: unsyncedCount }),
        confirmLabel: t("settings.signOut"),
      }));
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <MenuRow
      kind="destructive"
      icon="log-out-outline"
      label={t("settings.signOut")}
      disabled={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
