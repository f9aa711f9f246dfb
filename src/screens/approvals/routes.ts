import type { StackScreens } from "../../navigation/routes";

export type ApprovalRoutes = {
  Submissions: { dealerId?: string } | undefined;
};

export const approvalScreens: Partial<StackScreens<ApprovalRoutes>> = {};
