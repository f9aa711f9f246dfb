import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing, tones, type Tone } from "../constants/theme";
import { AppText } from "./AppText";

export function StatusBadge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <AppText variant="captionStrong" color={tones[tone].color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.round },
});
