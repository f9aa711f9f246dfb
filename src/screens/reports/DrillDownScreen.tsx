import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReportFilter } from "../../api/reports";
import { StackHeader } from "../../components/Header";
import { ReportView } from "./ReportView";

/** The report of one dealer or one region. */
export function DrillDownScreen({ route }: { route: { params: ReportFilter } }): ReactElement {
  const { dealerId, regionId, ...range } = route.params;
  const { t } = useTranslation();
  return (
    <ReportView
      key={dealerId ?? regionId}
      scope={{ dealerId, regionId }}
      initialRange={range}
      renderHeader={({ scopeName, updatedLabel, exportButton }) => (
        <StackHeader title={scopeName ?? t("tabs.Reports")} subtitle={updatedLabel}>
          {exportButton}
        </StackHeader>
      )}
    />
  );
}
