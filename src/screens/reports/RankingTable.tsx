import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { RankingEntry, ReportMetric } from "../../api/generated";
import type { RankingOrder, ReportFilter } from "../../api/reports";
import { AppText } from "../../components/AppText";
import { useAppNavigation } from "../../navigation/routes";
import { TableHeader, TableRow } from "./TableRow";
import { useReportFormat } from "./useReportFormat";

const getSecondMetric = (sortBy: ReportMetric) =>
  sortBy === "engagementRate" ? "reach" : "engagementRate";

function useFigureLabels(sortBy: ReportMetric): [string, string] {
  const { t } = useTranslation();
  const getLabel = (metric: ReportMetric) =>
    metric === "engagementRate" ? t("reports.rate") : t(`reports.metrics.${metric}`);
  return [getLabel(sortBy), getLabel(getSecondMetric(sortBy))];
}

export function RankingHeader({ order }: { order: RankingOrder }): ReactElement {
  const { t } = useTranslation();
  const figures = useFigureLabels(order.sortBy);
  return <TableHeader title={t(`reports.groups.${order.groupBy}`)} figures={figures} />;
}

interface Props {
  entry: RankingEntry;
  /** The first entry, whose bar has the full length. */
  topEntry: RankingEntry | undefined;
  filter: ReportFilter;
  order: RankingOrder;
}

/** Opens the report of its region or dealer, for the same dates. */
export function RankingRow({ entry, topEntry, filter, order }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMetric, formatCompactMetric } = useReportFormat();
  const { preset, startDate, endDate } = filter;
  const secondMetric = getSecondMetric(order.sortBy);
  const details = entry.regionName ?? t("reports.dealerCount", { count: entry.dealerCount });

  function openReport(): void {
    const range = startDate ? { startDate, endDate } : { preset };
    if (order.groupBy === "region") {
      navigation.push("RegionReport", { regionId: entry.id, ...range });
    } else {
      navigation.push("DealerReport", { dealerId: entry.id, ...range });
    }
  }

  return (
    <TableRow
      leading={
        <AppText variant="label" isSecondary style={styles.rank}>
          {entry.rank}
        </AppText>
      }
      title={entry.name}
      subtitle={entry.isArchived ? t("reports.archived") : details}
      figures={[
        formatMetric(order.sortBy, entry.totals[order.sortBy]),
        formatCompactMetric(secondMetric, entry.totals[secondMetric]),
      ]}
      figureLabels={useFigureLabels(order.sortBy)}
      fraction={Number(entry.totals[order.sortBy]) / Number(topEntry?.totals[order.sortBy])}
      onPress={openReport}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 20 } });
