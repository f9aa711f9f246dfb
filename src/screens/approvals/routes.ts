import type { StackScreens } from "../../navigation/routes";
import { SubmissionsScreen } from "./SubmissionsScreen";

export type ApprovalRoutes = {
  Submissions: { dealerId?: string } | undefined;
};

export const approvalScreens: StackScreens<ApprovalRoutes> = {
  Submissions: { component: SubmissionsScreen, path: "submissions" },
};
