import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TabHeader } from "../../components/Header";
import { RegionSelector } from "../../components/RegionSelector";
import { useSelectedRegion } from "../../stores/region";
import { ReportView } from "./ReportView";

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const regionId = useSelectedRegion()?.id;
  return (
    <ReportView
      scope={{ regionId }}
      renderHeader={({ updatedLabel, exportButton }) => (
        <TabHeader title={t("tabs.Reports")} subtitle={updatedLabel}>
          <RegionSelector />
          {exportButton}
        </TabHeader>
      )}
    />
  );
}
