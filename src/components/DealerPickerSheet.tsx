import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDealerSearch } from "../api/dealerSearch";
import type { DealerSummary } from "../api/generated";
import { spacing } from "../constants/theme";
import { useDebouncedValue } from "../hooks/useDebouncedValue";
import { BottomSheet } from "./BottomSheet";
import { OptionRow } from "./Menu";
import { PagedList } from "./PagedList";
import { SearchField } from "./TextField";

interface ListProps {
  selectedIds: string[];
  onSelect(dealer: DealerSummary): void;
  regionId?: string;
  isMultiple?: boolean;
  /** Adds an "All dealers" option. */
  onSelectAll?(): void;
}

interface Props extends ListProps {
  isOpen: boolean;
  onClose(): void;
  footer?: ReactNode;
}

export function DealerPickerSheet({ isOpen, onClose, footer, ...list }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      hasList
      isOpen={isOpen}
      title={t("common.dealerPicker.title")}
      onClose={onClose}
      footer={footer}
    >
      <DealerList {...list} />
    </BottomSheet>
  );
}

function DealerList({
  selectedIds,
  onSelect,
  regionId,
  isMultiple,
  onSelectAll,
}: ListProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const query = useDealerSearch(useDebouncedValue(search), regionId);
  return (
    <PagedList
      isDense
      query={query}
      header={
        <>
          <SearchField
            label={t("common.dealerPicker.search")}
            value={search}
            onChangeText={setSearch}
          />
          {onSelectAll && (
            <View style={styles.allOption}>
              <OptionRow
                label={t("common.dealerPicker.all")}
                isSelected={selectedIds.length === 0}
                onPress={onSelectAll}
              />
            </View>
          )}
        </>
      }
      renderItem={(dealer) => (
        <OptionRow
          label={dealer.name}
          isMultiple={isMultiple}
          isSelected={selectedIds.includes(dealer.id)}
          onPress={() => onSelect(dealer)}
        />
      )}
      empty={{
        icon: "search-outline",
        title: t("common.dealerPicker.emptyTitle"),
        message: t("common.dealerPicker.emptyMessage"),
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the padding under the list header, so that all options are evenly spaced.
  allOption: { marginBottom: -spacing.md },
});
