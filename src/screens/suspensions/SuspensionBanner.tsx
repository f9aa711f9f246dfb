import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useActiveSuspensions } from "../../api/suspensions";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { tones } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/routes";
import { useSelectedRegion } from "../../stores/region";
import { useProfile } from "../../stores/session";

/** With `dealerId`, headquarters sees what that dealer sees. */
export function SuspensionBanner({ dealerId }: { dealerId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDealer = useProfile().role === "dealer";
  const regionId = useSelectedRegion()?.id;
  const { data } = useActiveSuspensions(dealerId ? { dealerId } : { regionId });
  const suspensions = data?.items ?? [];
  const [suspension] = suspensions;

  if (!suspension) {
    return null;
  }
  const { region, reason } = suspension;
  const coversSeveralRegions = region !== null && suspensions.length > 1;
  const manage = {
    label: t("suspensions.banner.manage"),
    onPress: () => navigation.navigate("Suspensions"),
  };

  function getTitle(): string {
    if (isDealer || region === null) {
      return t("suspensions.banner.title");
    }
    return coversSeveralRegions
      ? t("suspensions.banner.regions", { regionCount: suspensions.length })
      : t("suspensions.banner.region", { name: region.name });
  }

  return (
    <Banner variant="warning" icon="pause-circle" action={isDealer ? undefined : manage}>
      <AppText variant="label" color={tones.warning.color}>
        {getTitle()}
      </AppText>
      {!coversSeveralRegions && `\n${reason}`}
      {isDealer && `\n${t("suspensions.banner.canDraft")}`}
    </Banner>
  );
}
