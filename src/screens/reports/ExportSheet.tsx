import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError, isAccessLost } from "../../api/errors";
import type { ExportFormat, Report } from "../../api/generated";
import { useCreateExport, useExport, useExportFile, type ReportFilter } from "../../api/reports";
import { AppText } from "../../components/AppText";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import type { IconName } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { OptionRow } from "../../components/Menu";
import { Notice } from "../../components/Notice";
import { OfflineHint } from "../../components/OfflineHint";
import { ProgressBar } from "../../components/ProgressBar";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { useReportFormat } from "./useReportFormat";
import { useShareExport } from "./useShareExport";

const FORMATS: { value: ExportFormat; icon: IconName }[] = [
  { value: "pdf", icon: "document-text-outline" },
  { value: "xlsx", icon: "grid-outline" },
];

interface Props {
  isOpen: boolean;
  scope: ReportFilter;
  report: Report;
  onClose(): void;
}

export function ExportSheet({ isOpen, scope, report, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { formatPeriod } = useReportFormat();
  const [format, setFormat] = useState<ExportFormat>("pdf");
  const createExport = useCreateExport();
  const shareExport = useShareExport();
  const exportQuery = useExport(createExport.data?.id);
  const detail = exportQuery.data ?? createExport.data;
  const file = useExportFile(detail);
  const uri = file.data;

  const hasFailed = detail?.status === "failed" || isAccessLost(exportQuery.error) || file.isError;
  const isWorking = createExport.isPending || (detail !== undefined && !uri && !hasFailed);

  function startExport(): void {
    const query = { ...scope, ...report.period, bucket: report.bucket };
    createExport.mutate({ body: { id: randomUUID(), format, report: query } });
  }

  function closeSheet(): void {
    // A running export continues. A finished one would soon differ from the screen.
    if (!isWorking) {
      createExport.reset();
    }
    onClose();
  }

  function openPdf(exportId: string): void {
    closeSheet();
    navigation.navigate("ReportPdf", { exportId });
  }

  const footer =
    detail && uri ? (
      <Row>
        {detail.format === "pdf" && (
          <Button
            fill
            variant="secondary"
            label={t("reports.export.open")}
            onPress={() => openPdf(detail.id)}
          />
        )}
        <Button
          fill
          icon="share-outline"
          label={t("reports.export.share")}
          isLoading={shareExport.isPending}
          onPress={() => shareExport.mutate({ uri, detail })}
        />
      </Row>
    ) : (
      <Button
        label={hasFailed ? t("common.retry") : t("reports.export.create")}
        disabled={!isOnline}
        isLoading={isWorking}
        onPress={startExport}
      />
    );
  const progressLabel = t(
    detail?.status === "ready" ? "reports.export.downloading" : "reports.export.preparing",
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t("reports.export.title")}
      onClose={closeSheet}
      footer={footer}
    >
      <Column>
        <AppText variant="label">{report.scopeName}</AppText>
        <AppText isSecondary>{formatPeriod(report.period)}</AppText>
      </Column>
      <Column>
        {FORMATS.map(({ value, icon }) => (
          <OptionRow
            key={value}
            icon={icon}
            label={t(`reports.export.${value}.label`)}
            description={t(`reports.export.${value}.description`)}
            isSelected={value === format}
            disabled={isWorking && value !== format}
            onPress={() => {
              if (value !== format) {
                createExport.reset();
                setFormat(value);
              }
            }}
          />
        ))}
      </Column>
      {isWorking && (
        <Column gap="sm">
          <AppText aria-live="polite">{progressLabel}</AppText>
          <ProgressBar label={progressLabel} fraction={(detail?.progressPercentage ?? 0) / 100} />
        </Column>
      )}
      {detail && uri && (
        <Notice tone="success" title={t("reports.export.ready")} message={detail.fileName} />
      )}
      {hasFailed && <Notice message={t("reports.export.failed")} />}
      {createExport.error && <Notice message={describeError(createExport.error)} />}
      {!uri && <OfflineHint />}
    </BottomSheet>
  );
}
