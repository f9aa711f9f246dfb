import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContentLimits } from "../api/content";
import { useLocalTime } from "../hooks/useToday";
import { getTimezoneCity } from "../utils/dates";
import { suggestLocalTime } from "../utils/suggestLocalTime";
import { Field } from "./Field";
import { Column } from "./Layout";
import { LocalTimeFields } from "./LocalTimeFields";
import { MenuGroup, OptionRow } from "./Menu";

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
  const { t, i18n } = useTranslation();
  const limits = useContentLimits().data;
  const currentLocalTime = useLocalTime();
  const { publishNow, scheduledLocalTime } = value;
  const isScheduled = !publishNow && scheduledLocalTime !== null;
  const timezoneHint = timezone
    ? t("composer.schedule.timezone", { city: getTimezoneCity(timezone, i18n.language) })
    : t("composer.schedule.eachTimezone");

  const schedule = (localTime: string) =>
    onChange({ publishNow: false, scheduledLocalTime: localTime });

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
            onPress={() => schedule(scheduledLocalTime ?? suggestLocalTime(currentLocalTime))}
          />
        </MenuGroup>
        {isScheduled && <LocalTimeFields value={scheduledLocalTime} onChange={schedule} />}
      </Column>
    </Field>
  );
}
