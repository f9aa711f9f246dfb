import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { colors, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Divider } from "./Layout";
import { Touchable } from "./Touchable";

/** A card of rows with dividers between them. */
export function MenuGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="label" isSecondary style={styles.groupTitle}>
          {title}
        </AppText>
      )}
      <Card isFlush>
        {Children.map(Children.toArray(children), (child, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            <View style={styles.groupRow}>{child}</View>
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface RowProps {
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: string;
  disabled?: boolean;
}

function RowContent({
  label,
  description,
  icon,
  iconColor,
  disabled,
  color,
}: RowProps & { color?: string }): ReactElement {
  return (
    <>
      {icon && (
        <Icon
          name={icon}
          size={22}
          color={disabled ? colors.disabledText : (iconColor ?? colors.primary)}
        />
      )}
      <Column fill>
        <AppText variant="bodyLarge" color={disabled ? colors.disabledText : color}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" isSecondary>
            {description}
          </AppText>
        )}
      </Column>
    </>
  );
}

interface MenuRowProps extends RowProps {
  onPress(): void;
  value?: string;
  /** An action does not lead to another screen, so it has no chevron. */
  kind?: "link" | "action" | "destructive";
}

export function MenuRow({ onPress, value, kind = "link", ...row }: MenuRowProps): ReactElement {
  return (
    <Touchable disabled={row.disabled} onPress={() => onPress()} style={styles.row}>
      <RowContent {...row} color={kind === "destructive" ? colors.error : undefined} />
      {value !== undefined && (
        <AppText isSecondary style={styles.value}>
          {value}
        </AppText>
      )}
      {kind === "link" && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
    </Touchable>
  );
}

interface OptionRowProps extends RowProps {
  isSelected: boolean;
  onPress(): void;
  isMultiple?: boolean;
}

export function OptionRow({
  isSelected,
  onPress,
  isMultiple,
  ...row
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={isMultiple ? "checkbox" : "radio"}
      aria-checked={isSelected}
      disabled={row.disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...row} />
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? colors.primary : colors.disabledText}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...row} />
      <Switch
        aria-label={row.label}
        value={value}
        disabled={row.disabled}
        onValueChange={onChange}
        color={colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  groupTitle: { marginTop: spacing.xs },
  groupRow: { paddingHorizontal: spacing.md },
  value: { maxWidth: "45%", textAlign: "right" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
});
