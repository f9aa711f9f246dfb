import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DealerCap } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Layout";
import { StatusBadge } from "../../../components/StatusBadge";
import { Touchable } from "../../../components/Touchable";
import { colors, spacing } from "../../../constants/theme";
import { useFormat } from "../../../hooks/useFormat";
import { CapProgressBar } from "../BudgetCard";

interface Props {
  dealer: DealerCap;
  isSelected: boolean;
  onToggle(): void;
  onPress(): void;
}

export function DealerCapRow({ dealer, isSelected, onToggle, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={dealer.name}
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={isSelected ? colors.primary : colors.disabledText}
        />
      </Touchable>
      <Touchable onPress={onPress} style={styles.body}>
        <Row>
          <AppText variant="label" numberOfLines={2} style={styles.fill}>
            {dealer.name}
          </AppText>
          <AppText variant="subheading">{formatMoney(dealer.cap)}</AppText>
          <Icon name="chevron-forward" size={16} color={colors.secondaryText} />
        </Row>
        <CapProgressBar {...dealer} />
        <Row>
          <AppText variant="caption" isSecondary style={styles.fill}>
            {t("ads.caps.use", {
              spent: formatMoney(dealer.spent),
              reserved: formatMoney(dealer.reserved),
            })}
          </AppText>
          {dealer.isOverCap && <StatusBadge label={t("ads.caps.overCap")} tone="error" />}
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  checkbox: { justifyContent: "center", paddingHorizontal: spacing.md },
  body: { flex: 1, gap: spacing.sm, padding: spacing.md, paddingLeft: 0 },
  fill: { flex: 1 },
});
