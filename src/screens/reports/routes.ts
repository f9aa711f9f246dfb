import type { StackScreens } from "../../navigation/routes";

export type ReportRoutes = {
  DealerReport: { dealerId: string };
};

export const reportScreens: Partial<StackScreens<ReportRoutes>> = {};
