import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PanelFilter, PanelSort, PanelTotals } from "../../api/generated";
import { BottomSheet } from "../../components/BottomSheet";
import { IconButton } from "../../components/Button";
import { Chip, ChipScroller } from "../../components/Chip";
import { Column } from "../../components/Layout";
import { OptionRow } from "../../components/Menu";
import { colors } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";

const SORTS: PanelSort[] = ["name", "reach", "posts", "spend", "pending"];
const FILTERS = [
  ["disconnected", "disconnectedCount"],
  ["inactive", "inactiveCount"],
  ["near_cap", "nearCapCount"],
] as const;

interface FilterProps {
  totals: PanelTotals | undefined;
  value: PanelFilter | undefined;
  onChange(filter: PanelFilter | undefined): void;
}

export function FilterChips({ totals, value, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <ChipScroller>
      <Chip label={t("common.all")} isSelected={!value} onPress={() => onChange(undefined)} />
      {FILTERS.map(([filter, countKey]) => (
        <Chip
          key={filter}
          label={
            t(`panel.filters.${filter}`) + (totals ? ` ${formatNumber(totals[countKey])}` : "")
          }
          isSelected={value === filter}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipScroller>
  );
}

interface SortProps {
  value: PanelSort;
  onChange(sort: PanelSort): void;
}

export function SortButton({ value, onChange }: SortProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-vertical"
        color={value === "name" ? colors.text : colors.primary}
        label={t("panel.sort")}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={t("panel.sort")} onClose={() => setIsOpen(false)}>
        <Column>
          {SORTS.map((sort) => (
            <OptionRow
              key={sort}
              label={t(`panel.sorts.${sort}`)}
              isSelected={sort === value}
              onPress={() => {
                onChange(sort);
                setIsOpen(false);
              }}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
}
