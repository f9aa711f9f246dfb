import type { StackScreens } from "../../navigation/routes";

export type BrandPostRoutes = {
  BrandPosts: undefined;
  BrandPostDetail: { brandPostId: string };
  OfferDetail: { brandPostId: string };
};

export const brandPostScreens: Partial<StackScreens<BrandPostRoutes>> = {};
