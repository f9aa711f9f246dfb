import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ContentDetail } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { CaptionText } from "../../components/CaptionText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { PlatformIcons } from "../../components/PlatformIcons";
import { FramedMedia } from "../../components/review/FramedMedia";
import { StatusBadge } from "../../components/StatusBadge";
import { CONTENT_STATE_TONES } from "../../constants/contentStates";
import { spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";

function describeState(t: TFunction, { state, publications }: ContentDetail): string {
  const failures =
    state === "failed" ? publications.filter((entry) => entry.state === "failed") : [];
  if (failures.some(({ failureCode }) => failureCode === "could_not_confirm")) {
    return t("content.unconfirmed");
  }
  return failures.length > 0 && failures.length < publications.length
    ? t("content.partlyFailed", { failed: failures.length, total: publications.length })
    : t(`common.contentStates.${state}`);
}

export function ContentPreviewCard({ item }: { item: ContentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatZonedTime } = useFormat();
  const account =
    item.accounts.find(({ platform }) => platform === "instagram") ?? item.accounts.at(0);
  const undatedLabel = t(item.publishNow ? "common.publishNow" : "common.noDate");
  const notes = [
    item.media.length === 0 && t("content.noMedia"),
    item.caption === ""
      ? t("common.untitled")
      : item.format === "story" && t("content.storyCaption"),
    item.brandPostId && t("common.fromHeadquarters"),
  ].filter(Boolean);

  return (
    <Card isFlush>
      <Row style={[styles.section, styles.header]}>
        <Row style={styles.account}>
          <Avatar name={item.dealer.name} size={36} />
          <Column fill>
            <AppText variant="label" numberOfLines={1}>
              {account?.displayName ?? item.dealer.name}
            </AppText>
            <Row gap="xs">
              {item.platforms.length > 0 && <PlatformIcons platforms={item.platforms} />}
              <AppText variant="caption" isSecondary style={styles.time}>
                {item.scheduledTime ? formatZonedTime(item.scheduledTime) : undatedLabel}
              </AppText>
            </Row>
          </Column>
        </Row>
        <StatusBadge label={describeState(t, item)} tone={CONTENT_STATE_TONES[item.state]} />
      </Row>
      <FramedMedia media={item.media} />
      <Column gap="xs" style={styles.section}>
        {item.caption !== "" && (
          <CaptionText selectable text={item.caption} highlights={item.bannedWords} />
        )}
        {notes.length > 0 && (
          <AppText variant="caption" isSecondary>
            {notes.join(" · ")}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.md },
  header: { flexWrap: "wrap" },
  // Below this width the badge moves to a line of its own.
  account: { flexBasis: 190, flexGrow: 1 },
  time: { flex: 1 },
});
