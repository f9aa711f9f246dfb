import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { InboxNotification } from "../../api/generated";
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
  useUpdateNotification,
} from "../../api/notifications";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { TabHeader } from "../../components/Header";
import { Column, Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { RegionSelector } from "../../components/RegionSelector";
import { Screen } from "../../components/Screen";
import { spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { useSelectedRegion } from "../../stores/region";
import { useProfile } from "../../stores/session";
import { extractDate, getPhoneDate, shiftDate, toPhoneTime } from "../../utils/dates";
import { formatUnreadCount } from "../../utils/formatUnreadCount";
import { openSubject } from "./notificationKinds";
import { NotificationRow } from "./NotificationRow";

const getCreationDate = (notification: InboxNotification) =>
  extractDate(toPhoneTime(notification.createdAt));

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const regionId = useSelectedRegion()?.id;
  const notifications = useNotifications(regionId);
  const unreadCount = useUnreadCount(regionId);
  const update = useUpdateNotification();
  const markAllRead = useMarkAllNotificationsRead();

  function openNotification({ id, read, code, subjectId }: InboxNotification): void {
    if (!read) {
      update.mutate({ path: { notification_id: id }, body: { read: true } });
    }
    openSubject(navigation, profile, code, subjectId);
  }

  const header = (
    <TabHeader title={t("inbox.title")}>
      <RegionSelector />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        key={regionId}
        query={notifications}
        header={
          unreadCount > 0 && (
            <Row style={styles.summary}>
              <AppText variant="label">
                {t("inbox.unreadCount", { amount: formatUnreadCount(unreadCount) })}
              </AppText>
              <Button
                variant="text"
                label={t("inbox.markAllRead")}
                disabled={!isOnline}
                isLoading={markAllRead.isPending}
                onPress={() => markAllRead.mutate({ query: { regionId } })}
              />
            </Row>
          )
        }
        renderItem={(notification, previous) => (
          <Column gap="sm">
            {(!previous || getCreationDate(previous) !== getCreationDate(notification)) && (
              <DayHeading date={getCreationDate(notification)} />
            )}
            <NotificationRow
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          </Column>
        )}
        empty={{
          icon: "notifications-outline",
          title: t("inbox.emptyTitle"),
          message: t("inbox.emptyMessage"),
          action: {
            variant: "secondary",
            label: t("inbox.openSettings"),
            onPress: () => navigation.navigate("Settings"),
          },
        }}
      />
    </Screen>
  );
}

function DayHeading({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = getPhoneDate();
  const relativeNames = { [today]: t("time.today"), [shiftDate(today, -1)]: t("time.yesterday") };
  return (
    <AppText role="heading" variant="captionStrong" isSecondary>
      {relativeNames[date] ?? formatDate(date, "full")}
    </AppText>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: 0,
    marginVertical: -spacing.sm,
  },
});
