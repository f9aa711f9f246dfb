import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsButton, TabHeader } from "../../components/Header";
import { RegionSelector } from "../../components/RegionSelector";
import { Screen } from "../../components/Screen";

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <TabHeader title={t("tabs.Calendar")}>
          <RegionSelector />
          <SettingsButton />
        </TabHeader>
      }
    >
      {null}
    </Screen>
  );
}
