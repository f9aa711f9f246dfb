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
import { Column } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { useProfile } from "../../stores/session";
import { extractDate, getPhoneDate, shiftDate, toPhoneTime } from "../../utils/dates";
import { openSubject } from "./notificationKinds";
import { NotificationRow } from "./NotificationRow";

const getDate = (notification: InboxNotification) =>
  extractDate(toPhoneTime(notification.createdAt));

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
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
      {unreadCount > 0 && (
        <Button
          variant="text"
          label={t("inbox.markAllRead")}
          disabled={!isOnline}
          isLoading={markAllRead.isPending}
          onPress={() => markAllRead.mutate({})}
          style={styles.markAllRead}
        />
      )}
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={notifications}
        renderItem={(notification, previous) => (
          <Column gap="sm">
            {(!previous || getDate(previous) !== getDate(notification)) && (
              <DayHeading date={getDate(notification)} />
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
            label: t("inbox.chooseNotifications"),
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

const styles = StyleSheet.create({ markAllRead: { flexShrink: 1 } });
