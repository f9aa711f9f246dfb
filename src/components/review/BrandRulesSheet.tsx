import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBrandRules } from "../../api/brandRules";
import { BottomSheet } from "../BottomSheet";
import { BrandRuleSummary } from "../BrandRuleSummary";
import { Column } from "../Layout";
import { Notice } from "../Notice";
import { QueryView } from "../QueryView";

export function BrandRulesSheet(props: { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...props} title={t("brandRules.title")}>
      <RuleList />
    </BottomSheet>
  );
}

function RuleList(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useBrandRules()}>
      {({ items }) => (
        <Column gap="lg">
          {items.length === 0 && <Notice tone="neutral" message={t("brandRules.emptyTitle")} />}
          {items.map((rule) => (
            <BrandRuleSummary key={rule.id} rule={rule} />
          ))}
        </Column>
      )}
    </QueryView>
  );
}
