import type { StackScreens } from "../../navigation/routes";

export type ContentRoutes = {
  ContentDetail: { contentId: string };
};

export const contentScreens: Partial<StackScreens<ContentRoutes>> = {};
