import { useTranslation } from "react-i18next";
import type { Report, ReportMetric, ReportPeriod } from "../../api/generated";
import { useFormat } from "../../hooks/useFormat";
import { formatNumber, type NumericValue } from "../../utils/numbers";
import { preventLineBreaks } from "../../utils/preventLineBreaks";

export const REPORT_METRICS = ["reach", "engagementRate", "spend"] satisfies ReportMetric[];

export function useReportFormat() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const exactFormatters = {
    reach: format.formatNumber,
    engagementRate: format.formatPercent,
    spend: format.formatMoney,
  };
  const compactFormatters = {
    reach: format.formatCompactNumber,
    engagementRate: format.formatPercent,
    spend: format.formatCompactMoney,
  };

  function formatPeriod({ startDate, endDate }: ReportPeriod): string {
    const end = preventLineBreaks(format.formatDate(endDate, "medium"));
    const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    const start = preventLineBreaks(format.formatDate(startDate, isSameYear ? "short" : "medium"));
    return startDate === endDate ? end : `${start} – ${end}`;
  }

  return {
    formatMetric: (metric: ReportMetric, value: NumericValue) => exactFormatters[metric](value),
    formatCompactMetric: (metric: ReportMetric, value: NumericValue) =>
      compactFormatters[metric](value),
    /** The size of a change, without its sign. */
    formatChange: (metric: ReportMetric, change: number) =>
      metric === "engagementRate"
        ? t("reports.points", { value: formatNumber(Math.abs(change), i18n.language, 1) })
        : format.formatPercent(Math.abs(change)),
    formatPeriod,
    describeReport: (report: Report) => `${report.scopeName} · ${formatPeriod(report.period)}`,
  };
}
