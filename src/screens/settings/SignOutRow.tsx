import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut } from "../../api/auth";
import { MenuRow } from "../../components/Menu";
import { useServices } from "../../services/AppServices";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const signOut = useSignOut(() => fileStore.deleteDownloads());

  return (
    <MenuRow
      kind="destructive"
      icon="log-out-outline"
      label={t("settings.signOut")}
      disabled={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
