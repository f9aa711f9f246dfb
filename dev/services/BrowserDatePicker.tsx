import type { ReactElement } from "react";
import { colors, radii, spacing, typography } from "../../src/constants/theme";
import type { DatePickerProps } from "../../src/services/DatePicker";

const style = {
  padding: spacing.md,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radii.control,
  fontFamily: typography.bodyLarge.fontFamily,
  fontSize: typography.bodyLarge.fontSize,
};

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type={props.mode}
      aria-label={`${props.mode} picker`}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={style}
    />
  );
}
