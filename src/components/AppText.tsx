import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { colors, typography } from "../constants/theme";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  isSecondary,
  isCentered,
  color = isSecondary ? colors.secondaryText : colors.text,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      style={[typography[variant], { color }, isCentered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
