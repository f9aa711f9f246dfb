import { scaleLinear } from "d3-scale";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from "react-native";
import Svg, { Circle, G, Line, Text } from "react-native-svg";
import { colors, radii, spacing, typography } from "../constants/theme";
import { ChartLine, type ChartValue } from "./ChartLine";

const HEIGHT = 176;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 24;
const RIGHT_INSET = 6;
const TICK_CHARACTER_WIDTH = 7.5;
const Y_TICK_COUNT = 3;
const NO_SELECTION = -1;
const { fontFamily, fontSize } = typography.caption;
const LABEL_STYLE = { fontFamily, fontSize, fill: colors.secondaryText };

interface Props<Point> {
  label: string;
  points: Point[];
  getValue(point: Point): ChartValue;
  getPreviousValue(point: Point): ChartValue;
  formatTick(value: number): string;
  formatAxisLabel(point: Point): string;
  /** What a screen reader announces for a point. */
  describePoint(point: Point): string;
  renderTooltip(point: Point): ReactNode;
}

/** Both ends, and evenly spaced points between them. */
function listLabelIndexes(lastIndex: number): number[] {
  // Thirds of five points would put two labels side by side.
  const fractions = lastIndex === 4 ? [0, 1 / 2, 1] : [0, 1 / 3, 2 / 3, 1];
  return fractions.map((fraction) => Math.round(fraction * lastIndex));
}

/** The wider side of the cursor, with its content aligned to the cursor. */
function getTooltipArea(cursorX: number, chartWidth: number): ViewStyle {
  return cursorX > chartWidth / 2
    ? { left: 0, right: chartWidth - cursorX + spacing.sm, alignItems: "flex-end" }
    : { left: cursorX + spacing.sm, right: 0, alignItems: "flex-start" };
}

/** A series against its previous period. A touch or a drag selects a point. */
export function LineChart<Point>(props: Props<Point>): ReactElement {
  const { points, formatTick } = props;
  const values = points.map(props.getValue);
  const previousValues = points.map(props.getPreviousValue);
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(NO_SELECTION);
  const lastIndex = values.length - 1;
  const labelIndexes = listLabelIndexes(lastIndex);
  const selectedPoint = points[selectedIndex];
  const selectedValue = values[selectedIndex];

  const maximum = Math.max(Y_TICK_COUNT, ...[...values, ...previousValues].map(Number));
  const scaleY = scaleLinear([0, maximum], [PLOT_BOTTOM, PLOT_TOP]).nice(Y_TICK_COUNT);
  const ticks = scaleY.ticks(Y_TICK_COUNT);
  const tickLength = Math.max(...ticks.map((tick) => formatTick(tick).length));
  const plotLeft = tickLength * TICK_CHARACTER_WIDTH + spacing.sm;
  const scaleX = scaleLinear([0, lastIndex], [plotLeft, width - RIGHT_INSET]).clamp(true);

  function getTouchIndex({ nativeEvent }: GestureResponderEvent): number {
    return Math.round(scaleX.invert(nativeEvent.locationX));
  }

  function stepSelection(offset: number): void {
    setSelectedIndex(Math.min(Math.max(selectedIndex + offset, 0), lastIndex));
  }

  function getLabelAnchor(index: number): "start" | "middle" | "end" {
    if (lastIndex === 0 || (index > 0 && index < lastIndex)) {
      return "middle";
    }
    return index === 0 ? "start" : "end";
  }

  return (
    <View
      accessible
      // iOS derives no adjustable trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={props.label}
      aria-valuetext={selectedPoint && props.describePoint(selectedPoint)}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        stepSelection(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        const index = getTouchIndex(event);
        setSelectedIndex(index === selectedIndex ? NO_SELECTION : index);
      }}
      onResponderMove={(event) => setSelectedIndex(getTouchIndex(event))}
      // The scroll view has taken over the gesture.
      onResponderTerminate={() => setSelectedIndex(NO_SELECTION)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <G key={tick} transform={`translate(0 ${scaleY(tick)})`}>
              <Line x1={plotLeft} x2={width} stroke={colors.border} />
              <Text y={4} {...LABEL_STYLE}>
                {formatTick(tick)}
              </Text>
            </G>
          ))}
          {points.map(
            (point, index) =>
              labelIndexes.includes(index) && (
                <Text
                  key={index}
                  x={scaleX(index)}
                  y={HEIGHT - spacing.xs}
                  textAnchor={getLabelAnchor(index)}
                  {...LABEL_STYLE}
                >
                  {props.formatAxisLabel(point)}
                </Text>
              ),
          )}
          <ChartLine values={previousValues} scaleX={scaleX} scaleY={scaleY} />
          <ChartLine values={values} scaleX={scaleX} scaleY={scaleY} baselineY={PLOT_BOTTOM} />
          {selectedPoint && (
            <G transform={`translate(${scaleX(selectedIndex)} 0)`}>
              <Line y1={PLOT_TOP} y2={PLOT_BOTTOM} stroke={colors.secondaryText} />
              {typeof selectedValue === "number" && (
                <Circle
                  cy={scaleY(selectedValue)}
                  r={5}
                  fill={colors.primary}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              )}
            </G>
          )}
        </Svg>
      )}
      {selectedPoint && (
        <View style={[styles.tooltipArea, getTooltipArea(scaleX(selectedIndex), width)]}>
          <View style={styles.tooltip}>{props.renderTooltip(selectedPoint)}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so the children take no touches.
  chart: { height: HEIGHT, pointerEvents: "box-only" },
  tooltipArea: { position: "absolute", top: 0 },
  tooltip: {
    maxWidth: "100%",
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
});
