import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../constants/theme";
import { useBackButton } from "../hooks/useBackButton";
import { useAppNavigation } from "../navigation/routes";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  steps: string[];
  currentIndex: number;
  /** Called when the user taps a completed step or presses Android's back button. */
  onSelect(index: number): void;
  /** Keeps the current step open while a request is in flight. */
  disabled?: boolean;
}

const CIRCLE_SIZE = 28;

export function StepIndicator({ steps, currentIndex, onSelect, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // iOS's swipe back can only close the whole form, so later steps use the Back button.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: currentIndex === 0 }),
    [navigation, currentIndex],
  );
  useBackButton(currentIndex > 0, () => {
    if (!disabled) {
      onSelect(currentIndex - 1);
    }
  });

  return (
    <View style={styles.bar}>
      {steps.map((name, index) => {
        const isReached = index <= currentIndex;
        return (
          <Touchable
            key={name}
            aria-label={t("common.step", { number: index + 1, total: steps.length, name })}
            aria-selected={index === currentIndex}
            disabled={disabled || index >= currentIndex}
            onPress={() => onSelect(index)}
            style={styles.step}
          >
            {index > 0 && (
              <View style={styles.connectorBounds}>
                <View style={[styles.connector, isReached && styles.reached]} />
              </View>
            )}
            <View style={[styles.circle, isReached && styles.reached]}>
              {index < currentIndex ? (
                <Icon name="checkmark" size={16} color={colors.onPrimary} />
              ) : (
                <AppText
                  variant="captionStrong"
                  maxFontSizeMultiplier={1.3}
                  color={isReached ? colors.onPrimary : colors.secondaryText}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            <AppText
              variant={isReached ? "captionStrong" : "caption"}
              color={isReached ? colors.primary : colors.secondaryText}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {name}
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
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  step: { flex: 1, alignItems: "center", gap: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  connectorBounds: {
    position: "absolute",
    top: CIRCLE_SIZE / 2 - 1,
    right: "50%",
    width: "100%",
    paddingHorizontal: CIRCLE_SIZE / 2 + spacing.sm,
    pointerEvents: "none",
  },
  connector: { height: 2, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
});
