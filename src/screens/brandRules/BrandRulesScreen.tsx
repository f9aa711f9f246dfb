import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBrandRules } from "../../api/brandRules";
import type { BrandRuleDetail } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { BrandRuleSummary } from "../../components/BrandRuleSummary";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/Header";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { colors } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/routes";
import { useProfile } from "../../stores/session";

export function BrandRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useProfile().role !== "dealer";
  const query = useBrandRules();

  const renderRule = (rule: BrandRuleDetail) => (
    <Card
      key={rule.id}
      onPress={canEdit ? () => navigation.navigate("BrandRuleForm", { rule }) : undefined}
    >
      <Row>
        <Column fill>
          <BrandRuleSummary rule={rule} />
        </Column>
        {canEdit && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
      </Row>
    </Card>
  );

  return (
    <Screen
      header={<StackHeader title={t("brandRules.title")} />}
      footer={
        canEdit && (
          <Button
            icon="add"
            label={t("brandRules.add")}
            onPress={() => navigation.navigate("BrandRuleForm")}
          />
        )
      }
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon="shield-checkmark-outline"
                title={t("brandRules.emptyTitle")}
                message={t(canEdit ? "brandRules.emptyMessage" : "brandRules.emptyDealerMessage")}
              />
            ) : (
              <>
                <AppText isSecondary>{t("brandRules.introduction")}</AppText>
                {items.map(renderRule)}
              </>
            )
          }
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
