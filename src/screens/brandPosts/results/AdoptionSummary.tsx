import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AdoptionStatus, BrandPostSummary } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Column, Row } from "../../../components/Layout";
import { StatusBadge } from "../../../components/StatusBadge";
import { Thumbnail } from "../../../components/Thumbnail";
import { colors, radii, spacing, tones, type Tone } from "../../../constants/theme";
import { useFormat } from "../../../hooks/useFormat";
import { PostFacts } from "../PostFacts";
import { listUsedStatuses, STATUS_TONES } from "./statuses";

function getStatusColor(status: AdoptionStatus): string {
  const hasPost = !["unused", "skipped", "cancelled"].includes(status);
  return hasPost ? tones[STATUS_TONES[status]].color : colors.controlBorder;
}

function getPhase({ counts, distribution, hasEnded }: BrandPostSummary) {
  const openCount = counts.scheduled + counts.pending + counts.failed + counts.unused;
  if (counts.cancelled > 0 && openCount === 0) {
    return "cancelled";
  }
  if (distribution === "offer") {
    return hasEnded ? "expired" : "offered";
  }
  return counts.scheduled > 0 ? "scheduled" : "finished";
}

const PHASE_TONES: Record<ReturnType<typeof getPhase>, Tone> = {
  cancelled: "neutral",
  expired: "neutral",
  offered: "accepted",
  scheduled: "info",
  finished: "success",
};

/** A brand post, and the number of its dealers in each status. */
export function AdoptionSummary({ post }: { post: BrandPostSummary }): ReactElement {
  const { t } = useTranslation();
  const { counts } = post;
  const phase = getPhase(post);
  const statuses = listUsedStatuses(post);
  return (
    <Column gap="md">
      <Row gap="md">
        <Thumbnail uri={post.thumbnailUrl} size={68} />
        <Column fill gap="xs">
          <AppText variant="subheading" numberOfLines={2}>
            {post.title}
          </AppText>
          <PostFacts post={post} />
          <Row style={styles.wrap}>
            <StatusBadge label={t(`brandPosts.phases.${phase}`)} tone={PHASE_TONES[phase]} />
            <AppText variant="caption" isSecondary>
              {t("brandPosts.dealerCount", { count: counts.total })}
            </AppText>
          </Row>
        </Column>
      </Row>
      <View aria-hidden style={styles.bar}>
        {statuses.map((status) => (
          <View
            key={status}
            style={{ flex: counts[status], backgroundColor: getStatusColor(status) }}
          />
        ))}
      </View>
      <Row gap="md" style={styles.wrap}>
        {statuses.map((status) => (
          <LegendEntry key={status} status={status} count={counts[status]} />
        ))}
      </Row>
    </Column>
  );
}

function LegendEntry({ status, count }: { status: AdoptionStatus; count: number }): ReactElement {
  const { t } = useTranslation();
  const label = t(`brandPosts.statuses.${status}`);
  const value = useFormat().formatNumber(count);
  return (
    <Row accessible aria-label={`${label}: ${value}`} gap="xs">
      <View style={[styles.dot, { backgroundColor: getStatusColor(status) }]} />
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
      <AppText variant="captionStrong">{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: 2,
    height: 8,
    overflow: "hidden",
    borderRadius: radii.round,
  },
  wrap: { flexWrap: "wrap", rowGap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
