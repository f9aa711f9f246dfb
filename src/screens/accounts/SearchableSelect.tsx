import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { BottomSheet } from "../../components/BottomSheet";
import { OptionRow } from "../../components/Menu";
import { SelectField } from "../../components/SelectField";
import { SearchField } from "../../components/TextField";
import { spacing } from "../../constants/theme";
import { foldText } from "../../utils/foldText";

export interface SelectOption {
  id: string;
  label: string;
  description?: string;
  disabled?: boolean;
}

interface ListProps {
  options: SelectOption[];
  value: string | undefined;
  onChange(id: string): void;
}

export function SearchableSelect({
  label,
  hint,
  options,
  value,
  onChange,
}: ListProps & { label: string; hint?: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(({ id }) => id === value);

  function selectOption(id: string): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        value={selected?.label ?? t("accounts.select.placeholder")}
        isPlaceholder={!selected}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet hasList isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <OptionList options={options} value={value} onChange={selectOption} />
      </BottomSheet>
    </>
  );
}

function OptionList({ options, value, onChange }: ListProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const term = foldText(search);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t("accounts.select.search")} value={search} onChangeText={setSearch} />
      </View>
      <FlashList
        data={options.filter(({ label }) => foldText(label).includes(term))}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, ...row } }) => (
          <OptionRow {...row} isSelected={id === value} onPress={() => onChange(id)} />
        )}
        ListEmptyComponent={
          <AppText isSecondary isCentered>
            {t("accounts.select.noMatch")}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  list: { padding: spacing.lg },
});
