import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { useRescheduleContent } from "../../api/content";
import type { ContentSummary } from "../../api/generated";
import { useFormat } from "../../hooks/useFormat";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";
import { useProfile } from "../../stores/session";
import { extractDate, extractTime } from "../../utils/dates";

/** Returns a function that moves a scheduled item to another day at the same local time. */
export function useMoveToDate(onMoved: (date: string) => void) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { dealer } = useProfile();
  const reschedule = useRescheduleContent();

  return async function moveToDate(item: ContentSummary, date: string): Promise<void> {
    const localTime = item.scheduledTime?.localTime;
    if (!localTime || extractDate(localTime) === date) {
      return;
    }
    const clockTime = extractTime(localTime);
    const time = `${formatDate(date)} ${clockTime}`;
    const isConfirmed =
      !dealer?.requiresApproval ||
      (await requestConfirmation({
        title: t("calendar.move.title"),
        message: t("calendar.move.message", { time }),
        confirmLabel: t("calendar.move.confirm"),
      }));
    if (!isConfirmed) {
      return;
    }
    showSnackbar(t("calendar.move.saving"), { icon: "time-outline" });
    reschedule.mutate(
      {
        path: { content_id: item.id },
        body: { version: item.version, scheduledLocalTime: `${date}T${clockTime}:00` },
      },
      {
        onSuccess: ({ state }) => {
          void notificationAsync(NotificationFeedbackType.Success);
          showSnackbar(t(`calendar.move.${state === "pending" ? "submitted" : "done"}`, { time }));
          onMoved(date);
        },
      },
    );
  };
}
