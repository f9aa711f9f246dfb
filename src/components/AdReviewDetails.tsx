import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Ad } from "../api/generated";
import { useFormat } from "../hooks/useFormat";
import { AppText } from "./AppText";
import { Column, Row } from "./Layout";

// Meta reads its highest age as "and older".
const OPEN_ENDED_AGE = 65;

export function formatAgeRange(ageMin: number, ageMax: number): string {
  return `${ageMin}–${ageMax}${ageMax === OPEN_ENDED_AGE ? "+" : ""}`;
}

const omitScheme = (url: string | null) => url?.replace(/^https:\/\/|\/$/g, "");

type AdSettings = Pick<
  Ad,
  | "objective"
  | "radiusKm"
  | "ageMin"
  | "ageMax"
  | "startDate"
  | "endDate"
  | "dailyBudget"
  | "totalBudget"
  | "destinationUrl"
  | "privacyPolicyUrl"
  | "isFinancingOffer"
> &
  Partial<Pick<Ad, "requestedDailyBudget" | "requestedTotalBudget">>;

/** An ad's objective, audience, dates and budget, with any increase that awaits approval. */
export function AdReviewDetails({ ad }: { ad: AdSettings }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const formatBudget = (current: string, requested?: string | null) =>
    requested ? `${formatMoney(current)} → ${formatMoney(requested)}` : formatMoney(current);
  const audience = t("ads.settings.audienceValue", {
    radius: ad.radiusKm,
    ages: formatAgeRange(ad.ageMin, ad.ageMax),
  });
  const rows = [
    [t("ads.settings.objective"), t(`ads.objectives.${ad.objective}`)],
    [t("ads.settings.link"), omitScheme(ad.destinationUrl)],
    [t("ads.settings.privacyPolicy"), omitScheme(ad.privacyPolicyUrl)],
    [t("ads.settings.category"), ad.isFinancingOffer && t("ads.settings.financingOffer")],
    [t("ads.settings.audience"), audience],
    [t("ads.settings.dates"), `${formatDate(ad.startDate)} – ${formatDate(ad.endDate)}`],
    [t("ads.settings.dailyBudget"), formatBudget(ad.dailyBudget, ad.requestedDailyBudget)],
    [t("ads.settings.total"), formatBudget(ad.totalBudget, ad.requestedTotalBudget)],
  ] as const;
  return (
    <Column gap="sm">
      {rows.map(([label, value]) => value && <DetailRow key={label} label={label} value={value} />)}
    </Column>
  );
}

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible align="flex-start" style={styles.row}>
      <AppText isSecondary>{label}</AppText>
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A long link moves below its label before it breaks.
  row: { flexWrap: "wrap", rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
});
