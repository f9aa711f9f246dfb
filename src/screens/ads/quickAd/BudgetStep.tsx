import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Chip, ChipScroller } from "../../../components/Chip";
import { DateTimeField } from "../../../components/DateTimeField";
import { ScreenScrollView } from "../../../components/Screen";
import { useFormat } from "../../../hooks/useFormat";
import { shiftDate } from "../../../utils/dates";
import { formatAmount } from "../../../utils/numbers";
import { AmountField } from "../AmountField";
import { describeFieldError, QuoteSummary } from "../QuoteSummary";
import type { StepProps } from "./formValues";

const PRESET_DAY_COUNTS = [3, 7, 14, 30];

export function BudgetStep({ values, onChange, limits, quote }: StepProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <ScreenScrollView>
      <AmountField
        label={t("ads.settings.dailyBudget")}
        hint={t("ads.quickAd.budgetHint", { minimum: formatMoney(limits.minDailyBudget) })}
        error={describeFieldError(quote, "dailyBudget")}
        value={values.dailyBudgetText}
        onChangeText={(dailyBudgetText) => onChange({ dailyBudgetText })}
      />
      <DateTimeField
        mode="date"
        label={t("ads.quickAd.endDate")}
        error={describeFieldError(quote, "endDate")}
        value={values.endDate}
        minimumDate={limits.today}
        maximumDate={limits.lastEndDate}
        onChange={(endDate) => onChange({ endDate })}
      />
      <ChipScroller>
        {PRESET_DAY_COUNTS.map((count) => {
          const endDate = shiftDate(limits.today, count - 1);
          return (
            <Chip
              key={count}
              label={t("time.days", { count })}
              isSelected={endDate === values.endDate}
              onPress={() => onChange({ endDate })}
            />
          );
        })}
      </ChipScroller>
      {quote && (
        <Card>
          <QuoteSummary
            quote={quote}
            durationLabel={t("ads.quote.duration")}
            onChoose={({ dailyBudget, endDate }) =>
              onChange({ dailyBudgetText: formatAmount(dailyBudget, i18n.language), endDate })
            }
          />
        </Card>
      )}
    </ScreenScrollView>
  );
}
