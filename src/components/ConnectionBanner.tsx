import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../constants/theme";
import { useConnectionStore } from "../stores/connection";
import { useProfile } from "../stores/session";
import { AppText } from "./AppText";
import { Banner } from "./Banner";

export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isDealer = useProfile().role === "dealer";
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isServerReachable = useConnectionStore((state) => state.isServerReachable);

  if (!isOnline) {
    return (
      <Banner variant="dark" icon="cloud-offline-outline">
        <AppText variant="label" color={colors.onPrimary}>
          {t("common.offline.title")}.
        </AppText>{" "}
        {t(isDealer ? "common.offline.banner" : "common.offline.headquartersBanner")}
      </Banner>
    );
  }
  if (!isServerReachable) {
    const refetchQueries = () => void queryClient.refetchQueries({ type: "active" });
    return (
      <Banner
        variant="dark"
        icon="time-outline"
        action={{ label: t("common.retry"), onPress: refetchQueries }}
      >
        {t("common.serverUnreachable")}
      </Banner>
    );
  }
  return null;
}
