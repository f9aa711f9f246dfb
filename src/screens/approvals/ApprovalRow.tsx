import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ApprovalEntry } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { ReviewComment } from "../../components/review/ReviewComment";
import { StatusBadge } from "../../components/StatusBadge";
import { Thumbnail } from "../../components/Thumbnail";
import { CONTENT_STATE_TONES } from "../../constants/contentStates";
import { useFormat } from "../../hooks/useFormat";
import { useOpenSubject } from "./subjects";

export function ApprovalRow({
  entry,
  showsDealer,
}: {
  entry: ApprovalEntry;
  showsDealer?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const openSubject = useOpenSubject();
  const { content, ad, decision } = entry;
  const kind = content ? t(`common.formats.${content.format}`) : t("approvals.ad");
  const activity = entry.decidedAt
    ? [entry.reviewerName, formatAge(entry.decidedAt)].filter(Boolean).join(" · ")
    : t("approvals.submitted", { age: formatAge(entry.submittedAt) });
  return (
    <Card onPress={() => openSubject(entry)}>
      <Row gap="md">
        <Thumbnail uri={content?.thumbnailUrl ?? ad?.media.thumbnailUrl ?? null} size={64} />
        <Column fill gap="xs">
          <AppText variant="caption" isSecondary numberOfLines={2}>
            {showsDealer ? `${entry.dealer.name} · ${kind}` : kind}
          </AppText>
          <AppText variant="label" numberOfLines={1}>
            {(content ?? ad)?.title || t("common.untitled")}
          </AppText>
          <Row gap="xs" style={styles.status}>
            <AppText variant="caption" isSecondary style={styles.activity}>
              {activity}
            </AppText>
            <StatusBadge
              label={t(`common.contentStates.${decision}`)}
              tone={CONTENT_STATE_TONES[decision]}
            />
          </Row>
        </Column>
      </Row>
      {entry.comment !== null && <ReviewComment text={entry.comment} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexWrap: "wrap", justifyContent: "space-between" },
  activity: { flexShrink: 1 },
});
