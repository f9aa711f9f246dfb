import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { colors, radii, sizes, spacing } from "../../constants/theme";

interface Props<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A quiet choice between views of the same data, inside a card. */
export function Toggle<Value extends string>(props: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.option, isSelected && styles.selectedOption]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? colors.primary : colors.secondaryText}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", marginVertical: -spacing.sm },
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  option: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.round },
  selectedOption: { backgroundColor: colors.primaryTint },
});
