import * as Haptics from "expo-haptics";
import { getCalendars } from "expo-localization";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContentLimits, useRescheduleContent } from "../api/content";
import { describeError } from "../api/errors";
import type { ContentSummary } from "../api/generated";
import { useToday } from "../hooks/useToday";
import { useIsOnline } from "../stores/connection";
import { showSnackbar } from "../stores/feedback";
import { useProfile } from "../stores/session";
import { extractDate, extractTime, getTimezoneCity, shiftDate } from "../utils/dates";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { DateTimeField } from "./DateTimeField";
import { Field } from "./Field";
import { Column, Row } from "./Layout";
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

function suggestDate({ scheduledTime }: ReschedulableItem, today: string): string {
  const isAhead = scheduledTime !== null && Date.parse(scheduledTime.instant) > Date.now();
  return isAhead ? extractDate(scheduledTime.localTime) : shiftDate(today, 1);
}

function RescheduleForm({ item, onClose }: Props & { item: ReschedulableItem }): ReactElement {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const { dealer } = useProfile();
  const limits = useContentLimits().data;
  const reschedule = useRescheduleContent({ hasInlineError: true });
  const today = useToday();
  const [date, setDate] = useState(() => suggestDate(item, today));
  const [time, setTime] = useState(
    item.scheduledTime ? extractTime(item.scheduledTime.localTime) : DEFAULT_TIME,
  );
  const { timezone } = item.dealer;
  const isPhoneTimezone = getCalendars()[0]?.timeZone === timezone;
  const losesApproval = dealer?.requiresApproval && ["approved", "scheduled"].includes(item.state);

  function saveTime(): void {
    const body = { version: item.version, scheduledLocalTime: `${date}T${time}:00` };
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
        <Row gap="md" align="flex-start">
          <Column fill>
            <DateTimeField
              mode="date"
              label={t("content.reschedule.date")}
              value={date}
              minimumDate={today}
              maximumDate={limits && shiftDate(today, limits.maxScheduleDays)}
              onChange={setDate}
            />
          </Column>
          <Column fill>
            <DateTimeField
              mode="time"
              label={t("content.reschedule.time")}
              value={time}
              onChange={setTime}
            />
          </Column>
        </Row>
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
