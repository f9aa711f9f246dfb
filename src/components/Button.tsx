import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, sizes, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: {
    color: colors.onPrimary,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  secondary: {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
  },
  text: {
    color: colors.primary,
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
  },
};
const DISABLED = {
  color: colors.disabledText,
  backgroundColor: colors.fill,
  borderColor: colors.fill,
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = "primary", icon, disabled, isLoading } = props;
  const isText = variant === "text";
  const disabledColors = isText ? { ...VARIANTS.text, color: colors.disabledText } : DISABLED;
  const { color, ...surface } = disabled ? disabledColors : VARIANTS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => props.onPress()}
      style={[
        styles.base,
        isText ? styles.text : styles.boxed,
        surface,
        props.fill && styles.fill,
        props.style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant={isText ? "label" : "subheading"}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.base, styles.text]}
    >
      <Icon name={icon} size={24} color={disabled ? colors.disabledText : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
  boxed: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  text: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  fill: { flex: 1, alignSelf: "stretch" },
  label: { flexShrink: 1 },
});
