import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Ad } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { ProgressBar } from "../../components/ProgressBar";
import { StatisticRow } from "../../components/Statistic";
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
    const budget = [
      { label: t("ads.settings.dailyBudget"), value: formatMoney(ad.dailyBudget) },
      { label: t("ads.settings.total"), value: total },
    ];
    return <StatisticRow isCompact figures={budget} />;
  }
  const results = [
    { label: t("ads.budget.spent"), value: formatMoney(ad.spend) },
    { label: t("ads.results.reach"), value: formatNumber(ad.reach) },
    { label: t("ads.results.clicks"), value: formatNumber(ad.clicks) },
  ];
  return (
    <Column gap="sm">
      <StatisticRow isCompact figures={results} />
      <Row>
        <Column fill>
          <ProgressBar
            label={t("ads.budget.spent")}
            fraction={Number(ad.spend) / Number(ad.totalBudget)}
          />
        </Column>
        <AppText variant="caption" isSecondary>
          {t("ads.results.budget", { total })}
        </AppText>
      </Row>
    </Column>
  );
}
