import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";
import { AppText } from "../../components/AppText";
import { ChartLine } from "../../components/ChartLine";
import { Row } from "../../components/Layout";

const SAMPLE_WIDTH = 20;
const SAMPLE_HEIGHT = 4;

/** Names the dashed series of the chart. */
export function ChartLegend({ label }: { label: string }): ReactElement {
  return (
    <Row>
      <Svg width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
        <ChartLine
          values={[0, 0]}
          scaleX={(index) => index * SAMPLE_WIDTH}
          scaleY={() => SAMPLE_HEIGHT / 2}
        />
      </Svg>
      <AppText variant="caption" isSecondary style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
