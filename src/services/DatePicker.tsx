import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, useLayoutEffect, useRef, type ReactElement } from "react";
import { Platform } from "react-native";
import { colors } from "../constants/theme";

/** Values are wall-clock strings without a timezone: "2027-03-29" or "09:00". */
export interface DatePickerProps {
  mode: "date" | "time";
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  /** An inline picker reports each change. A system dialog reports only the confirmed value. */
  onChange(value: string): void;
  onDismiss(): void;
}

export const IS_DATE_PICKER_DIALOG = Platform.OS === "android";

// The picker runs in UTC, where every wall-clock time exists whatever the phone's timezone is.
function parseValue(mode: DatePickerProps["mode"], value: string): Date {
  return new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: DatePickerProps["mode"], date: Date): string {
  return mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate } = props;
  const inlineDisplay = mode === "date" ? "inline" : "spinner";

  // Android reopens its dialog, and loses the selection, whenever a callback changes identity.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const handleChange = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onChange(formatValue(mode, date)),
    [mode],
  );
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode={mode}
      display={IS_DATE_PICKER_DIALOG ? "default" : inlineDisplay}
      value={parseValue(mode, value)}
      minimumDate={minimumDate ? parseValue("date", minimumDate) : undefined}
      maximumDate={maximumDate ? parseValue("date", maximumDate) : undefined}
      timeZoneName="UTC"
      is24Hour
      locale={props.language === "tr" ? "tr-TR" : "en-GB"}
      accentColor={colors.primary}
      onValueChange={handleChange}
      onDismiss={handleDismiss}
    />
  );
}
