import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { BrandPostSummary } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Column, Row } from "../../../components/Layout";
import { Statistic } from "../../../components/Statistic";
import { StatusBadge } from "../../../components/StatusBadge";
import { Thumbnail } from "../../../components/Thumbnail";
import { colors, radii, tones, type Tone } from "../../../constants/theme";
import { useFormat } from "../../../hooks/useFormat";
import { PostFacts } from "../PostFacts";
import { STATUS_TONES } from "./statuses";

const BAR_STATUSES = ["published", "scheduled", "pending", "failed"] as const;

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

/** What a brand post is and how far its dealers have taken it. */
export function AdoptionSummary({ post }: { post: BrandPostSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { counts } = post;
  const phase = getPhase(post);
  const lastFigure = post.distribution === "offer" ? "unused" : "skipped";
  return (
    <Column gap="md">
      <Row gap="md">
        <Thumbnail uri={post.thumbnailUrl} size={68} />
        <Column fill gap="xs">
          <AppText variant="subheading" numberOfLines={2}>
            {post.title}
          </AppText>
          <PostFacts post={post} />
          <Row>
            <StatusBadge label={t(`brandPosts.phases.${phase}`)} tone={PHASE_TONES[phase]} />
            <AppText variant="caption" isSecondary>
              {t("brandPosts.dealerCount", { count: counts.total })}
            </AppText>
          </Row>
        </Column>
      </Row>
      <View aria-hidden style={styles.bar}>
        {BAR_STATUSES.map((status) => (
          <View
            key={status}
            style={{
              width: `${(counts[status] / (counts.total || 1)) * 100}%`,
              backgroundColor: tones[STATUS_TONES[status]].color,
            }}
          />
        ))}
      </View>
      <Row gap="xs" align="flex-start">
        {(["published", "scheduled", "failed", lastFigure] as const).map((status) => (
          <Statistic
            key={status}
            isCompact
            label={t(`brandPosts.statuses.${status}`)}
            value={formatNumber(counts[status])}
            color={counts[status] > 0 ? tones[STATUS_TONES[status]].color : undefined}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    height: 6,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
});
