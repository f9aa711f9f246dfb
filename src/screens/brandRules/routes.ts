import type { StackScreens } from "../../navigation/routes";

export type BrandRuleRoutes = {
  BrandRules: undefined;
};

export const brandRuleScreens: Partial<StackScreens<BrandRuleRoutes>> = {};
