import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AdBudget } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { ProgressBar } from "../../components/ProgressBar";
import { Statistic } from "../../components/Statistic";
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

export function BudgetCard({ budget }: { budget: AdBudget }): ReactElement {
  const { t } = useTranslation();
  const { formatCompactMoney, formatDate, formatMoney } = useFormat();
  const isDealer = useProfile().role === "dealer";
  const formatFigure = (amount: string) =>
    Number(amount) < COMPACT_THRESHOLD
      ? formatMoney(Math.floor(Number(amount)))
      : formatCompactMoney(amount);
  const count = budget.overCapDealerCount;
  return (
    <Card>
      <Row align="flex-start">
        {(["spent", "reserved", "left"] as const).map((name) => (
          <Statistic
            key={name}
            label={t(`ads.budget.${name}`)}
            value={formatFigure(budget[name])}
          />
        ))}
      </Row>
      <CapProgressBar {...budget} />
      <AppText variant="caption" isSecondary>
        {t("ads.budget.monthCap", {
          month: formatDate(budget.month, "monthName"),
          cap: formatMoney(budget.cap),
        })}
      </AppText>
      {count > 0 && (
        <Notice
          tone="warning"
          message={isDealer ? t("ads.budget.overCap") : t("ads.budget.dealersOverCap", { count })}
        />
      )}
    </Card>
  );
}
