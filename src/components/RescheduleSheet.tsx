import * as Haptics from "expo-haptics";
import { getCalendars } from "expo-localization";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRescheduleContent } from "../api/content";
import { describeError } from "../api/errors";
import type { ContentSummary } from "../api/generated";
import { useToday } from "../hooks/useToday";
import { useIsOnline } from "../stores/connection";
import { showSnackbar } from "../stores/feedback";
import { useProfile } from "../stores/session";
import { extractDate, extractTime, getTimezoneCity, shiftDate } from "../utils/dates";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { Field } from "./Field";
import { LocalTimeFields } from "./LocalTimeFields";
import { Notice } from "./Notice";
import { OfflineHint } from "./OfflineHint";

const DEFAULT_TIME = "10:00";

type ReschedulableItem = Pick<
  ContentSummary,
  "id" | "version" | "state" | "dealer" | "scheduledTime"
>;

interface Props {
  /** Null closes the sheet. */
  item: ReschedulableItem | null;
  onClose(): void;
}

export function RescheduleSheet({ item, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={item !== null}
      title={t("content.actions.reschedule")}
      onClose={props.onClose}
    >
      {item && <RescheduleForm key={item.id} item={item} {...props} />}
    </BottomSheet>
  );
}

function getInitialLocalTime({ scheduledTime }: ReschedulableItem, today: string): string {
  const isAhead = scheduledTime !== null && Date.parse(scheduledTime.instant) > Date.now();
  const date = isAhead ? extractDate(scheduledTime.localTime) : shiftDate(today, 1);
  const time = scheduledTime ? extractTime(scheduledTime.localTime) : DEFAULT_TIME;
  return `${date}T${time}:00`;
}

function RescheduleForm({ item, onClose }: Props & { item: ReschedulableItem }): ReactElement {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const { dealer } = useProfile();
  const reschedule = useRescheduleContent({ hasInlineError: true });
  const today = useToday();
  const [localTime, setLocalTime] = useState(() => getInitialLocalTime(item, today));
  const { timezone } = item.dealer;
  const isPhoneTimezone = getCalendars()[0]?.timeZone === timezone;
  const losesApproval = dealer?.requiresApproval && ["approved", "scheduled"].includes(item.state);

  function saveTime(): void {
    const body = { version: item.version, scheduledLocalTime: localTime };
    reschedule.mutate(
      { path: { content_id: item.id }, body },
      {
        onSuccess: ({ state }) => {
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
          showSnackbar(
            t(state === "pending" ? "content.reschedule.donePending" : "content.reschedule.done"),
          );
          onClose();
        },
      },
    );
  }

  return (
    <>
      <Field
        hint={
          isPhoneTimezone
            ? undefined
            : t("content.reschedule.timezone", { city: getTimezoneCity(timezone, i18n.language) })
        }
        error={reschedule.error ? describeError(reschedule.error) : undefined}
      >
        <LocalTimeFields value={localTime} onChange={setLocalTime} />
      </Field>
      {losesApproval && <Notice tone="warning" message={t("content.reschedule.losesApproval")} />}
      <OfflineHint />
      <Button
        label={losesApproval ? t("content.reschedule.saveAndSubmit") : t("common.save")}
        disabled={!isOnline}
        isLoading={reschedule.isPending}
        onPress={saveTime}
      />
    </>
  );
}
