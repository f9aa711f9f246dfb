import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { colors, spacing } from "../constants/theme";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Row({ gap = "sm", align = "center", ...props }: LayoutProps): ReactElement {
  return <Column gap={gap} align={align} {...props} style={[styles.row, props.style]} />;
}

export function Column({ gap, align, fill, style, ...props }: LayoutProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  fill: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
