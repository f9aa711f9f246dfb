import type { StackScreens } from "../../navigation/routes";
import { ContentDetailScreen } from "./ContentDetailScreen";

export type ContentRoutes = {
  ContentDetail: { contentId: string };
};

export const contentScreens: StackScreens<ContentRoutes> = {
  ContentDetail: { component: ContentDetailScreen, path: "content/:contentId" },
};
