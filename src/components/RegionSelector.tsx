import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { selectRegion, useSelectedRegion } from "../stores/region";
import { useProfile } from "../stores/session";
import { BottomSheet } from "./BottomSheet";
import { Chip } from "./Chip";
import { Column } from "./Layout";
import { OptionRow } from "./Menu";

/** Renders nothing for a dealer user, who has no regions. */
export function RegionSelector(): ReactElement | null {
  const { t } = useTranslation();
  const { regions } = useProfile();
  const selectedRegion = useSelectedRegion() ?? (regions.length === 1 ? regions[0] : undefined);
  const [isOpen, setIsOpen] = useState(false);

  if (regions.length === 0) {
    return null;
  }
  const allRegions = { id: undefined, name: t("common.region.all") };
  const options = regions.length > 1 ? [allRegions, ...regions] : regions;
  const { name } = selectedRegion ?? allRegions;
  return (
    <>
      <Chip
        icon="location-outline"
        trailingIcon="chevron-down"
        label={selectedRegion?.name ?? t("common.all")}
        accessibilityLabel={t("common.region.selector", { name })}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={t("common.region.title")}
        onClose={() => setIsOpen(false)}
      >
        <Column>
          {options.map((option) => (
            <OptionRow
              key={option.id ?? "all"}
              label={option.name}
              isSelected={option.id === selectedRegion?.id}
              onPress={() => {
                selectRegion(option.id);
                setIsOpen(false);
              }}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
}
