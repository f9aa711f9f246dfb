import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ContentFormat, Platform } from "../api/generated";
import { colors, radii, spacing } from "../constants/theme";
import type { TextRange } from "../utils/captionSpans";
import { AppText } from "./AppText";
import { Avatar } from "./Avatar";
import { CaptionText } from "./CaptionText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import type { DisplayMedia } from "./media/MediaImage";
import { MediaCarousel } from "./MediaCarousel";

interface Props {
  platform: Platform;
  format: ContentFormat;
  accountName: string;
  /** Supplies the avatar's initials. Defaults to `accountName`. */
  dealerName?: string;
  caption: string;
  media: DisplayMedia[];
  highlights?: TextRange[];
}

const MIN_FEED_RATIO = 4 / 5;
const VERTICAL_RATIO = 9 / 16;
const FACEBOOK_REACTIONS = [
  { name: "like", icon: "thumbs-up-outline" },
  { name: "comment", icon: "chatbubble-outline" },
  { name: "share", icon: "arrow-redo-outline" },
] as const;
const REACTION_ICONS = {
  instagram: ["heart-outline", "chatbubble-outline", "paper-plane-outline"],
  facebook: FACEBOOK_REACTIONS.map(({ icon }) => icon),
} satisfies Record<Platform, IconName[]>;

/** An item as `platform` displays it. */
export function PostPreview(props: Props): ReactElement {
  const Preview = props.format === "post" ? FeedPreview : VerticalPreview;
  return <Preview {...props} accountName={props.accountName.replace(/^@/, "")} />;
}

function AccountRow({
  platform,
  accountName,
  dealerName,
  color,
}: Props & { color?: string }): ReactElement {
  return (
    <Row>
      <Avatar name={dealerName ?? accountName} size={32} />
      <AppText variant="label" color={color} numberOfLines={1} style={styles.fill}>
        {accountName}
      </AppText>
      <Icon name={`logo-${platform}`} color={color ?? colors[platform]} />
    </Row>
  );
}

function FeedPreview(props: Props): ReactElement {
  const { platform, accountName, caption, media, highlights } = props;
  const { t } = useTranslation();
  const isFacebook = platform === "facebook";
  const aspectRatio = media[0] && Math.max(media[0].width / media[0].height, MIN_FEED_RATIO);
  return (
    <Card isFlush>
      <Column gap="sm" style={styles.section}>
        <AccountRow {...props} />
        {isFacebook && caption !== "" && <CaptionText text={caption} highlights={highlights} />}
      </Column>
      <MediaCarousel media={media} aspectRatio={aspectRatio} />
      {isFacebook ? (
        <Row aria-hidden style={[styles.section, styles.facebookReactions]}>
          {FACEBOOK_REACTIONS.map(({ name, icon }) => (
            <Row key={name} gap="xs">
              <Icon name={icon} size={18} color={colors.secondaryText} />
              <AppText variant="captionStrong" isSecondary>
                {t(`composer.preview.${name}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      ) : (
        <Column gap="sm" style={styles.section}>
          <Row gap="md">
            {REACTION_ICONS.instagram.map((icon) => (
              <Icon key={icon} name={icon} size={24} />
            ))}
            <View style={styles.fill} />
            <Icon name="bookmark-outline" size={24} />
          </Row>
          {caption !== "" && (
            <CaptionText author={accountName} text={caption} highlights={highlights} />
          )}
        </Column>
      )}
    </Card>
  );
}

function VerticalPreview(props: Props): ReactElement {
  const { platform, format, caption, media } = props;
  const { t } = useTranslation();
  const accountRow = <AccountRow {...props} color={colors.onPrimary} />;
  const reactionIcons = REACTION_ICONS[platform].map((icon) => (
    <Icon key={icon} name={icon} size={22} color={colors.onPrimary} />
  ));
  return (
    <View style={styles.vertical}>
      <MediaCarousel media={media.slice(0, 1)} aspectRatio={VERTICAL_RATIO} />
      {format === "story" && (
        <LinearGradient
          colors={[colors.mediaOverlay, colors.transparent]}
          style={[styles.overlay, styles.top]}
        >
          <View style={styles.storyProgress} />
          {accountRow}
        </LinearGradient>
      )}
      <LinearGradient
        colors={[colors.transparent, colors.mediaOverlay]}
        style={[styles.overlay, styles.bottom]}
      >
        {format === "story" ? (
          <Row aria-hidden gap="md">
            <AppText variant="caption" color={colors.onPrimary} style={styles.reply}>
              {t("composer.preview.reply")}
            </AppText>
            {reactionIcons[0]}
          </Row>
        ) : (
          <>
            <Column gap="lg" align="flex-end">
              {reactionIcons}
            </Column>
            {accountRow}
            <AppText variant="caption" color={colors.onPrimary} numberOfLines={2}>
              {caption}
            </AppText>
          </>
        )}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  section: { padding: spacing.md },
  facebookReactions: { justifyContent: "space-around" },
  vertical: {
    alignSelf: "center",
    width: 240,
    aspectRatio: VERTICAL_RATIO,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.mediaBackground,
  },
  overlay: {
    position: "absolute",
    width: "100%",
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: "none",
  },
  top: { top: 0 },
  bottom: { bottom: 0 },
  storyProgress: { height: 2, borderRadius: radii.round, backgroundColor: colors.onPrimary },
  reply: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: colors.onPrimary,
  },
});
