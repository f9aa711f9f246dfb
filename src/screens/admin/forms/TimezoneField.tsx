import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTimezones } from "../../../api/admin";
import { BottomSheet } from "../../../components/BottomSheet";
import { OptionRow } from "../../../components/Menu";
import { PagedList } from "../../../components/PagedList";
import { SelectField } from "../../../components/SelectField";
import { SearchField } from "../../../components/TextField";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";

interface Props {
  value: string;
  onChange(timezone: string): void;
  hint?: string;
  error?: string;
}

export function TimezoneField({ value, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("admin.fields.timezone");
  return (
    <>
      <SelectField {...field} label={label} value={value} onPress={() => setIsOpen(true)} />
      <BottomSheet hasList isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <TimezoneList
          value={value}
          onChange={(timezone) => {
            onChange(timezone);
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}

function TimezoneList({ value, onChange }: Props): ReactElement {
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
