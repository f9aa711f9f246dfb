import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, sizes, spacing, tones } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Touchable } from "./Touchable";

const VARIANTS = {
  dark: { color: colors.onPrimary, background: colors.inverseSurface },
  alert: { color: colors.onPrimary, background: colors.primary },
  warning: tones.warning,
};

interface Props {
  variant: keyof typeof VARIANTS;
  icon: IconName;
  children: ReactNode;
  action?: { label: string; onPress(): void };
}

/** A full-width strip under the header. */
export function Banner({ variant, icon, children, action }: Props): ReactElement {
  const { color, background } = VARIANTS[variant];
  return (
    <Row role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={18} color={color} />
      <AppText color={color} style={styles.message}>
        {children}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={color}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
