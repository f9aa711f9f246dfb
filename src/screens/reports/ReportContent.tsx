import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Bucket, Report, ReportMetric } from "../../api/generated";
import type { ReportFilter } from "../../api/reports";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { SectionHeader } from "../../components/SectionHeader";
import { RowSkeleton, Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { useAppNavigation } from "../../navigation/routes";
import { useProfile } from "../../stores/session";
import { OverviewCard } from "./OverviewCard";
import { RankingSection } from "./RankingSection";
import { TopPostHeader, TopPostRow } from "./TopPostTable";
import { REPORT_METRICS } from "./useReportFormat";

interface Props {
  report: Report;
  filter: ReportFilter;
  metric: ReportMetric;
  onChangeMetric(metric: ReportMetric): void;
  onChangeBucket(bucket: Bucket): void;
}

export function ReportContent({ filter, ...overview }: Props): ReactElement {
  const { topPosts } = overview.report;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConsolidated = !useProfile().dealer && !filter.dealerId;
  const seeAll = { label: t("common.seeAll"), onPress: () => navigation.push("TopPosts", filter) };
  return (
    <>
      <OverviewCard {...overview} />
      {isConsolidated && <RankingSection filter={filter} sortBy={overview.metric} />}
      <SectionHeader title={t("reports.topPosts")} action={topPosts[0] && seeAll} />
      {topPosts.length > 0 ? (
        <Card isFlush>
          <TopPostHeader />
          {topPosts.map((post) => (
            <TopPostRow key={post.id} post={post} showsDealer={isConsolidated} />
          ))}
        </Card>
      ) : (
        <Card>
          <AppText isSecondary>{t("reports.noPosts")}</AppText>
        </Card>
      )}
    </>
  );
}

export function ReportSkeleton(): ReactElement {
  return (
    <>
      <Skeleton>
        <Card>
          <Row gap="lg">
            {REPORT_METRICS.map((metric) => (
              <Column key={metric} fill gap="sm">
                <SkeletonBlock width="60%" height={12} />
                <SkeletonBlock height={24} />
              </Column>
            ))}
          </Row>
          <SkeletonBlock height={220} />
          <SkeletonBlock width="70%" height={12} />
        </Card>
      </Skeleton>
      <RowSkeleton rowCount={3} />
    </>
  );
}
