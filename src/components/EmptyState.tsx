import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing, type Tone } from "../constants/theme";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { IconCircle, type IconName } from "./Icon";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconCircle name={icon} tone={tone} size={80} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText isSecondary isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", padding: spacing.xl },
  title: { marginTop: spacing.sm },
  action: { alignSelf: "stretch", marginTop: spacing.sm },
});
