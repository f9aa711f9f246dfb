import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  steps: string[];
  currentIndex: number;
  /** Called when the user taps a completed step. */
  onSelect(index: number): void;
}

const CIRCLE_SIZE = 28;

export function StepIndicator({ steps, currentIndex, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {steps.map((name, index) => {
        const isReached = index <= currentIndex;
        return (
          <Touchable
            key={name}
            aria-label={t("common.step", { number: index + 1, total: steps.length, name })}
            aria-selected={index === currentIndex}
            disabled={index >= currentIndex}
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
    paddingHorizontal: spacing.sm,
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
