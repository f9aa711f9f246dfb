import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { AdBudget } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { ProgressBar } from "../../components/ProgressBar";
import { StatisticRow } from "../../components/Statistic";
import { spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useProfile } from "../../stores/session";

// Three longer figures do not fit side by side on a small phone.
const COMPACT_THRESHOLD = 100_000;

type CapUse = Pick<AdBudget, "cap" | "spent" | "reserved">;

export function CapProgressBar({ cap, spent, reserved }: CapUse): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t("ads.budget.spent")}
      fraction={Number(spent) / Number(cap)}
      secondaryFraction={Number(reserved) / Number(cap)}
    />
  );
}

interface Props {
  budget: AdBudget;
  onOpenCaps?(): void;
}

export function BudgetCard({ budget, onOpenCaps }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCompactMoney, formatDate, formatMoney } = useFormat();
  const isDealer = useProfile().role === "dealer";
  const figures = (["spent", "reserved", "left"] as const).map((name) => {
    const amount = Number(budget[name]);
    // Rounding up what is left would show an amount that the cap refuses.
    const wholeAmount = name === "left" ? Math.floor(amount) : Math.round(amount);
    const value =
      amount < COMPACT_THRESHOLD ? formatMoney(wholeAmount) : formatCompactMoney(amount);
    return { label: t(`ads.budget.${name}`), value };
  });
  const count = budget.overCapDealerCount;
  return (
    <Card>
      <StatisticRow figures={figures} />
      <CapProgressBar {...budget} />
      <Row>
        <AppText variant="caption" isSecondary style={styles.cap}>
          {t("ads.budget.monthCap", {
            month: formatDate(budget.month, "monthName"),
            cap: formatMoney(budget.cap),
          })}
        </AppText>
        {onOpenCaps && (
          <Button
            variant="text"
            label={t("ads.caps.title")}
            onPress={onOpenCaps}
            style={styles.capsButton}
          />
        )}
      </Row>
      {count > 0 && (
        <Notice
          tone="warning"
          message={isDealer ? t("ads.budget.overCap") : t("ads.budget.dealersOverCap", { count })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ cap: { flex: 1 }, capsButton: { marginVertical: -spacing.sm } });
