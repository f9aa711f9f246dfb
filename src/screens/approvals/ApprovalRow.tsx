import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ApprovalEntry } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { StatusBadge } from "../../components/StatusBadge";
import { Thumbnail } from "../../components/Thumbnail";
import { CONTENT_STATE_TONES } from "../../constants/contentStates";
import { colors, radii, spacing } from "../../constants/theme";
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
        <Column fill>
          <Row>
            <AppText variant="caption" isSecondary numberOfLines={1} style={styles.origin}>
              {showsDealer ? entry.dealer.name : kind}
            </AppText>
            <StatusBadge
              label={t(`common.contentStates.${decision}`)}
              tone={CONTENT_STATE_TONES[decision]}
            />
          </Row>
          <AppText variant="label" numberOfLines={1}>
            {(content ?? ad)?.title || t("common.untitled")}
          </AppText>
          <AppText variant="caption" isSecondary>
            {showsDealer ? `${kind} · ${activity}` : activity}
          </AppText>
        </Column>
      </Row>
      {entry.comment !== null && <AppText style={styles.comment}>{entry.comment}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  origin: { flex: 1 },
  comment: { padding: spacing.sm, borderRadius: radii.control, backgroundColor: colors.background },
});
