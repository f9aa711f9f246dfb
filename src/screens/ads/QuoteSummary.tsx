import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { translateErrorCode } from "../../api/errors";
import type { AdBudgetChoice, AdQuote } from "../../api/generated";
import { DetailRow } from "../../components/AdReviewDetails";
import { AppText } from "../../components/AppText";
import { Column, Divider, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useFormat } from "../../hooks/useFormat";
import { preventLineBreaks } from "../../utils/preventLineBreaks";

const CAP_ERROR_CODE = "monthly_cap_exceeded";

/** The message for `field`. The cap error has a notice of its own. */
export function describeFieldError(quote: AdQuote | undefined, field: string): string | undefined {
  const error = quote?.fieldErrors.find(
    (entry) => entry.field === field && entry.code !== CAP_ERROR_CODE,
  );
  return error && translateErrorCode(error);
}

interface Props {
  quote: AdQuote;
  durationLabel: string;
  onChoose(choice: AdBudgetChoice): void;
}

export function QuoteSummary({ quote, durationLabel, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const capError = quote.fieldErrors.find(({ code }) => code === CAP_ERROR_CODE);
  const choice = quote.largestBudget;
  return (
    <Column gap="sm">
      <Row accessible>
        <Column fill>
          <AppText variant="subheading">{t("ads.settings.total")}</AppText>
        </Column>
        <AppText variant="title">{formatMoney(quote.totalBudget)}</AppText>
      </Row>
      <Divider />
      <DetailRow label={durationLabel} value={t("time.days", { count: quote.dayCount })} />
      {capError ? (
        <Notice
          title={translateErrorCode(capError)}
          message={
            choice
              ? t("ads.quote.largestBudget", {
                  amount: formatMoney(choice.dailyBudget),
                  date: preventLineBreaks(formatDate(choice.endDate)),
                })
              : t("ads.quote.noBudget")
          }
          action={
            choice
              ? { label: t("ads.quote.useBudget"), onPress: () => onChoose(choice) }
              : undefined
          }
        />
      ) : (
        <DetailRow label={t("ads.quote.leftAfter")} value={formatMoney(quote.leftAfter)} />
      )}
    </Column>
  );
}
