import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ContentDetail, ContentHistoryEntry } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { ReviewComment } from "../../components/review/ReviewComment";
import { CONTENT_STATE_TONES } from "../../constants/contentStates";
import { radii, spacing, tones } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";

function getLabelKey({ previousState, state }: ContentHistoryEntry) {
  if (state === "draft") {
    return previousState === "rejected" || previousState === "failed" ? "edited" : "withdrawn";
  }
  if (state === "pending" && previousState !== "draft") {
    return "resubmitted";
  }
  return state === "publishing" && previousState === "failed" ? "retried" : state;
}

export function ContentHistory({ item }: { item: ContentDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t("content.history.title")}
      </AppText>
      {item.history.map((entry) => (
        <HistoryRow key={entry.id} label={t(`content.history.${getLabelKey(entry)}`)} {...entry} />
      ))}
      <HistoryRow
        label={t("content.history.created")}
        state="draft"
        time={item.createdTime}
        actorName={item.authorName}
        comment={null}
      />
    </Card>
  );
}

type RowProps = Omit<ContentHistoryEntry, "id" | "previousState"> & { label: string };

function HistoryRow({ label, state, time, actorName, comment }: RowProps): ReactElement {
  const { formatZonedTime } = useFormat();
  return (
    <Row accessible gap="md" align="flex-start">
      <View style={[styles.dot, { backgroundColor: tones[CONTENT_STATE_TONES[state]].color }]} />
      <Column fill>
        <AppText>{label}</AppText>
        <AppText variant="caption" isSecondary>
          {[formatZonedTime(time), actorName].filter(Boolean).join(" · ")}
        </AppText>
        {comment !== null && <ReviewComment text={comment} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: radii.round },
});
