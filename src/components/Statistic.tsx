import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { AppText } from "./AppText";
import { Column, Row } from "./Layout";

interface Props {
  label: string;
  value: string;
  /** A headline figure has its label above it. A compact one has it below. */
  isCompact?: boolean;
  color?: string;
  /** Replaces the equal share of the row's width. */
  style?: ViewStyle;
  children?: ReactNode;
}

/** One figure in a row of figures. */
export function Statistic(props: Props): ReactElement {
  const { label, value, isCompact, color, style, children } = props;
  const labelText = (
    <AppText variant="caption" isSecondary>
      {label}
    </AppText>
  );
  return (
    <Column fill={!style} accessible aria-label={`${label}: ${value}`} style={style}>
      {!isCompact && labelText}
      <AppText
        variant={isCompact ? "label" : "figure"}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      {isCompact && labelText}
      {children}
    </Column>
  );
}

interface RowProps extends Pick<Props, "isCompact"> {
  figures: Pick<Props, "label" | "value">[];
}

/** Up to three figures per line. One that does not fit moves to the next line at its full size. */
export function StatisticRow({ figures, isCompact }: RowProps): ReactElement {
  const style = isCompact ? styles.compactFigure : styles.headlineFigure;
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {figures.map((figure) => (
        <Statistic key={figure.label} isCompact={isCompact} style={style} {...figure} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap" },
  // Aligns the columns of the cards in a list.
  compactFigure: { minWidth: "29%" },
  headlineFigure: { flexGrow: 1 },
});
