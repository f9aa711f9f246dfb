import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../constants/theme";
import { getInitials } from "../utils/initials";
import { AppText } from "./AppText";

export function Avatar({ name, size = 38 }: { name: string; size?: number }): ReactElement {
  const { i18n } = useTranslation();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant="label"
        color={colors.onPrimary}
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(name, i18n.language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
