import { useState, type ReactElement, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { ContentSummary } from "../../api/generated";
import { IconButton } from "../../components/Button";
import { ContentRow } from "../../components/ContentRow";
import { colors, spacing } from "../../constants/theme";
import { useIsOnline } from "../../stores/connection";
import type { DragController } from "./DragLayer";

const LONG_PRESS_DURATION_MS = 250;

interface Props {
  item: ContentSummary;
  dragRef: RefObject<DragController | null>;
  onPress(): void;
  onReschedule(): void;
}

function createDragGesture(
  item: ContentSummary,
  dragRef: Props["dragRef"],
  setWasDragged: (wasDragged: boolean) => void,
) {
  return Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onBegin(() => setWasDragged(false))
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      setWasDragged(true);
      dragRef.current?.startDrag(item, { x, y });
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => dragRef.current?.moveDrag({ x, y }))
    .onEnd((_event, isDropped) => dragRef.current?.endDrag(isDropped));
}

/** A long press drags the row. Its handle is also the button alternative to the gesture. */
export function MovableRow({ item, dragRef, onPress, onReschedule }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [wasDragged, setWasDragged] = useState(false);
  const gesture = createDragGesture(item, dragRef, setWasDragged).enabled(isOnline);
  // The release that ends a drag is not a press.
  const handlePress = (action: () => void) => () => (wasDragged ? setWasDragged(false) : action());
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <ContentRow
          item={item}
          onPress={handlePress(onPress)}
          trailing={<View style={styles.handleSpace} />}
        />
        <View style={styles.handle}>
          <IconButton
            icon="reorder-two-outline"
            color={colors.secondaryText}
            label={t("calendar.reschedule", { title: item.title || t("common.untitled") })}
            disabled={!isOnline}
            onPress={handlePress(onReschedule)}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handleSpace: { width: spacing.lg },
  handle: { position: "absolute", top: 0, right: 0, bottom: 0, justifyContent: "center" },
});
