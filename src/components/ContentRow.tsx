import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ContentSummary } from "../api/generated";
import { CONTENT_STATE_TONES } from "../constants/contentStates";
import { useFormat } from "../hooks/useFormat";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { PlatformIcons } from "./PlatformIcons";
import { StatusBadge } from "./StatusBadge";
import { Thumbnail } from "./Thumbnail";

interface Props {
  item: Omit<ContentSummary, "version">;
  onPress(): void;
  showsDate?: boolean;
  showsDealer?: boolean;
  trailing?: ReactNode;
}

export function ContentRow({
  item,
  onPress,
  showsDate,
  showsDealer,
  trailing,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatZonedClock, formatZonedTime } = useFormat();
  const formatTime = showsDate ? formatZonedTime : formatZonedClock;
  const undatedLabel = item.publishNow ? t("common.publishNow") : t("common.noDate");
  const timeLabel = item.scheduledTime ? formatTime(item.scheduledTime) : undatedLabel;
  const origin = [showsDealer && item.dealer.name, item.brandPostId && t("common.fromHeadquarters")]
    .filter(Boolean)
    .join(" · ");
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Thumbnail uri={item.thumbnailUrl} />
        <Column fill gap="xs">
          {origin !== "" && (
            <AppText variant="caption" isSecondary numberOfLines={1}>
              {origin}
            </AppText>
          )}
          <AppText variant="label" numberOfLines={1}>
            {item.title || t("common.untitled")}
          </AppText>
          <Row gap="xs" style={styles.status}>
            <Row gap="xs" style={styles.details}>
              <PlatformIcons platforms={item.platforms} />
              <AppText variant="caption" isSecondary style={styles.details}>
                {/* A date and the format do not both fit beside the badge. */}
                {showsDate ? timeLabel : `${t(`common.formats.${item.format}`)} · ${timeLabel}`}
              </AppText>
            </Row>
            <StatusBadge
              label={t(`common.contentStates.${item.state}`)}
              tone={CONTENT_STATE_TONES[item.state]}
            />
          </Row>
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexWrap: "wrap", justifyContent: "space-between" },
  details: { flexShrink: 1 },
});
