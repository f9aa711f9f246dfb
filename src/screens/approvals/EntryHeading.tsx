import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ApprovalEntry, ContentReview } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { PlatformIcons } from "../../components/PlatformIcons";
import { StatusBadge } from "../../components/StatusBadge";
import { useFormat } from "../../hooks/useFormat";

const DUE_BADGE_MINUTES = 6 * 60;

/** The dealer, kind and due time of a pending entry. Fills the rest of a row. */
export function EntryHeading({ entry }: { entry: ApprovalEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatZonedTime } = useFormat();
  const { content, ad } = entry;
  const kind = content
    ? t(`common.formats.${content.format}`)
    : t(ad?.requestedTotalBudget ? "approvals.budgetIncrease" : "approvals.newAd");
  const time = content?.scheduledTime
    ? formatZonedTime(content.scheduledTime)
    : formatAge(entry.submittedAt);
  return (
    <Row fill style={styles.heading}>
      <Column gap="xs" style={styles.summary}>
        <AppText variant="label">{entry.dealer.name}</AppText>
        <Row gap="xs">
          {content && <PlatformIcons platforms={content.platforms} />}
          <AppText variant="caption" isSecondary style={styles.details}>
            {kind} · {time}
          </AppText>
        </Row>
      </Column>
      {content && <DueBadge content={content} />}
    </Row>
  );
}

function countMinutesUntil(instant: string): number {
  return differenceInMinutes(instant, Date.now(), { roundingMethod: "ceil" });
}

function DueBadge({ content }: { content: ContentReview }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  if (content.scheduledTime === null) {
    return <StatusBadge tone="warning" label={t("approvals.due.onApproval")} />;
  }
  const minutes = countMinutesUntil(content.scheduledTime.instant);
  if (minutes <= 0) {
    return <StatusBadge tone="error" label={t("approvals.due.passed")} />;
  }
  return minutes > DUE_BADGE_MINUTES ? null : (
    <StatusBadge
      tone="warning"
      label={t("approvals.due.soon", { duration: formatDuration(minutes) })}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: "wrap" },
  // Below this width the badge moves to a line of its own.
  summary: { flexBasis: 170, flexGrow: 1 },
  details: { flexShrink: 1 },
});
