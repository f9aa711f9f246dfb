import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCalendar } from "../../api/calendar";
import type { ContentSummary, DealerSummary } from "../../api/generated";
import { Chip } from "../../components/Chip";
import { ContentRow } from "../../components/ContentRow";
import { TabHeader } from "../../components/Header";
import { Column, Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { RegionSelector } from "../../components/RegionSelector";
import { RescheduleSheet } from "../../components/RescheduleSheet";
import { Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { RowSkeleton } from "../../components/Skeleton";
import { spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";
import { useSelectedRegion } from "../../stores/region";
import { useProfile } from "../../stores/session";
import { extractDate } from "../../utils/dates";
import { CalendarCard } from "./CalendarCard";
import { DealerFilter } from "./DealerFilter";
import { DragLayer, type DragController } from "./DragLayer";
import { MovableRow } from "./MovableRow";
import { useCalendarPeriod } from "./useCalendarPeriod";
import { useMoveToDate } from "./useMoveToDate";

const VIEWS = ["month", "week"] as const;

const getItemDate = (item?: ContentSummary) => extractDate(item?.scheduledTime?.localTime ?? "");

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const isDealer = useProfile().role === "dealer";
  const regionId = useSelectedRegion()?.id;
  const [pickedDealer, setPickedDealer] = useState<DealerSummary>();
  const dealer = !regionId || pickedDealer?.regionId === regionId ? pickedDealer : undefined;
  const period = useCalendarPeriod();
  const { today, view, anchorDate, selectedDate } = period;
  const { days, list } = useCalendar(
    { ...period.monthRange, regionId, dealerId: dealer?.id },
    period.listRange,
  );
  const dragRef = useRef<DragController>(null);
  const moveToDate = useMoveToDate(period.showDate);
  const [pressedItem, setPressedItem] = useState<ContentSummary | null>(null);
  // After a conflict, the sheet needs the version that the list has refetched.
  const rescheduledItem =
    list.data?.pages.flatMap(({ items }) => items).find(({ id }) => id === pressedItem?.id) ??
    pressedItem;

  function renderItem(item: ContentSummary, previousItem?: ContentSummary): ReactElement {
    const openDetail = () => navigation.navigate("ContentDetail", { contentId: item.id });
    const startsDay = !selectedDate && getItemDate(item) !== getItemDate(previousItem);
    return (
      <Column gap="md">
        {startsDay && <SectionHeader title={formatDate(getItemDate(item), "full")} />}
        {isDealer && item.state === "scheduled" ? (
          <MovableRow
            item={item}
            dragRef={dragRef}
            onPress={openDetail}
            onReschedule={() => setPressedItem(item)}
          />
        ) : (
          <ContentRow item={item} showsDealer={!isDealer} onPress={openDetail} />
        )}
      </Column>
    );
  }

  const header = (
    <>
      <TabHeader title={t("tabs.Calendar")}>
        {VIEWS.map((option) => (
          <Chip
            key={option}
            label={t(`calendar.views.${option}`)}
            isSelected={option === view}
            onPress={() => period.setView(option)}
          />
        ))}
      </TabHeader>
      {!isDealer && (
        <Row style={styles.toolbar}>
          <RegionSelector />
          <Row fill style={styles.dealerFilter}>
            <DealerFilter regionId={regionId} value={dealer} onChange={setPickedDealer} />
          </Row>
        </Row>
      )}
    </>
  );
  const openDrafts = { label: t("home.drafts"), onPress: () => navigation.navigate("Drafts") };
  const createPost = {
    label: t("home.firstPost.action"),
    onPress: () => navigation.navigate("Composer"),
  };
  return (
    <Screen header={header}>
      <Column fill>
        <PagedList
          query={list}
          header={
            <>
              <CalendarCard
                view={view}
                anchorDate={anchorDate}
                days={days}
                selectedDate={selectedDate}
                onSelectDate={period.selectDate}
                onShiftPeriod={period.shiftPeriod}
                onShowToday={anchorDate === today ? undefined : () => period.showDate(today)}
              />
              {selectedDate && (
                <SectionHeader
                  title={formatDate(selectedDate, "full")}
                  action={isDealer ? openDrafts : undefined}
                />
              )}
            </>
          }
          renderItem={renderItem}
          skeleton={<RowSkeleton rowCount={2} />}
          empty={{
            icon: "calendar-clear-outline",
            title: selectedDate ? t("calendar.empty.day") : t("calendar.empty.week"),
            message: t("calendar.empty.message"),
            action: isDealer && period.listRange.endDate >= today ? createPost : undefined,
          }}
        />
        <DragLayer
          ref={dragRef}
          view={view}
          anchorDate={anchorDate}
          days={days}
          onDrop={moveToDate}
        />
      </Column>
      <RescheduleSheet item={rescheduledItem} onClose={() => setPressedItem(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  dealerFilter: { minWidth: "45%" },
});
