import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useReport, useTopPosts } from "../../api/reports";
import { StackHeader } from "../../components/Header";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { useProfile } from "../../stores/session";
import { PagedTable } from "./PagedTable";
import { TopPostHeader, TopPostRow } from "./TopPostTable";
import { useReportFormat } from "./useReportFormat";

export function TopPostsScreen({ route }: ScreenProps<"TopPosts">): ReactElement {
  const filter = route.params;
  const { t } = useTranslation();
  const { describeReport } = useReportFormat();
  const showsDealer = !useProfile().dealer && !filter.dealerId;
  const posts = useTopPosts(filter);
  const report = useReport(filter).data;
  return (
    <Screen
      header={
        <StackHeader title={t("reports.topPosts")} subtitle={report && describeReport(report)} />
      }
    >
      <PagedTable
        query={posts}
        tableHeader={<TopPostHeader />}
        renderRow={(post) => <TopPostRow post={post} showsDealer={showsDealer} />}
        empty={{
          icon: "images-outline",
          title: t("reports.noPosts"),
          message: t("reports.empty.message"),
        }}
      />
    </Screen>
  );
}
