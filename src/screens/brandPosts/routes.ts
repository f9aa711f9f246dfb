import type { StackScreens } from "../../navigation/routes";
import { BrandPostFormScreen } from "./form/BrandPostFormScreen";
import { OfferDetailScreen } from "./offers/OfferDetailScreen";
import { OffersScreen } from "./offers/OffersScreen";
import { BrandPostDetailScreen } from "./results/BrandPostDetailScreen";
import { BrandPostsScreen } from "./results/BrandPostsScreen";

export type BrandPostRoutes = {
  BrandPosts: undefined;
  BrandPostForm: undefined;
  BrandPostDetail: { brandPostId: string };
  Offers: undefined;
  OfferDetail: { brandPostId: string };
};

export const brandPostScreens: StackScreens<BrandPostRoutes> = {
  BrandPosts: { component: BrandPostsScreen, path: "brand-posts" },
  BrandPostForm: { component: BrandPostFormScreen, isModal: true },
  BrandPostDetail: { component: BrandPostDetailScreen, path: "brand-posts/:brandPostId" },
  Offers: { component: OffersScreen, path: "offers" },
  OfferDetail: { component: OfferDetailScreen, path: "offers/:brandPostId" },
};
