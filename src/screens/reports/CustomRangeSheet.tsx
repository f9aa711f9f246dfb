import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError, parseApiError } from "../../api/errors";
import type { ReportPeriod } from "../../api/generated";
import { useLoadReport, type ReportFilter } from "../../api/reports";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { DateTimeField } from "../../components/DateTimeField";
import { Notice } from "../../components/Notice";
import { OfflineHint } from "../../components/OfflineHint";
import { useToday } from "../../hooks/useToday";
import { useIsOnline } from "../../stores/connection";

interface Props {
  isOpen: boolean;
  scope: ReportFilter;
  /** The dates that the fields start with. */
  period: ReportPeriod | undefined;
  onApply(period: ReportPeriod): void;
  onClose(): void;
}

export function CustomRangeSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const loadReport = useLoadReport();
  const today = useToday();
  const [changes, setChanges] = useState<Partial<ReportPeriod>>({});
  const period = { startDate: today, endDate: today, ...props.period, ...changes };
  const errorMessage = loadReport.error ? describeError(loadReport.error) : undefined;
  const errorField = parseApiError(loadReport.error).fieldErrors[0]?.field;

  function renderField(name: keyof ReportPeriod): ReactElement {
    return (
      <DateTimeField
        mode="date"
        label={t(`reports.range.${name}`)}
        value={period[name]}
        maximumDate={today}
        hint={name === "endDate" ? t("reports.range.hint") : undefined}
        error={errorField === name ? errorMessage : undefined}
        onChange={(value) => {
          loadReport.reset();
          setChanges((previous) => ({ ...previous, [name]: value }));
        }}
      />
    );
  }

  function applyRange(): void {
    loadReport.mutate({ ...props.scope, ...period }, { onSuccess: () => props.onApply(period) });
  }

  return (
    <BottomSheet
      isOpen={props.isOpen}
      title={t("reports.range.title")}
      onClose={props.onClose}
      footer={
        <Button
          label={t("common.apply")}
          disabled={!isOnline}
          isLoading={loadReport.isPending}
          onPress={applyRange}
        />
      }
    >
      {renderField("startDate")}
      {renderField("endDate")}
      {errorMessage && !errorField && <Notice message={errorMessage} />}
      <OfflineHint />
    </BottomSheet>
  );
}
