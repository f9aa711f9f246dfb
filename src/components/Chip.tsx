import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, fonts, radii, sizes, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, icon, trailingIcon, disabled } = props;
  const isFilled = props.isSelected && !disabled;
  const outlinedColor = disabled ? colors.disabledText : colors.text;
  const color = isFilled ? colors.onPrimary : outlinedColor;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-selected={props.isSelected}
      disabled={disabled}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isFilled && styles.filled]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        {/* A chip with a trailing icon opens a picker, which shows the whole label. */}
        <AppText color={color} numberOfLines={trailingIcon ? 1 : undefined} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of a screen with standard padding. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    flexShrink: 1,
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 34,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { fontFamily: fonts.medium, flexShrink: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
