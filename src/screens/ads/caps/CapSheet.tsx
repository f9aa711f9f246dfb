import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUpdateCaps } from "../../../api/budgetCaps";
import { describeError } from "../../../api/errors";
import type { CapUpdate, DealerCap } from "../../../api/generated";
import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { OfflineHint } from "../../../components/OfflineHint";
import { useFormat } from "../../../hooks/useFormat";
import { useIsOnline } from "../../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../../stores/feedback";
import { formatAmount, parseAmount } from "../../../utils/numbers";
import { AmountField } from "../AmountField";
import { CapHistory } from "./CapHistory";

export interface CapTarget extends Omit<CapUpdate, "amount"> {
  count: number;
  /** Set when the user opened one dealer's row. */
  dealer?: DealerCap;
}

interface Props {
  /** The sheet is open while this is set. */
  target: CapTarget | undefined;
  onClose(): void;
  onSaved(): void;
}

export function CapSheet({ target, onClose, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={target !== undefined}
      title={target?.dealer?.name ?? t("ads.caps.bulkTitle", { count: target?.count ?? 0 })}
      onClose={onClose}
    >
      {target && <CapForm target={target} onSaved={onSaved} />}
      {target?.dealer && <CapHistory dealerId={target.dealer.id} />}
    </BottomSheet>
  );
}

function CapForm({ target, onSaved }: { target: CapTarget; onSaved(): void }): ReactElement {
  const { count, dealer, ...selection } = target;
  const { t, i18n } = useTranslation();
  const { formatMoney } = useFormat();
  const isOnline = useIsOnline();
  const update = useUpdateCaps();
  const [text, setText] = useState(dealer ? formatAmount(dealer.cap, i18n.language) : "");
  const amount = parseAmount(text, i18n.language);

  function changeText(newText: string): void {
    update.reset();
    setText(newText);
  }

  async function saveCap(newCap: string): Promise<void> {
    const isConfirmed =
      count === 1 ||
      (await requestConfirmation({
        title: t("ads.caps.confirmTitle", { count }),
        message: t("ads.caps.confirmMessage", { cap: formatMoney(newCap) }),
        confirmLabel: t("common.apply"),
      }));
    if (isConfirmed) {
      update.mutate(
        { body: { ...selection, amount: newCap } },
        {
          onSuccess: ({ dealerCount }) => {
            showSnackbar(t("ads.caps.saved", { count: dealerCount }));
            onSaved();
          },
        },
      );
    }
  }

  return (
    <>
      <AmountField
        label={t("ads.caps.monthlyCap")}
        hint={t("ads.caps.hint")}
        error={update.error ? describeError(update.error) : undefined}
        value={text}
        onChangeText={changeText}
      />
      {dealer && amount !== null && Number(amount) < Number(dealer.committed) && (
        <Notice
          tone="warning"
          message={t("ads.caps.belowCommitted", { committed: formatMoney(dealer.committed) })}
        />
      )}
      <OfflineHint />
      <Button
        label={t("common.save")}
        disabled={!isOnline || amount === null}
        isLoading={update.isPending}
        onPress={() => amount && void saveCap(amount)}
      />
    </>
  );
}
