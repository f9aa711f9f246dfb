import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../stores/connection";
import { AppText } from "./AppText";

/** Explains why the actions beside it are disabled. Renders nothing while online. */
export function OfflineHint(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <AppText variant="caption" isSecondary isCentered>
      {t("common.offline.actionDisabled")}
    </AppText>
  );
}
