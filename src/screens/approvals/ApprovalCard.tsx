import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ApprovalEntry, ContentReview } from "../../api/generated";
import { AdReviewDetails } from "../../components/AdReviewDetails";
import { AppText } from "../../components/AppText";
import { CaptionText } from "../../components/CaptionText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Divider, Row } from "../../components/Layout";
import { PlatformIcons } from "../../components/PlatformIcons";
import { BrandCheckRow } from "../../components/review/BrandCheckRow";
import { DecisionButtons } from "../../components/review/DecisionButtons";
import { FramedMedia } from "../../components/review/FramedMedia";
import type { Review } from "../../components/review/useReview";
import { StatusBadge } from "../../components/StatusBadge";
import { Touchable } from "../../components/Touchable";
import { colors, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { buildReviewTarget, useOpenSubject } from "./subjects";

const DUE_BADGE_MINUTES = 6 * 60;

interface Props {
  entry: ApprovalEntry;
  review: Review;
  /** Set in selection mode, where the card's header is a checkbox. */
  selection?: { isSelected: boolean; onToggle(): void };
  onOpenRules(): void;
}

export function ApprovalCard({ entry, review, selection, onOpenRules }: Props): ReactElement {
  const { content, ad, bannedWords } = entry;
  const text = content?.caption ?? ad?.text;
  return (
    <Card isFlush style={selection?.isSelected && styles.selected}>
      <CardHeader entry={entry} selection={selection} />
      <FramedMedia media={ad ? [ad.media] : (content?.media ?? [])} />
      <Column gap="md" style={styles.section}>
        {!!text && <CaptionText text={text} highlights={bannedWords} />}
        {ad && (
          <>
            <AdReviewDetails ad={ad} />
            <Divider />
          </>
        )}
        <BrandCheckRow matches={bannedWords} onOpenRules={onOpenRules} />
        {!selection && (
          <DecisionButtons
            review={review}
            targets={[buildReviewTarget(entry)]}
            hasBannedWords={bannedWords.length > 0}
          />
        )}
      </Column>
    </Card>
  );
}

function CardHeader({ entry, selection }: Pick<Props, "entry" | "selection">): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatZonedTime } = useFormat();
  const openSubject = useOpenSubject();
  const { content, ad } = entry;
  const kind = content
    ? t(`common.formats.${content.format}`)
    : t(ad?.requestedTotalBudget ? "approvals.budgetIncrease" : "approvals.newAd");
  const time = content?.scheduledTime
    ? formatZonedTime(content.scheduledTime)
    : formatAge(entry.submittedAt);
  return (
    <Touchable
      role={selection ? "checkbox" : "button"}
      aria-checked={selection?.isSelected}
      onPress={selection ? selection.onToggle : () => openSubject(entry)}
    >
      <Row style={[styles.section, selection?.isSelected && styles.selectedHeader]}>
        {selection && (
          <Icon
            name={selection.isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={26}
            color={selection.isSelected ? colors.primary : colors.disabledText}
          />
        )}
        <Column fill gap="xs">
          <AppText variant="label" numberOfLines={2}>
            {entry.dealer.name}
          </AppText>
          <Row gap="xs">
            {content && <PlatformIcons platforms={content.platforms} />}
            <AppText variant="caption" isSecondary style={styles.details}>
              {kind} · {time}
            </AppText>
          </Row>
        </Column>
        {content && <DueBadge content={content} />}
      </Row>
    </Touchable>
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
  section: { padding: spacing.md },
  details: { flex: 1 },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
  selectedHeader: { backgroundColor: colors.primaryTint },
});
