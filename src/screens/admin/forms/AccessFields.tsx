import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { DealerSummary } from "../../../api/generated";
import { DealerPickerSheet } from "../../../components/DealerPickerSheet";
import { Field } from "../../../components/Field";
import { MenuGroup, OptionRow } from "../../../components/Menu";
import { SelectField } from "../../../components/SelectField";
import { toggleValue } from "../../../utils/toggleValue";
import { ROLES } from "../roles";
import { RegionChips } from "./RegionChips";
import type { UserControl } from "./userSchema";

interface Props {
  control: UserControl;
  savedDealer: DealerSummary | null | undefined;
}

/** The role, and the dealer or the regions that it applies to. */
export function AccessFields({ control, savedDealer }: Props): ReactElement {
  const { t } = useTranslation();
  const role = useController({ control, name: "role" }).field;
  const dealerId = useController({ control, name: "dealerId" });
  const regionIds = useController({ control, name: "regionIds" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedDealer, setPickedDealer] = useState<DealerSummary>();
  const dealer = [pickedDealer, savedDealer].find((entry) => entry?.id === dealerId.field.value);

  function selectDealer(selection: DealerSummary): void {
    setPickedDealer(selection);
    dealerId.field.onChange(selection.id);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Field label={t("admin.fields.role")}>
        <MenuGroup>
          {ROLES.map((value) => (
            <OptionRow
              key={value}
              label={t(`common.roles.${value}`)}
              description={t(`admin.users.roleHints.${value}`)}
              isSelected={value === role.value}
              onPress={() => role.onChange(value)}
            />
          ))}
        </MenuGroup>
      </Field>
      {role.value === "dealer" && (
        <SelectField
          label={t("admin.fields.dealer")}
          value={dealer?.name ?? t("common.dealerPicker.title")}
          isPlaceholder={!dealer}
          error={dealerId.fieldState.error?.message}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {role.value === "hq_manager" && (
        <RegionChips
          label={t("admin.fields.regions")}
          error={regionIds.fieldState.error?.message}
          selectedIds={regionIds.field.value}
          onPress={(id) => regionIds.field.onChange(toggleValue(regionIds.field.value, id))}
        />
      )}
      <DealerPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={dealer ? [dealer.id] : []}
        onSelect={selectDealer}
      />
    </>
  );
}
