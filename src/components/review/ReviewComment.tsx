import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { AppText } from "../AppText";

export function ReviewComment({ text }: { text: string }): ReactElement {
  return <AppText style={styles.comment}>{text}</AppText>;
}

const styles = StyleSheet.create({
  comment: {
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
