import { selectionAsync } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { colors, radii, sizes } from "../../../constants/theme";

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
const ACTIVATION_OFFSET = 4;

export interface SliderThumb {
  label: string;
  value: number;
  /** Announced in place of a percentage. */
  text: string;
}

interface Props {
  minimum: number;
  maximum: number;
  /** One thumb selects a value, and two select a range. */
  thumbs: SliderThumb[];
  onChange(value: number, thumbIndex: number): void;
  disabled?: boolean;
}

function findNearestIndex(values: number[], target: number): number {
  const isNearerToLast = target > (Math.min(...values) + Math.max(...values)) / 2;
  return isNearerToLast ? values.length - 1 : 0;
}

/** Selects whole numbers by dragging, by tapping the track, or through accessibility actions. */
export function Slider({ minimum, maximum, thumbs, onChange, disabled }: Props): ReactElement {
  const [trackWidth, setTrackWidth] = useState(0);
  const [draggedIndex, setDraggedIndex] = useState(0);
  const values = thumbs.map(({ value }) => value);
  const color = disabled ? colors.disabledText : colors.primary;
  const getOffset = (value: number) => ((value - minimum) / (maximum - minimum)) * trackWidth;
  const getValue = (x: number) =>
    minimum + ((x - THUMB_SIZE / 2) / trackWidth) * (maximum - minimum);

  function moveThumb(index: number, target: number): void {
    const [lowest, highest] = [values[index - 1] ?? minimum, values[index + 1] ?? maximum];
    const value = Math.min(Math.max(Math.round(target), lowest), highest);
    if (value !== values[index] && !disabled) {
      void selectionAsync();
      onChange(value, index);
    }
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onBegin(({ x }) => setDraggedIndex(findNearestIndex(values, getValue(x))))
    .onUpdate(({ x }) => {
      // Thumbs on the same value separate in the direction of the drag.
      const isStacked = values[0] === values[1];
      const index = isStacked ? findNearestIndex(values, getValue(x)) : draggedIndex;
      setDraggedIndex(index);
      moveThumb(index, getValue(x));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(ACTIVATION_OFFSET)
    .onEnd(({ x }) => moveThumb(findNearestIndex(values, getValue(x)), getValue(x)));
  const fillStart = values.length > 1 ? getOffset(Math.min(...values)) : 0;
  const fillWidth = getOffset(Math.max(...values)) - fillStart;

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View
            style={[styles.fill, { left: fillStart, width: fillWidth, backgroundColor: color }]}
          />
        </View>
        {thumbs.map(({ label, value, text }, index) => (
          <View
            key={label}
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-disabled={disabled}
            aria-valuemin={minimum}
            aria-valuemax={maximum}
            aria-valuenow={value}
            aria-valuetext={text}
            accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
            onAccessibilityAction={({ nativeEvent }) =>
              moveThumb(index, value + (nativeEvent.actionName === "increment" ? 1 : -1))
            }
            style={[styles.thumb, { left: getOffset(value), borderColor: color }]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: "center" },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  fill: { position: "absolute", height: TRACK_HEIGHT, borderRadius: radii.round },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
