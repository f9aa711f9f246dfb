import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Row } from "./Layout";

interface Props {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md },
});
