import type { ReactElement, ReactNode } from "react";
import { AppText } from "./AppText";
import { Column } from "./Layout";

interface Props {
  label: string;
  value: string;
  /** A headline figure has its label above it. A compact one has it below. */
  isCompact?: boolean;
  color?: string;
  children?: ReactNode;
}

/** One figure in a row of figures. */
export function Statistic({ label, value, isCompact, color, children }: Props): ReactElement {
  const labelText = (
    <AppText variant="caption" isSecondary>
      {label}
    </AppText>
  );
  return (
    <Column fill accessible aria-label={`${label}: ${value}`}>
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
