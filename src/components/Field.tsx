import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** The label above a form control, and the error or hint below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={18} color={colors.error} />
          <AppText color={colors.error} style={styles.message}>
            {error}
          </AppText>
        </Row>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" isSecondary>
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
});

const styles = StyleSheet.create({ message: { flex: 1 } });
