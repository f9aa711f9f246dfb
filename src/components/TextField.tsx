import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors, fonts, spacing, typography } from "../constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { controlStyles, Field, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  prefix,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          !!error && controlStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color={colors.secondaryText} />}
        {prefix !== undefined && (
          <AppText variant="bodyLarge" isSecondary>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        color={colors.disabledText}
        label={t("common.clearSearch")}
        onPress={() => onChangeText("")}
      />
    </View>
  );
  return (
    <TextField
      icon="search"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== "" && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    // The border of the surrounding box shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  clearButton: { marginRight: -spacing.md },
});
