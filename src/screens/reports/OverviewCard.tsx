import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Bucket, Report, ReportMetric, ReportPoint, ReportTotals } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Divider, Row } from "../../components/Layout";
import { LineChart } from "../../components/LineChart";
import { StatisticRow } from "../../components/Statistic";
import { colors } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { ChartLegend } from "./ChartLegend";
import { MetricTabs } from "./MetricTabs";
import { Toggle } from "./Toggle";
import { useReportFormat } from "./useReportFormat";

const DETAIL_METRICS = ["impressions", "engagements", "clicks"] as const;

interface Props {
  report: Report;
  metric: ReportMetric;
  onChangeMetric(metric: ReportMetric): void;
  onChangeBucket(bucket: Bucket): void;
}

function MetricChart({ report, metric }: Pick<Props, "report" | "metric">): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatMetric, formatCompactMetric, formatPeriod } = useReportFormat();
  const getValue = (totals: ReportTotals) =>
    totals[metric] === null ? null : Number(totals[metric]);

  function describePoint(point: ReportPoint): string[] {
    return [
      formatPeriod(point),
      formatMetric(metric, point.current[metric]),
      t("reports.previousValue", { value: formatMetric(metric, point.previous[metric]) }),
    ];
  }

  return (
    <LineChart
      key={`${report.period.startDate}:${report.bucket}`}
      label={t("reports.chart", { metric: t(`reports.metrics.${metric}`) })}
      points={report.points}
      getValue={(point) => getValue(point.current)}
      getPreviousValue={(point) => getValue(point.previous)}
      formatTick={(value) => formatCompactMetric(metric, value)}
      formatAxisLabel={(point) =>
        formatDate(point.startDate, report.bucket === "month" ? "shortMonth" : "short")
      }
      describePoint={(point) => describePoint(point).join(", ")}
      renderTooltip={(point) =>
        describePoint(point).map((line, lineIndex) => (
          <AppText
            key={lineIndex}
            variant={lineIndex === 1 ? "label" : "caption"}
            color={colors.onPrimary}
          >
            {line}
          </AppText>
        ))
      }
    />
  );
}

export function OverviewCard(props: Props): ReactElement {
  const { report, metric } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatPeriod } = useReportFormat();
  const hasComparison = report.previousTotals[metric] !== null;
  const details = DETAIL_METRICS.map((name) => ({
    label: t(`reports.metrics.${name}`),
    value: formatNumber(report.totals[name]),
  }));
  return (
    <Card>
      <MetricTabs report={report} metric={metric} onChange={props.onChangeMetric} />
      <Row style={styles.periodRow}>
        <AppText variant="caption" isSecondary style={styles.period}>
          {formatPeriod(report.period)}
        </AppText>
        {report.availableBuckets.length > 1 && (
          <Toggle
            options={report.availableBuckets.map((value) => ({
              value,
              label: t(`reports.buckets.${value}`),
            }))}
            value={report.bucket}
            onChange={props.onChangeBucket}
          />
        )}
      </Row>
      <MetricChart report={report} metric={metric} />
      {hasComparison && (
        <ChartLegend
          label={t("reports.comparison", { period: formatPeriod(report.previousPeriod) })}
        />
      )}
      <AppText variant="caption" isSecondary>
        {t(`reports.notes.${metric}`)}
        {report.endsWithPartialBucket && ` ${t("reports.partialBucket")}`}
      </AppText>
      <Divider />
      <StatisticRow isCompact figures={details} />
    </Card>
  );
}

const styles = StyleSheet.create({ periodRow: { flexWrap: "wrap" }, period: { flexGrow: 1 } });
