import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Props<Value extends string> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function StatusTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="label"
              isCentered
              color={isSelected ? colors.primary : colors.secondaryText}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    // Widths follow the labels, so that a long word is not broken.
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.primary },
});
