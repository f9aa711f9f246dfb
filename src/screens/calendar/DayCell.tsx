import { createContext, useContext, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { CalendarDay, ContentState } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { CONTENT_STATE_TONES } from "../../constants/contentStates";
import { colors, radii, sizes, tones } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";

const MAX_DOT_COUNT = 5;

export interface DayGrid {
  days: CalendarDay[];
  selectedDate: string | undefined;
  onSelectDate?(date: string): void;
}

// react-native-calendars memoizes its cells, so they read changing values from a context.
export const DayGridContext = createContext<DayGrid>({ days: [], selectedDate: undefined });

export function StateDot({ state }: { state: ContentState }): ReactElement {
  return (
    <View style={[styles.dot, { backgroundColor: tones[CONTENT_STATE_TONES[state]].color }]} />
  );
}

export function DayCell({ date, isDimmed }: { date: string; isDimmed?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { days, selectedDate, onSelectDate } = useContext(DayGridContext);
  const states = days.find((day) => day.date === date)?.states ?? [];
  const stateLabels = states.map(
    ({ state, count }) => `${t(`common.contentStates.${state}`)} ${count}`,
  );
  const isSelected = date === selectedDate;
  const isToday = date === useToday();

  function getColor(): string {
    if (isSelected) {
      return colors.onPrimary;
    }
    if (isToday) {
      return colors.primary;
    }
    return isDimmed ? colors.secondaryText : colors.text;
  }

  return (
    <Touchable
      aria-label={[formatDate(date, "full"), ...stateLabels].join(", ")}
      aria-selected={isSelected}
      onPress={() => onSelectDate?.(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isDimmed ? "body" : "label"}
          color={getColor()}
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(date, "day")}
        </AppText>
      </View>
      <View style={styles.dots}>
        {states.slice(0, MAX_DOT_COUNT).map(({ state }) => (
          <StateDot key={state} state={state} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: "100%", height: sizes.touchTarget, alignItems: "center", gap: 2, paddingTop: 2 },
  circle: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    overflow: "hidden",
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: "row", gap: 2 },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});
