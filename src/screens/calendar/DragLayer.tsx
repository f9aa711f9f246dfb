import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import type { ContentSummary } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Thumbnail } from "../../components/Thumbnail";
import { colors, radii, shadows, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { CalendarCard, type CalendarCardProps } from "./CalendarCard";
import { findDateAt, listVisibleDates, type Point } from "./calendarDates";

const THUMBNAIL_SIZE = 48;
// Keeps the thumbnail and the day under the finger visible.
const THUMBNAIL_OFFSET_Y = 76;
// The pinned calendar can appear under a resting finger, which must not select a day.
const MIN_DRAG_DISTANCE = 16;

/** Points are relative to the root view. */
export interface DragController {
  startDrag(item: ContentSummary, point: Point): void;
  moveDrag(point: Point): void;
  endDrag(isDropped: boolean): void;
}

interface Props extends Pick<CalendarCardProps, "view" | "anchorDate" | "days"> {
  ref: Ref<DragController>;
  onDrop(item: ContentSummary, date: string): void;
}

/** During a drag, pins a calendar over the list, whose own calendar may have scrolled away. */
export function DragLayer({ ref, onDrop, ...calendar }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const layerRef = useRef<View>(null);
  const gridRef = useRef<View>(null);
  const [position] = useState(() => new Animated.ValueXY());
  const [drag, setDrag] = useState<{ item: ContentSummary; origin: Point }>();
  const [targetDate, setTargetDate] = useState<string>();

  function moveThumbnail({ x, y }: Point): void {
    layerRef.current?.measure((_x, _y, _width, _height, pageX, pageY) =>
      position.setValue({ x: x - pageX - THUMBNAIL_SIZE / 2, y: y - pageY - THUMBNAIL_OFFSET_Y }),
    );
  }

  function updateTarget(point: Point): void {
    gridRef.current?.measure((_x, _y, width, height, x, y) => {
      const dates = listVisibleDates(calendar.view, calendar.anchorDate);
      const date = findDateAt(point, { x, y, width, height }, dates);
      const target = date && date >= today ? date : undefined;
      if (target && target !== targetDate) {
        void selectionAsync();
      }
      setTargetDate(target);
    });
  }

  useImperativeHandle(ref, () => ({
    startDrag(item, origin) {
      void impactAsync(ImpactFeedbackStyle.Medium);
      moveThumbnail(origin);
      setTargetDate(undefined);
      setDrag({ item, origin });
    },
    moveDrag(point) {
      moveThumbnail(point);
      const distance = drag ? Math.hypot(point.x - drag.origin.x, point.y - drag.origin.y) : 0;
      if (distance >= MIN_DRAG_DISTANCE) {
        updateTarget(point);
      } else {
        setTargetDate(undefined);
      }
    },
    endDrag(isDropped) {
      setDrag(undefined);
      if (isDropped && drag && targetDate) {
        onDrop(drag.item, targetDate);
      }
    },
  }));

  const hint = targetDate ? formatDate(targetDate, "full") : t("calendar.dropHint");
  return (
    <View ref={layerRef} collapsable={false} aria-hidden style={styles.layer}>
      {drag && (
        <>
          <View style={styles.backdrop}>
            <CalendarCard
              {...calendar}
              gridRef={gridRef}
              selectedDate={targetDate}
              footer={
                <AppText variant="label" color={colors.primary} isCentered style={styles.hint}>
                  {hint}
                </AppText>
              }
            />
          </View>
          <Animated.View
            style={[styles.thumbnail, { transform: position.getTranslateTransform() }]}
          >
            <Thumbnail uri={drag.item.thumbnailUrl} size={THUMBNAIL_SIZE} />
          </Animated.View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  backdrop: { flex: 1, padding: spacing.lg, backgroundColor: colors.backdrop },
  hint: { paddingVertical: spacing.md },
  thumbnail: { position: "absolute", borderRadius: radii.control, boxShadow: shadows.raised },
});
