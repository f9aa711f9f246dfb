import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radii, spacing, tones } from "../constants/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";

const ICONS = {
  error: "alert-circle",
  warning: "warning",
  info: "information-circle",
  success: "checkmark-circle",
  neutral: "information-circle",
} satisfies Record<string, IconName>;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress(): void };
}

/** A message within the content of a screen. */
export function Notice({ message, title, tone = "error", action }: Props): ReactElement {
  const { color, background } = tones[tone];
  return (
    <Row
      role={tone === "error" ? "alert" : undefined}
      align="flex-start"
      style={[styles.box, { backgroundColor: background }]}
    >
      <Icon name={ICONS[tone]} color={color} />
      <Column fill>
        {title !== undefined && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <AppText color={color}>{message}</AppText>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radii.control },
  action: { alignSelf: "flex-start", justifyContent: "flex-start", marginBottom: -spacing.md },
});
