import type { RankingOrder, ReportFilter, ReportRange } from "../../api/reports";
import type { StackScreens } from "../../navigation/routes";
import { DrillDownScreen } from "./DrillDownScreen";
import { PdfScreen } from "./PdfScreen";
import { RankingScreen } from "./RankingScreen";
import { TopPostsScreen } from "./TopPostsScreen";

export type ReportRoutes = {
  DealerReport: { dealerId: string } & ReportRange;
  RegionReport: { regionId: string } & ReportRange;
  TopPosts: ReportFilter;
  ReportRanking: ReportFilter & RankingOrder;
  ReportPdf: { exportId: string };
};

export const reportScreens: StackScreens<ReportRoutes> = {
  DealerReport: { component: DrillDownScreen, path: "reports/dealers/:dealerId" },
  RegionReport: { component: DrillDownScreen, path: "reports/regions/:regionId" },
  TopPosts: { component: TopPostsScreen },
  ReportRanking: { component: RankingScreen },
  ReportPdf: { component: PdfScreen },
};
