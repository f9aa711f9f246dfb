import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../constants/theme";

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** A lighter segment that follows the first. */
  secondaryFraction?: number;
  color?: string;
}

const toPercentage = (fraction: number) =>
  Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);

export function ProgressBar({
  label,
  fraction,
  secondaryFraction = 0,
  color = colors.primary,
}: Props): ReactElement {
  const percentage = toPercentage(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View
        style={[
          styles.segment,
          styles.secondary,
          { width: `${toPercentage(fraction + secondaryFraction)}%`, backgroundColor: color },
        ]}
      />
      <View style={[styles.segment, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.fill, overflow: "hidden" },
  segment: { position: "absolute", height: "100%", borderRadius: radii.round },
  secondary: { opacity: 0.35 },
});
