import type { BrandRuleDetail } from "../../api/generated";
import type { StackScreens } from "../../navigation/routes";
import { BrandRuleFormScreen } from "./BrandRuleFormScreen";
import { BrandRulesScreen } from "./BrandRulesScreen";

export type BrandRuleRoutes = {
  BrandRules: undefined;
  BrandRuleForm: { rule: BrandRuleDetail } | undefined;
};

export const brandRuleScreens: StackScreens<BrandRuleRoutes> = {
  BrandRules: { component: BrandRulesScreen, path: "brand-rules" },
  BrandRuleForm: { component: BrandRuleFormScreen, isModal: true },
};
