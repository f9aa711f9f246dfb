import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { ChartLine, type ChartValue } from "./ChartLine";

const INSET = 3;

interface Props {
  values: ChartValue[];
  width?: number;
  height?: number;
}

/** Decorative: the figure beside it carries the value. */
export function Sparkline({ values, width = 140, height = 60 }: Props): ReactElement {
  const maximum = Math.max(1, ...values.map((value) => value ?? 0));
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <ChartLine
          values={values}
          scaleX={scaleLinear([0, values.length - 1], [INSET, width - INSET])}
          scaleY={scaleLinear([0, maximum], [height - INSET, INSET])}
          baselineY={height}
        />
      </Svg>
    </View>
  );
}
