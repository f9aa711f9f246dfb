import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdBudgetQuote, useUpdateAdBudget } from "../../api/ads";
import { describeError } from "../../api/errors";
import type { Ad } from "../../api/generated";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { OfflineHint } from "../../components/OfflineHint";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useFormat } from "../../hooks/useFormat";
import { useIsOnline } from "../../stores/connection";
import { showSnackbar } from "../../stores/feedback";
import { formatAmount, parseAmount } from "../../utils/numbers";
import { AmountField } from "./AmountField";
import { describeFieldError, QuoteSummary } from "./QuoteSummary";

/** Open while `ad` is set. */
export function EditBudgetSheet({ ad, onClose }: { ad?: Ad; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={ad !== undefined} title={t("ads.actions.editBudget")} onClose={onClose}>
      {ad && <BudgetForm key={ad.id} ad={ad} onSaved={onClose} />}
    </BottomSheet>
  );
}

function BudgetForm({ ad, onSaved }: { ad: Ad; onSaved(): void }): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatMoney } = useFormat();
  const isOnline = useIsOnline();
  const [text, setText] = useState(() => formatAmount(ad.dailyBudget, i18n.language));
  const amount = parseAmount(text, i18n.language);
  const quotedAmount = useDebouncedValue(amount);
  const query = useAdBudgetQuote(ad.id, quotedAmount);
  const update = useUpdateAdBudget();
  const quote = query.data;
  const isQuoted = amount === quotedAmount && query.isSuccess && !query.isPlaceholderData;
  const error = update.error ?? query.error;

  function changeText(newText: string): void {
    update.reset();
    setText(newText);
  }

  function saveBudget(dailyBudget: string): void {
    update.mutate(
      { path: { ad_id: ad.id }, body: { version: ad.version, dailyBudget } },
      {
        onSuccess: ({ requestedTotalBudget }) => {
          showSnackbar(t(requestedTotalBudget ? "ads.done.increaseSent" : "ads.done.budgetSaved"));
          onSaved();
        },
      },
    );
  }

  return (
    <>
      <AmountField
        label={t("ads.settings.dailyBudget")}
        hint={t("ads.editBudget.hint", { spend: formatMoney(ad.spend) })}
        error={describeFieldError(quote, "dailyBudget")}
        value={text}
        onChangeText={changeText}
      />
      {quote && (
        <QuoteSummary
          quote={quote}
          durationLabel={t("ads.editBudget.remaining")}
          onChoose={({ dailyBudget }) => changeText(formatAmount(dailyBudget, i18n.language))}
        />
      )}
      {query.isLoading && (
        <Skeleton>
          <SkeletonBlock height={96} />
        </Skeleton>
      )}
      {quote?.requiresApproval && quote.fieldErrors.length === 0 && (
        <Notice tone="info" message={t("ads.editBudget.needsApproval")} />
      )}
      {error && <Notice message={describeError(error)} />}
      <OfflineHint />
      <Button
        label={t(quote?.requiresApproval ? "ads.quickAd.sendForApproval" : "common.save")}
        disabled={!isOnline || !amount || !isQuoted || quote?.fieldErrors.length !== 0}
        isLoading={update.isPending}
        onPress={() => amount && saveBudget(amount)}
      />
    </>
  );
}
