import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DealerSummary } from "../../api/generated";
import { Chip } from "../../components/Chip";
import { DealerPickerSheet } from "../../components/DealerPickerSheet";

interface Props {
  regionId: string | undefined;
  value: DealerSummary | undefined;
  onChange(dealer: DealerSummary | undefined): void;
}

export function DealerFilter({ regionId, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectDealer(dealer?: DealerSummary): void {
    onChange(dealer);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon="storefront-outline"
        trailingIcon="chevron-down"
        label={value?.name ?? t("common.dealerPicker.all")}
        isSelected={!!value}
        onPress={() => setIsOpen(true)}
      />
      <DealerPickerSheet
        isOpen={isOpen}
        regionId={regionId}
        selectedIds={value ? [value.id] : []}
        onSelect={selectDealer}
        onSelectAll={() => selectDealer()}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
