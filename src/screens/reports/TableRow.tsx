import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { ProgressBar } from "../../components/ProgressBar";
import { Touchable } from "../../components/Touchable";
import { colors, spacing } from "../../constants/theme";

/** The main figure of a row, then a smaller one. */
type Figures = [string, string];

export function TableHeader({ title, figures }: { title: string; figures: Figures }): ReactElement {
  return (
    <Row aria-hidden style={styles.header}>
      {[title, ...figures].map((label, index) => (
        <AppText
          key={label}
          variant="caption"
          isSecondary
          style={[styles.title, styles.mainFigure, styles.secondFigure][index]}
        >
          {label}
        </AppText>
      ))}
    </Row>
  );
}

interface Props {
  leading: ReactNode;
  title: string;
  subtitle: string;
  figures: Figures;
  /** The column headers, for screen readers. */
  figureLabels: Figures;
  /** Draws a bar of this length, from 0 to 1. */
  fraction?: number;
  onPress(): void;
}

export function TableRow(props: Props): ReactElement {
  const { title, subtitle, figures, fraction } = props;
  const labeledFigures = props.figureLabels.map((label, index) => `${label}: ${figures[index]}`);
  return (
    <Touchable
      aria-label={[title, subtitle, ...labeledFigures].join(", ")}
      onPress={() => props.onPress()}
      style={styles.row}
    >
      <Row>
        {props.leading}
        <Column fill>
          <AppText numberOfLines={2}>{title}</AppText>
          <AppText variant="caption" isSecondary numberOfLines={1}>
            {subtitle}
          </AppText>
        </Column>
        <AppText variant="label" style={styles.mainFigure}>
          {figures[0]}
        </AppText>
        <AppText style={styles.secondFigure}>{figures[1]}</AppText>
      </Row>
      {fraction !== undefined && (
        <ProgressBar label={props.figureLabels[0]} fraction={fraction} color={colors.primarySoft} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  mainFigure: { textAlign: "right" },
  secondFigure: { minWidth: 46, textAlign: "right" },
});
