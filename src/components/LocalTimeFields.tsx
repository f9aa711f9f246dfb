import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useContentLimits } from "../api/content";
import { useToday } from "../hooks/useToday";
import { extractDate, extractTime, shiftDate } from "../utils/dates";
import { DateTimeField } from "./DateTimeField";
import { Column, Row } from "./Layout";

interface Props {
  /** A wall-clock time, such as "2027-03-29T09:00:00". */
  value: string;
  onChange(localTime: string): void;
  /** Applies if it is earlier than the end of the schedule window. */
  maximumDate?: string;
}

/** The date and the time of a publication, side by side. */
export function LocalTimeFields({ value, onChange, maximumDate }: Props): ReactElement {
  const { t } = useTranslation();
  const limits = useContentLimits().data;
  const today = useToday();
  const date = extractDate(value);
  const time = extractTime(value);
  const windowEnd = limits && shiftDate(today, limits.maxScheduleDays);
  return (
    <Row gap="md" align="flex-start">
      <Column fill style={styles.date}>
        <DateTimeField
          mode="date"
          label={t("composer.schedule.date")}
          value={date}
          minimumDate={today}
          maximumDate={[windowEnd, maximumDate].filter(Boolean).sort()[0]}
          onChange={(newDate) => onChange(`${newDate}T${time}:00`)}
        />
      </Column>
      <Column fill>
        <DateTimeField
          mode="time"
          label={t("composer.schedule.time")}
          value={time}
          onChange={(newTime) => onChange(`${date}T${newTime}:00`)}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ date: { flex: 1.5 } });
