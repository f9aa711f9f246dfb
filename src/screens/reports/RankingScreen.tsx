import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReportMetric } from "../../api/generated";
import { useRanking, useReport } from "../../api/reports";
import { StackHeader } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { StatusTabs } from "../../components/StatusTabs";
import type { ScreenProps } from "../../navigation/routes";
import { PagedTable } from "./PagedTable";
import { RankingHeader, RankingRow } from "./RankingTable";
import { REPORT_METRICS, useReportFormat } from "./useReportFormat";

export function RankingScreen({ route }: ScreenProps<"ReportRanking">): ReactElement {
  const { groupBy, sortBy: initialMetric, ...filter } = route.params;
  const { t } = useTranslation();
  const { describeReport } = useReportFormat();
  const [sortBy, setSortBy] = useState(initialMetric);
  const order = { groupBy, sortBy };
  const ranking = useRanking(filter, order);
  const topEntry = ranking.data?.pages[0]?.items[0];
  const report = useReport(filter).data;
  return (
    <Screen
      header={
        <>
          <StackHeader
            title={t(`reports.rankingTitles.${groupBy}`)}
            subtitle={report && describeReport(report)}
          />
          <StatusTabs<ReportMetric>
            tabs={REPORT_METRICS.map((value) => ({ value, label: t(`reports.metrics.${value}`) }))}
            value={sortBy}
            onChange={setSortBy}
          />
        </>
      }
    >
      <PagedTable
        query={ranking}
        tableHeader={<RankingHeader order={order} />}
        renderRow={(entry) => (
          <RankingRow entry={entry} topEntry={topEntry} filter={filter} order={order} />
        )}
        empty={{
          icon: "podium-outline",
          title: t("reports.noDealers.title"),
          message: t("reports.noDealers.message"),
        }}
      />
    </Screen>
  );
}
