import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, shadows, spacing } from "../constants/theme";
import { Touchable } from "./Touchable";

interface Props {
  children: ReactNode;
  onPress?(): void;
  /** Removes the padding, for a picture or rows that reach the card's edges. */
  isFlush?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  isFlush,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, boxShadow: shadows.card },
  padded: { padding: spacing.md, gap: spacing.sm },
  flush: { overflow: "hidden" },
});
