import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Ad } from "../../api/generated";
import { Column, Row } from "../../components/Layout";
import { ProgressBar } from "../../components/ProgressBar";
import { Statistic } from "../../components/Statistic";
import { useFormat } from "../../hooks/useFormat";

export function hasResults(ad: Ad): boolean {
  return ["active", "paused", "completed"].includes(ad.state) || Number(ad.spend) > 0;
}

/** Spend, reach and clicks, or the budget of an ad that has not run. */
export function AdFigures({ ad }: { ad: Ad }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const total = formatMoney(ad.totalBudget);

  if (!hasResults(ad)) {
    return (
      <Row align="flex-start">
        <Statistic
          isCompact
          label={t("ads.settings.dailyBudget")}
          value={formatMoney(ad.dailyBudget)}
        />
        <Statistic isCompact label={t("ads.settings.total")} value={total} />
        <Column fill />
      </Row>
    );
  }
  return (
    <Column gap="sm">
      <Row align="flex-start">
        <Statistic
          isCompact
          label={t("ads.results.ofTotal", { total })}
          value={formatMoney(ad.spend)}
        />
        <Statistic isCompact label={t("ads.results.reach")} value={formatNumber(ad.reach)} />
        <Statistic isCompact label={t("ads.results.clicks")} value={formatNumber(ad.clicks)} />
      </Row>
      <ProgressBar
        label={t("ads.budget.spent")}
        fraction={Number(ad.spend) / Number(ad.totalBudget)}
      />
    </Column>
  );
}
