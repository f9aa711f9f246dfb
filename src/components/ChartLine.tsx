import { area, curveMonotoneX, line } from "d3-shape";
import { useId, type ReactElement } from "react";
import { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { colors } from "../constants/theme";

export type ChartValue = number | null;

interface Props {
  /** A null value leaves a gap in the line. */
  values: ChartValue[];
  scaleX(index: number): number;
  scaleY(value: number): number;
  /** The lower edge of the shaded area. Without it, the line is a dashed comparison. */
  baselineY?: number;
}

/** One series inside an `Svg`. */
export function ChartLine({ values, scaleX, scaleY, baselineY }: Props): ReactElement {
  const gradientId = `gradient${useId().replace(/\W/g, "")}`;
  const getX = (_: ChartValue, index: number) => scaleX(index);
  const getY = (value: ChartValue) => scaleY(value ?? 0);
  const isDefined = (value?: ChartValue) => typeof value === "number";
  const linePath = line(getX, getY).defined(isDefined).curve(curveMonotoneX)(values) ?? "";

  if (baselineY === undefined) {
    return <Path d={linePath} fill="none" stroke={colors.disabledText} strokeDasharray="4 4" />;
  }
  const areaPath = area(getX, baselineY, getY).defined(isDefined).curve(curveMonotoneX)(values);
  const isIsolated = (index: number) =>
    isDefined(values[index]) && !isDefined(values[index - 1]) && !isDefined(values[index + 1]);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath ?? ""} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {values.map(
        (value, index) =>
          isIsolated(index) && (
            <Circle key={index} cx={scaleX(index)} cy={getY(value)} r={3} fill={colors.primary} />
          ),
      )}
    </>
  );
}
