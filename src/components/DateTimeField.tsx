import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../hooks/useFormat";
import { useServices } from "../services/AppServices";
import { IS_DATE_PICKER_DIALOG, type DatePickerProps } from "../services/DatePicker";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import type { FieldProps } from "./Field";
import { SelectField } from "./SelectField";

interface Props extends FieldProps, Omit<DatePickerProps, "language" | "onDismiss"> {
  label: string;
}

/** Edits a date ("2027-03-29") or a time ("09:00") with the platform's picker. */
export function DateTimeField({ label, hint, error, onChange, ...picker }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormat();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  const isDate = picker.mode === "date";

  function handleChange(value: string): void {
    if (IS_DATE_PICKER_DIALOG) {
      closePicker();
    }
    onChange(value);
  }

  const pickerElement = (
    <DatePicker
      {...picker}
      language={i18n.language}
      onChange={handleChange}
      onDismiss={closePicker}
    />
  );
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={error}
        icon={isDate ? "calendar-outline" : "time-outline"}
        value={isDate ? formatDate(picker.value, "medium") : picker.value}
        onPress={() => setIsOpen(true)}
      />
      {IS_DATE_PICKER_DIALOG ? (
        isOpen && pickerElement
      ) : (
        <BottomSheet
          isOpen={isOpen}
          title={label}
          onClose={closePicker}
          footer={<Button label={t("common.done")} onPress={closePicker} />}
        >
          {pickerElement}
        </BottomSheet>
      )}
    </>
  );
}
