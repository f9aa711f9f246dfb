import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { PanelTotals } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Divider, Row } from "../../components/Layout";
import { Statistic } from "../../components/Statistic";
import { spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";

const MAX_EXACT_LENGTH = 8;

/** An exact total can be compared with the rows, so it is shown wherever it fits. */
function selectFittingText(exactText: string, compactText: string): string {
  return exactText.length <= MAX_EXACT_LENGTH ? exactText : compactText;
}

export function TotalsCard({ totals }: { totals: PanelTotals | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { reach, spent } = totals ?? {};
  const reachText = selectFittingText(
    format.formatNumber(reach),
    format.formatCompactNumber(reach),
  );
  const spendText = selectFittingText(format.formatMoney(spent), format.formatCompactMoney(spent));
  return (
    <Card>
      <Row align="flex-end">
        <Statistic label={t("panel.reach")} value={reachText} />
        <Statistic label={t("panel.spend")} value={spendText} />
        <Statistic label={t("panel.pending")} value={format.formatNumber(totals?.pendingCount)} />
      </Row>
      <Divider />
      <Row style={styles.footer}>
        <Column fill>
          {!!totals?.pulledAt && (
            <AppText variant="caption" isSecondary>
              {t("time.updated", { age: format.formatAge(totals.pulledAt) })}
            </AppText>
          )}
        </Column>
        <Button
          variant="text"
          icon="paper-plane-outline"
          label={t("panel.brandPosts")}
          onPress={() => navigation.navigate("BrandPosts")}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: -spacing.sm, marginBottom: -spacing.md } });
