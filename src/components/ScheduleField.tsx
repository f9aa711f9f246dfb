import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContentLimits } from "../api/content";
import { extractDate, extractTime, getTimezoneCity, shiftDate, toPhoneTime } from "../utils/dates";
import { DateTimeField } from "./DateTimeField";
import { Field } from "./Field";
import { Column, Row } from "./Layout";
import { MenuGroup, OptionRow } from "./Menu";

const DEFAULT_TIME = "10:00";

export interface Schedule {
  publishNow: boolean;
  /** Wall-clock time in the dealer's timezone, such as "2027-03-29T09:00:00". */
  scheduledLocalTime: string | null;
}

interface Props {
  value: Schedule;
  onChange(schedule: Schedule): void;
  /** Omit it for a time that applies to each dealer in its own timezone. */
  timezone?: string;
  requiresApproval?: boolean;
  error?: string;
}

export function ScheduleField({
  value,
  onChange,
  timezone,
  requiresApproval,
  error,
}: Props): ReactElement {
  const { t } = useTranslation();
  const limits = useContentLimits().data;
  const [today] = useState(() => extractDate(toPhoneTime(Date.now())));
  const { publishNow, scheduledLocalTime } = value;
  const date = scheduledLocalTime ? extractDate(scheduledLocalTime) : shiftDate(today, 1);
  const time = scheduledLocalTime ? extractTime(scheduledLocalTime) : DEFAULT_TIME;
  const isScheduled = !publishNow && scheduledLocalTime !== null;
  const timezoneHint = timezone
    ? t("composer.schedule.timezone", { city: getTimezoneCity(timezone) })
    : t("composer.schedule.eachTimezone");

  const schedule = (newDate: string, newTime: string) =>
    onChange({ publishNow: false, scheduledLocalTime: `${newDate}T${newTime}:00` });

  return (
    <Field
      label={t("composer.schedule.label")}
      hint={isScheduled ? timezoneHint : undefined}
      error={error}
    >
      <Column gap="lg">
        <MenuGroup>
          <OptionRow
            icon="flash-outline"
            label={t("common.publishNow")}
            description={
              requiresApproval
                ? t("composer.schedule.afterApproval")
                : t("composer.schedule.immediately")
            }
            isSelected={publishNow}
            onPress={() => onChange({ publishNow: true, scheduledLocalTime })}
          />
          <OptionRow
            icon="calendar-outline"
            label={t("composer.schedule.later")}
            description={
              limits &&
              t("composer.schedule.range", {
                minutes: limits.minScheduleMinutes,
                days: limits.maxScheduleDays,
              })
            }
            isSelected={isScheduled}
            onPress={() => schedule(date, time)}
          />
        </MenuGroup>
        {isScheduled && (
          <Row gap="md" align="flex-start">
            <Column fill>
              <DateTimeField
                mode="date"
                label={t("composer.schedule.date")}
                value={date}
                minimumDate={today}
                maximumDate={limits && shiftDate(today, limits.maxScheduleDays)}
                onChange={(newDate) => schedule(newDate, time)}
              />
            </Column>
            <Column fill>
              <DateTimeField
                mode="time"
                label={t("composer.schedule.time")}
                value={time}
                onChange={(newTime) => schedule(date, newTime)}
              />
            </Column>
          </Row>
        )}
      </Column>
    </Field>
  );
}
