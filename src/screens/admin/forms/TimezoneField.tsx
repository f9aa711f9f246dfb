import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useTimezones } from "../../../api/admin";
import { BottomSheet } from "../../../components/BottomSheet";
import { OptionRow } from "../../../components/Menu";
import { PagedList } from "../../../components/PagedList";
import { SelectField } from "../../../components/SelectField";
import { SearchField } from "../../../components/TextField";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { getTimezoneCity } from "../../../utils/dates";
import type { FormFieldProps } from "./fields";

export function TimezoneField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, "label">,
): ReactElement {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController(props);
  const [isOpen, setIsOpen] = useState(false);
  const label = t("admin.fields.timezone");

  function selectTimezone(timezone: string): void {
    field.onChange(timezone);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        hint={props.hint}
        error={fieldState.error?.message}
        value={getTimezoneCity(field.value, i18n.language)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet hasList isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <TimezoneList value={field.value} onChange={selectTimezone} />
      </BottomSheet>
    </>
  );
}

interface ListProps {
  value: string;
  onChange(timezone: string): void;
}

function TimezoneList({ value, onChange }: ListProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const query = useTimezones(useDebouncedValue(search));
  return (
    <PagedList
      isDense
      query={query}
      header={
        <SearchField label={t("admin.timezones.search")} value={search} onChangeText={setSearch} />
      }
      renderItem={(timezone) => (
        <OptionRow
          label={timezone.city}
          description={`${timezone.id} · ${timezone.utcOffset}`}
          isSelected={timezone.id === value}
          onPress={() => onChange(timezone.id)}
        />
      )}
      empty={{
        icon: "search-outline",
        tone: "neutral",
        title: t("admin.noMatches.title"),
        message: t("admin.timezones.emptyMessage"),
      }}
    />
  );
}
