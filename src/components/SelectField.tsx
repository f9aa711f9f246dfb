import type { ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { colors, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { controlStyles, Field, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props extends FieldProps {
  label: string;
  value: string;
  isPlaceholder?: boolean;
  icon?: IconName;
  onPress(): void;
}

/** A form control that opens a picker. */
export function SelectField({
  value,
  isPlaceholder,
  icon,
  onPress,
  ...field
}: Props): ReactElement {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[controlStyles.box, !!field.error && controlStyles.invalid]}
      >
        {icon && <Icon name={icon} color={colors.secondaryText} />}
        <AppText variant="bodyLarge" isSecondary={isPlaceholder} style={styles.value}>
          {value}
        </AppText>
        {!icon && <Icon name="chevron-down" size={18} color={colors.secondaryText} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
