import { isSameMonth } from "date-fns/isSameMonth";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";
import Calendar from "react-native-calendars/src/calendar";
import type { CalendarDay, ContentState } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { CONTENT_STATE_TONES } from "../../constants/contentStates";
import { colors, sizes, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import {
  DAYS_PER_WEEK,
  getVisibleRange,
  listVisibleDates,
  type CalendarView,
} from "./calendarDates";
import { DayCell, DayGridContext, StateDot, type DayGrid } from "./DayCell";

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: colors.surface, weekVerticalMargin: 0 };
const CONTENT_STATES = Object.keys(CONTENT_STATE_TONES) as ContentState[];

export interface CalendarCardProps extends DayGrid {
  view: CalendarView;
  /** Any date of the month or week to show. */
  anchorDate: string;
  onShiftPeriod?(periodCount: number): void;
  /** Adds a button that returns to today. */
  onShowToday?(): void;
  gridRef?: Ref<View>;
  /** Replaces the legend. */
  footer?: ReactNode;
}

function MonthDay({ date, state }: { date?: DateData; state?: string }): ReactElement {
  return <DayCell date={date!.dateString} isDimmed={state === "disabled"} />;
}

// The card has its own header, which both views share.
const EmptyHeader = () => null;

export function CalendarCard({
  view,
  anchorDate,
  onShiftPeriod,
  onShowToday,
  gridRef,
  footer,
  ...grid
}: CalendarCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dates = listVisibleDates(view, anchorDate);
  const week = dates.slice(0, DAYS_PER_WEEK);
  const { startDate, endDate } = getVisibleRange(view, anchorDate);
  const isOneMonth = isSameMonth(parseISO(startDate), parseISO(endDate));
  const weekTitle = `${formatDate(startDate, isOneMonth ? "day" : "short")} – ${formatDate(endDate)}`;
  const title = view === "month" ? formatDate(anchorDate, "month") : weekTitle;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.headerButtons}>
          <IconButton
            icon="chevron-back"
            color={colors.secondaryText}
            label={t(`calendar.previous.${view}`)}
            onPress={() => onShiftPeriod?.(-1)}
          />
        </View>
        <Column fill>
          <AppText role="heading" variant="subheading" isCentered>
            {title}
          </AppText>
        </Column>
        <View style={[styles.headerButtons, styles.trailingButtons]}>
          {onShowToday && (
            <IconButton
              icon="today-outline"
              color={colors.primary}
              label={t("time.today")}
              onPress={onShowToday}
            />
          )}
          <IconButton
            icon="chevron-forward"
            color={colors.secondaryText}
            label={t(`calendar.next.${view}`)}
            onPress={() => onShiftPeriod?.(1)}
          />
        </View>
      </View>
      <View aria-hidden style={styles.week}>
        {week.map((date) => (
          <Column key={date} fill>
            <AppText variant="caption" isSecondary isCentered>
              {formatDate(date, "weekday")}
            </AppText>
          </Column>
        ))}
      </View>
      <DayGridContext value={grid}>
        <View ref={gridRef} collapsable={false}>
          {view === "month" ? (
            <Calendar
              key={title}
              current={anchorDate}
              firstDay={MONDAY}
              customHeader={EmptyHeader}
              dayComponent={MonthDay}
              theme={CALENDAR_THEME}
              style={styles.month}
            />
          ) : (
            <View style={styles.week}>
              {week.map((date) => (
                <Column key={date} fill>
                  <DayCell date={date} />
                </Column>
              ))}
            </View>
          )}
        </View>
      </DayGridContext>
      {footer ?? <Legend days={grid.days.filter(({ date }) => dates.includes(date))} />}
    </Card>
  );
}

/** Explains the colors that occur in `days`. */
function Legend({ days }: { days: CalendarDay[] }): ReactElement | null {
  const { t } = useTranslation();
  const visibleStates = new Set(days.flatMap(({ states }) => states.map(({ state }) => state)));
  return visibleStates.size === 0 ? null : (
    <View style={styles.legend}>
      {CONTENT_STATES.filter((state) => visibleStates.has(state)).map((state) => (
        <Row key={state} gap="xs">
          <StateDot state={state} />
          <AppText variant="caption" isSecondary>
            {t(`common.contentStates.${state}`)}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: spacing.xs },
  header: { flexDirection: "row", alignItems: "center" },
  // Both sides have the width of two buttons, which keeps the title centered.
  headerButtons: { flexDirection: "row", width: 2 * sizes.touchTarget },
  trailingButtons: { justifyContent: "flex-end" },
  week: { flexDirection: "row" },
  month: { paddingLeft: 0, paddingRight: 0 },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
