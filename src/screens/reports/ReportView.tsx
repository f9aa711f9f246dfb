import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Bucket, RangePreset, ReportMetric } from "../../api/generated";
import { invalidateResources } from "../../api/queryClient";
import { useReport, type ReportFilter, type ReportRange } from "../../api/reports";
import { IconButton } from "../../components/Button";
import { Chip, ChipScroller } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { useUpdatedLabel } from "../../hooks/useUpdatedLabel";
import { useProfile } from "../../stores/session";
import { CustomRangeSheet } from "./CustomRangeSheet";
import { ExportSheet } from "./ExportSheet";
import { ReportContent, ReportSkeleton } from "./ReportContent";

const PRESETS: RangePreset[] = ["7d", "30d", "12m"];

export interface ReportHeaderParts {
  scopeName: string | undefined;
  updatedLabel: string | undefined;
  exportButton: ReactNode;
}

interface Props {
  scope: Pick<ReportFilter, "regionId" | "dealerId">;
  initialRange?: ReportRange;
  renderHeader(parts: ReportHeaderParts): ReactNode;
}

export function ReportView({ scope, initialRange, renderHeader }: Props): ReactElement {
  const { t } = useTranslation();
  const { dealer } = useProfile();
  const queryClient = useQueryClient();
  const [range, setRange] = useState<ReportRange>(
    initialRange?.startDate ? initialRange : { preset: initialRange?.preset ?? "30d" },
  );
  const [bucket, setBucket] = useState<Bucket>();
  const [metric, setMetric] = useState<ReportMetric>("reach");
  const [openSheet, setOpenSheet] = useState<"range" | "export">();
  const filter = { ...scope, ...range };
  const query = useReport(filter, bucket);
  const report = query.data;
  const updatedLabel = useUpdatedLabel(report?.pulledAt);
  const closeSheet = () => setOpenSheet(undefined);

  function changeRange(nextRange: ReportRange): void {
    setRange(nextRange);
    setBucket(undefined);
    closeSheet();
  }

  const exportAction = {
    icon: "share-outline",
    label: t("reports.export.action"),
    disabled: !report?.hasActivity,
    onPress: () => setOpenSheet("export"),
  } as const;
  const header = renderHeader({
    scopeName: report?.scopeName,
    updatedLabel,
    // Headquarters headers also hold the region selector or a long name.
    exportButton: dealer ? <Chip {...exportAction} /> : <IconButton {...exportAction} />,
  });

  return (
    <Screen header={header}>
      <ScreenScrollView onRefresh={() => invalidateResources(queryClient, ["metrics"])}>
        <ChipScroller>
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`reports.presets.${preset}`)}
              isSelected={preset === range.preset}
              onPress={() => changeRange({ preset })}
            />
          ))}
          <Chip
            label={t("reports.presets.custom")}
            isSelected={!range.preset}
            onPress={() => setOpenSheet("range")}
          />
        </ChipScroller>
        <QueryView query={query} skeleton={<ReportSkeleton />}>
          {(data) =>
            data.hasActivity ? (
              <ReportContent
                report={data}
                filter={filter}
                metric={metric}
                onChangeMetric={setMetric}
                onChangeBucket={(value) =>
                  setBucket(value === data.availableBuckets[0] ? undefined : value)
                }
              />
            ) : (
              <EmptyState
                icon="bar-chart-outline"
                title={t("reports.empty.title")}
                message={t("reports.empty.message")}
                action={{
                  label: t("reports.empty.action"),
                  variant: "secondary",
                  onPress: () => setOpenSheet("range"),
                }}
              />
            )
          }
        </QueryView>
      </ScreenScrollView>
      <CustomRangeSheet
        isOpen={openSheet === "range"}
        scope={scope}
        period={report?.period}
        onApply={changeRange}
        onClose={closeSheet}
      />
      {report && (
        <ExportSheet
          key={JSON.stringify(filter)}
          isOpen={openSheet === "export"}
          scope={scope}
          report={report}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
